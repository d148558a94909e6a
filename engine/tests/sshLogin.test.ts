import { utils } from 'ssh2';
import { startEngine } from '../../dev/engine/startEngine';
import { RSA_KEY, serveSsh } from './servers/serveSsh';

const { engine, stop } = startEngine();
afterAll(stop);

const SUCCESS = { kind: 'success' };

async function connect(spec) {
  const server = await serveSsh(spec);
  return { ...server, ...(await engine.sshConnect(server.options)) };
}

function byPassword(context) {
  if (context.password === 'pässword 🔑') context.accept();
  else context.reject(['publickey', 'password']);
}

const byKey = (privateKey, hash) => context => {
  if (utils.parseKey(privateKey).verify(context.blob, context.signature, hash) === true)
    context.accept();
  else context.reject();
};

function byCode(context) {
  const prompts = [
    { prompt: 'Token: ', echo: true },
    { prompt: 'Code: ', echo: false },
  ];
  context.prompt(prompts, 'Login', 'Use your token.', answers =>
    answers[1] === '123456' ? context.accept() : context.reject(),
  );
}

test('a server that needs no secret lets the user in', async () => {
  const { connection } = await connect();

  expect(await connection.authNone('pi')).toEqual(SUCCESS);
});

test('the right password logs in', async () => {
  const { connection } = await connect({ onAuth: byPassword });

  expect(await connection.authPassword('pi', 'pässword 🔑')).toEqual(SUCCESS);
});

test('a wrong password fails with the methods that are left', async () => {
  const { connection } = await connect({ onAuth: byPassword });

  expect(await connection.authPassword('pi', 'other')).toEqual({
    kind: 'failure',
    remainingMethods: ['key', 'password'],
    partialSuccess: false,
  });
});

test('a server that wants a second factor reports partial success', async () => {
  const { connection } = await connect({ onAuth: context => context.reject(['password'], true) });

  expect(await connection.authKey('pi', RSA_KEY)).toMatchObject({ partialSuccess: true });
});

test('a generated key logs in', async () => {
  const { privateKey } = await engine.keyGenerate();
  const { connection } = await connect({ onAuth: byKey(privateKey) });

  expect(await connection.authKey('pi', privateKey)).toEqual(SUCCESS);
});

test('an RSA key signs with SHA-2', async () => {
  const { connection } = await connect({ onAuth: byKey(RSA_KEY, 'sha512') });

  expect(await connection.authKey('pi', RSA_KEY)).toEqual(SUCCESS);
});

test('prompts say whether their answers may be shown', async () => {
  const { connection } = await connect({ onAuth: byCode });

  expect(await connection.authInteractive('pi')).toEqual({
    kind: 'prompts',
    name: 'Login',
    instructions: 'Use your token.',
    prompts: [
      { text: 'Token: ', echo: true },
      { text: 'Code: ', echo: false },
    ],
  });
});

test('the right answers log in', async () => {
  const { connection } = await connect({ onAuth: byCode });
  await connection.authInteractive('pi');

  expect(await connection.authAnswer(['blue', '123456'])).toEqual(SUCCESS);
});

test('more prompts than anyone could answer end the login', async () => {
  const prompts = Array(1000).fill('Code: ');
  const { connection } = await connect({ onAuth: context => context.prompt(prompts, jest.fn()) });

  await expect(connection.authInteractive('pi')).rejects.toMatchObject({ kind: 'protocolError' });
});

test('a banner can be read while the login still waits', async () => {
  const { connection } = await connect({ banner: 'Approve this login\r\n', onAuth: jest.fn() });
  connection.authNone('pi').catch(() => 'never answered');

  expect(await connection.nextBanner()).toBe('Approve this login\r\n');
});

test('the wait for a banner ends with the login', async () => {
  const { connection } = await connect();
  const banner = connection.nextBanner();

  await connection.authNone('pi');

  expect(await banner).toBeUndefined();
});

test('a connection lost during login is not taken for a wrong password', async () => {
  const { connection, sockets } = await connect({ onAuth: () => sockets[0].destroy() });

  await expect(connection.authPassword('pi', 'secret')).rejects.toMatchObject({
    kind: 'connectionLost',
  });
});

test('closing ends a login step that is still waiting', async () => {
  const { connection } = await connect({ banner: 'Wait\r\n', onAuth: jest.fn() });
  const outcome = connection.authNone('pi').catch(error => error.kind);
  await connection.nextBanner();

  await connection.close();

  expect(await outcome).toBe('closed');
});
