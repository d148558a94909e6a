import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { startEngine } from '../../dev/engine/startEngine';
import { PATIENT_MS } from './servers/loopback';
import { serveSsh } from './servers/serveSsh';

const { engine, stop } = startEngine();
afterAll(stop);

const SIZE = { cols: 80, rows: 24 };

const base64 = text => Buffer.from(text).toString('base64');

async function logIn(onSession, options = {}) {
  const server = await serveSsh({ onSession });
  const { connection } = await engine.sshConnect({ ...server.options, ...options });
  await connection.authNone('pi');
  return { ...server, connection };
}

/** Gives both ends of a shell: the app's `connection` and the server's `channel`. */
async function openShell(options) {
  const remote = {};
  const login = await logIn(session => {
    remote.session = session;
    session.on('pty', (accept, _reject, terminal) => {
      remote.terminal = terminal;
      accept();
    });
    session.on('shell', accept => (remote.channel = accept()));
  }, options);
  await login.connection.openShell(SIZE);
  return { ...login, ...remote };
}

async function readText(connection, length) {
  let text = '';
  while (text.length < length) text += Buffer.from((await connection.read()).data, 'base64');
  return text;
}

test('a shell gets a colour terminal of the given size', async () => {
  const { terminal } = await openShell();

  expect(terminal).toMatchObject({ term: 'xterm-256color', ...SIZE });
});

test('a refused terminal is an error', async () => {
  const { connection } = await logIn(session => session.on('pty', (_accept, reject) => reject()));

  await expect(connection.openShell(SIZE)).rejects.toMatchObject({ kind: 'requestRefused' });
});

test('output does not pile up while a request for the shell goes unanswered', async () => {
  const { connection } = await logIn(session => {
    session.on('pty', jest.fn());
    session.on('shell', accept => accept().end(randomBytes(1024 * 1024)));
  });

  await expect(connection.openShell(SIZE)).rejects.toMatchObject({ kind: 'protocolError' });
});

test('a new size reaches the server', async () => {
  const { connection, session } = await openShell();
  const change = once(session, 'window-change');

  await connection.resize(50, 40);

  expect((await change).at(-1)).toMatchObject({ cols: 50, rows: 40 });
});

test('writes that are not awaited keep their order', async () => {
  const { connection, channel } = await openShell();
  channel.pipe(channel);
  const typed = randomBytes(200).toString('hex');

  await Promise.all([...typed].map(key => connection.write(base64(key))));

  expect(await readText(connection, typed.length)).toBe(typed);
});

test('output is read while a long paste is still being sent', async () => {
  const { connection, channel } = await openShell();
  channel.pipe(channel);
  const paste = randomBytes(4_000_000).toString('hex');

  const [echo] = await Promise.all([
    readText(connection, paste.length),
    connection.write(base64(paste)),
  ]);

  expect(echo === paste).toBe(true);
});

test('a server is held back while nobody reads', async () => {
  const { connection, channel } = await openShell();
  const onSent = jest.fn();

  channel.write(Buffer.alloc(200_000), onSent);
  await connection.checkAlive(PATIENT_MS);
  await connection.checkAlive(PATIENT_MS);

  expect(onSent).not.toHaveBeenCalled();
});

test('one read gives no more than 32 KB', async () => {
  const { connection, channel } = await openShell();
  channel.end(Buffer.alloc(100_000));
  await once(channel.resume(), 'close');

  const { data } = await connection.read();

  expect(Buffer.from(data, 'base64')).toHaveLength(32 * 1024);
});

test('the last output comes before the exit status', async () => {
  const { connection, channel } = await openShell();

  channel.exit(3);
  channel.end('bye');

  expect(await connection.read()).toEqual({ kind: 'data', data: base64('bye') });
  expect(await connection.read()).toEqual({ kind: 'end', reason: { kind: 'exited', status: 3 } });
});

test('a shell that is killed names the signal', async () => {
  const { connection, channel } = await openShell();

  channel.exit('KILL');
  channel.end();

  expect((await connection.read()).reason).toEqual({ kind: 'exited', signal: 'KILL' });
});

test.each([
  ['disconnected', async ({ firstClient }) => (await firstClient).end()],
  ['connectionLost', ({ sockets }) => sockets[0].resetAndDestroy()],
  ['closed', ({ connection }) => connection.close()],
])('a waiting read can end as %s', async (kind, end) => {
  const shell = await openShell();
  const read = shell.connection.read();

  await end(shell);

  expect(await read).toMatchObject({ kind: 'end', reason: { kind } });
});

test('a paste that waits for room fails when the connection is lost', async () => {
  const { connection, channel, sockets } = await openShell();
  channel.once('readable', () => sockets[0].destroy());

  const write = connection.write(base64(Buffer.alloc(8_000_000)));

  await expect(write).rejects.toMatchObject({ kind: 'connectionLost' });
});

test('closing hangs up on the server', async () => {
  const { connection, sockets } = await openShell();
  const hungUp = once(sockets[0], 'close');

  await connection.close();

  await expect(hungUp).resolves.toBeDefined();
});

test('a server that does not answer fails the liveness check', async () => {
  const { connection, sockets } = await openShell();

  sockets[0].pause();

  expect(await connection.checkAlive(50)).toBe(false);
});

test('a connection outlives a failed liveness check', async () => {
  const { connection, sockets } = await openShell();
  sockets[0].pause();
  await connection.checkAlive(50);

  sockets[0].resume();

  expect(await connection.checkAlive(PATIENT_MS)).toBe(true);
});

test('unanswered keepalives end the connection', async () => {
  const { connection, sockets } = await openShell({ keepaliveMs: 500 });

  sockets[0].pause();

  expect((await connection.read()).reason).toEqual({ kind: 'connectionLost' });
});
