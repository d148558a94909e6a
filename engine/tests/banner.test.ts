import { readFileSync } from 'node:fs';
import { X509Certificate } from 'node:crypto';
import path from 'node:path';
import tls from 'node:tls';
import { startEngine } from '../../dev/engine/startEngine';
import { closedPort, listen, LOOPBACK, PATIENT_MS, serveTcp } from './servers/loopback';

const { engine, stop } = startEngine();
afterAll(stop);

const NAS = readFileSync(path.join(__dirname, 'fixtures/nas.pem'));
const OLD_ROUTER = readFileSync(path.join(__dirname, 'fixtures/old-router.pem'));

async function read(port, options = {}) {
  const banner = await engine.readBanner(LOOPBACK, port, {
    timeoutMs: PATIENT_MS,
    maxBytes: 512,
    ...options,
  });
  return { ...banner, text: Buffer.from(banner.data, 'base64').toString('latin1') };
}

function serveTls(pem, onConnection = socket => socket.end()) {
  // Level 0 lets Node serve a weak key.
  return listen(
    tls.createServer({ key: pem, cert: pem, ciphers: 'DEFAULT@SECLEVEL=0' }, onConnection),
  );
}

test('bytes that are not text arrive unchanged', async () => {
  const port = await serveTcp(socket => socket.end(Buffer.from([0xff, 0xfd, 0x00])));

  expect((await read(port)).text).toBe('\xff\xfd\x00');
});

test('a server that greets and then waits is left after the quiet gap', async () => {
  const port = await serveTcp(socket => socket.write('220 ready\r\n'));

  expect((await read(port, { quietMs: 10 })).text).toBe('220 ready\r\n');
});

test('a request is sent before the read', async () => {
  const port = await serveTcp(socket => socket.on('data', data => socket.end(`got ${data}`)));

  expect((await read(port, { send: 'HEAD /' })).text).toBe('got HEAD /');
});

test('a server that says too much is read only up to the limit', async () => {
  const port = await serveTcp(socket => socket.write('y'.repeat(1_000_000)));

  expect((await read(port)).text).toBe('y'.repeat(512));
});

test('a dripping server is left at the deadline', async () => {
  const port = await serveTcp(socket => {
    const drip = setInterval(() => socket.write('.'), 20);
    socket.on('close', () => clearInterval(drip));
  });

  const { text } = await read(port, { timeoutMs: 500, quietMs: PATIENT_MS });

  expect(text.length).toBeLessThan(512);
});

test('a silent server has an empty banner', async () => {
  expect((await read(await serveTcp(), { timeoutMs: 500 })).text).toBe('');
});

test('a closed port is an error and not an empty banner', async () => {
  await expect(read(await closedPort())).rejects.toMatchObject({ kind: 'refused' });
});

test('a certificate is shown with its names, issuer and expiry', async () => {
  const { certificate } = await read(await serveTls(NAS), { tls: true });

  expect(certificate).toEqual({
    names: ['nas.test', '192.168.1.20'],
    issuer: 'Test NAS',
    expiresAtMs: Date.parse(new X509Certificate(NAS).validTo),
  });
});

test('the weak and expired certificate of an old device is shown too', async () => {
  const { certificate } = await read(await serveTls(OLD_ROUTER), { tls: true });

  expect(certificate.names).toEqual(['old-router']);
});

test('the server name and the request reach a TLS server', async () => {
  const port = await serveTls(NAS, socket =>
    socket.on('data', data => socket.end(`${socket.servername} got ${data}`)),
  );

  const { text } = await read(port, { tls: true, serverName: 'nas.test', send: 'HEAD /' });

  expect(text).toBe('nas.test got HEAD /');
});

test('a server that does not speak TLS fails the handshake', async () => {
  const port = await serveTcp(socket => socket.write('220 ready\r\n'));

  await expect(read(port, { tls: true })).rejects.toMatchObject({ kind: 'tlsFailed' });
});

test('a server that accepts and never answers fails the handshake', async () => {
  const reading = read(await serveTcp(), { tls: true, timeoutMs: 500 });

  await expect(reading).rejects.toMatchObject({ kind: 'tlsFailed' });
});
