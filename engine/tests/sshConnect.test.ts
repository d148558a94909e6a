import { once } from 'node:events';
import { startEngine } from '../../dev/engine/startEngine';
import { closedPort, LOOPBACK, PATIENT_MS, serveTcp } from './servers/loopback';
import { identify, RSA_KEY, serveSsh } from './servers/serveSsh';

const { engine, stop } = startEngine();
afterAll(stop);

const connectTo = (port, timeoutMs = PATIENT_MS) =>
  engine.sshConnect({ ip: LOOPBACK, port, allowOldAlgorithms: false, timeoutMs });

test('an unknown host key is reported with its fingerprint', async () => {
  const { options } = await serveSsh();

  const result = await engine.sshConnect({ ...options, trustedKey: undefined });

  expect(result).toEqual({ kind: 'hostKeyUnknown', hostKey: identify(RSA_KEY) });
});

test('another key of the trusted type is reported as changed', async () => {
  const [trusted, other] = [await engine.keyGenerate(), await engine.keyGenerate()];
  const { options } = await serveSsh({ hostKeys: [other.privateKey] });

  const result = await engine.sshConnect({ ...options, trustedKey: identify(trusted.privateKey) });

  expect(result).toEqual({ kind: 'hostKeyChanged', hostKey: identify(other.privateKey) });
});

test('a key of another type than the trusted one is reported as changed', async () => {
  const { privateKey } = await engine.keyGenerate();
  const { options } = await serveSsh({ hostKeys: [privateKey] });

  expect(await engine.sshConnect(options)).toEqual({
    kind: 'hostKeyChanged',
    hostKey: identify(privateKey),
  });
});

test('a server that has gained a better key is still asked for the trusted one', async () => {
  const { privateKey } = await engine.keyGenerate();
  const { options } = await serveSsh({ hostKeys: [privateKey, RSA_KEY] });

  expect((await engine.sshConnect(options)).kind).toBe('connected');
});

describe.each([
  ['diffie-hellman-group14-sha1', 'kex'],
  ['ssh-rsa', 'serverHostKey'],
  ['aes128-cbc', 'cipher'],
  ['hmac-sha1', 'hmac'],
])('a server that offers only %s', (name, list) => {
  const algorithms = { cipher: ['aes128-ctr'], [list]: [name] };

  test('is refused, with what it offers', async () => {
    const { options } = await serveSsh({ algorithms });

    await expect(engine.sshConnect(options)).rejects.toMatchObject({
      kind: 'noCommonAlgorithm',
      offered: [name],
    });
  });

  test('is reached once old algorithms are allowed', async () => {
    const { options } = await serveSsh({ algorithms });

    const result = await engine.sshConnect({ ...options, allowOldAlgorithms: true });

    expect(result.kind).toBe('connected');
  });
});

test('a closed port is refused', async () => {
  await expect(connectTo(await closedPort())).rejects.toMatchObject({ kind: 'refused' });
});

test('a silent server times out', async () => {
  await expect(connectTo(await serveTcp(), 50)).rejects.toMatchObject({ kind: 'timedOut' });
});

test('a web server is not an SSH server', async () => {
  const port = await serveTcp(socket => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'));

  await expect(connectTo(port)).rejects.toMatchObject({ kind: 'notSsh' });
});

test('a busy OpenSSH is not taken for another kind of server', async () => {
  const port = await serveTcp(socket => socket.end('Exceeded MaxStartups\r\n'));

  await expect(connectTo(port)).rejects.toMatchObject({
    kind: 'disconnected',
    message: 'Exceeded MaxStartups',
  });
});

test('a reset hangs up on a server that stalls in the key exchange', async () => {
  let hungUp;
  const port = await serveTcp(socket => {
    hungUp = once(socket, 'end');
    socket.write('SSH-2.0-stalling\r\n');
    socket.on('data', data => data.includes('curve25519') && engine.reset());
  });

  await expect(connectTo(port)).rejects.toMatchObject({ kind: 'closed' });
  await expect(hungUp).resolves.toEqual([]);
});

test('a connection from before a reset does not stand for a new one', async () => {
  const { options } = await serveSsh();
  await engine.reset();
  const before = await engine.sshConnect(options);
  await engine.reset();
  await engine.sshConnect(options);

  await expect(before.connection.authNone('pi')).rejects.toMatchObject({ kind: 'closed' });
});

test('closing a connection whose engine has stopped is no error', async () => {
  const other = startEngine();
  const { connection } = await other.engine.sshConnect((await serveSsh()).options);

  await other.stop();

  await expect(connection.close()).resolves.toBeUndefined();
});
