import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { Client, utils } from 'ssh2';
import { startSshServer } from './startSshServer';

let server;
beforeEach(async () => {
  server = await startSshServer({ username: 'pi', hostname: 'shed' });
});
afterEach(() => server.stop());

async function logIn(credentials = { password: server.password }) {
  const client = new Client().on('error', () => client.end());
  client.connect({ host: '127.0.0.1', port: server.port, username: 'pi', ...credentials });
  await once(client, 'ready');
  return client;
}

async function openShell() {
  const client = await logIn();
  return new Promise(resolve => client.shell((_error, channel) => resolve(channel)));
}

async function run(command) {
  const client = await logIn();
  return new Promise(resolve => client.exec(command, (_error, channel) => resolve(channel)));
}

async function readUntil(channel, pattern) {
  let output = '';
  for await (const chunk of channel.iterator({ destroyOnReturn: false })) {
    output += chunk;
    if (pattern.test(output)) break;
  }
  return output;
}

test('the password opens a shell whose prompt names the user and the host', async () => {
  const shell = await openShell();

  expect(await readUntil(shell, /\$ /)).toContain('pi@shed');
});

test('a wrong password is refused and recorded', async () => {
  await expect(logIn({ password: 'raspberry' })).rejects.toThrow('authentication');

  expect(server.loginAttempts).toEqual([{ username: 'pi', method: 'password', accepted: false }]);
});

test('an authorised key logs in', async () => {
  const key = utils.generateKeyPairSync('ed25519');
  server.authoriseKey(key.public);

  await logIn({ privateKey: key.private });

  expect(server.loginAttempts).toEqual([{ username: 'pi', method: 'publickey', accepted: true }]);
});

test('any other key is refused', async () => {
  server.authoriseKey(utils.generateKeyPairSync('ed25519').public);

  const login = logIn({ privateKey: utils.generateKeyPairSync('ed25519').private });

  await expect(login).rejects.toThrow('authentication');
});

test('the shell follows the size of the window', async () => {
  const shell = await openShell();

  shell.setWindow(31, 47);
  shell.write('stty size\n');

  expect(await readUntil(shell, /\d+ \d+\r/)).toContain('31 47');
});

test('a command reads its input', async () => {
  const channel = await run('tr a-z A-Z');

  channel.end('quiet');

  expect(await text(channel)).toBe('QUIET');
});

test('a command reports its exit status', async () => {
  const channel = await run('exit 3');

  const [status] = await once(channel.resume(), 'close');

  expect(status).toBe(3);
});

test('output larger than the window arrives whole', async () => {
  const shell = await openShell();

  shell.write("head -c 3000000 /dev/zero | tr '\\0' '\\45'; echo END$?\n");

  const output = await readUntil(shell, /END0/);
  expect(output.lastIndexOf('%') - output.indexOf('%') + 1).toBe(3_000_000);
});

test('a replaced host key has another fingerprint', () => {
  const before = server.fingerprint();

  server.replaceHostKey();

  expect(server.fingerprint()).not.toBe(before);
});

test('stopping removes the home folder', async () => {
  const other = await startSshServer();

  await other.stop();

  expect(existsSync(other.home)).toBe(false);
});
