import { chmodSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { publicKeyLine } from '../../../src/hosts/SshKey';
import { answer, resultOf } from '../../login/questions';
import { addUser } from '../harness/ssh/addUser';
import { startDropbear } from '../harness/ssh/startDropbear';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { onLan, whoAmI } from './onLan';

const OTHER_KEY = 'ssh-ed25519 AAAA laptop';

async function prepare({ startServer = startOpenSsh, authorizedKeys = [] } = {}) {
  const setup = await onLan();
  const { app, machine } = setup;
  const user = await addUser(machine, { authorizedKeys });
  const { fingerprint } = await startServer(machine);
  const trustedKey = { algorithm: 'ssh-ed25519', fingerprint };
  const hostId = await setup.save({ password: user.password, trustedKey });
  const key = await setup.generateAppKey();
  const file = `${user.home}/.ssh/authorized_keys`;
  const install = () => resultOf(app.logins.installKey(hostId, key));
  return { ...setup, user, trustedKey, hostId, key, line: publicKeyLine(key), file, install };
}

const modeOf = path => (statSync(path).mode & 0o777).toString(8);

test.each([
  ['OpenSSH', startOpenSsh],
  ['Dropbear', startDropbear],
])('after an install on %s the host logs in with the key', async (_name, startServer) => {
  const { app, hostId, install, key } = await prepare({ startServer });

  expect(await install()).toEqual({ kind: 'installed' });

  expect(app.hosts.saved.find(hostId)).toMatchObject({ authType: 'key', keyId: key.id });
  expect(await whoAmI(app.logins.start(hostId))).toBe('demo');
});

test('an install takes one biometric prompt', async () => {
  const { install, platform } = await prepare();
  platform.secrets.prompts = [];

  await install();

  expect(platform.secrets.prompts).toHaveLength(1);
});

test('an install removes the password from the keychain', async () => {
  const { install, platform, user } = await prepare();

  await install();

  expect(JSON.stringify([...platform.secrets.items])).not.toContain(user.password);
});

test("a new folder and file are the user's alone", async () => {
  const { file, install, user } = await prepare();

  await install();

  expect([modeOf(`${user.home}/.ssh`), modeOf(file)]).toEqual(['700', '600']);
});

test('modes that the server would refuse are put right', async () => {
  const { file, install, user } = await prepare({ authorizedKeys: [OTHER_KEY] });
  chmodSync(`${user.home}/.ssh`, 0o777);
  chmodSync(file, 0o666);

  await install();

  expect([modeOf(`${user.home}/.ssh`), modeOf(file)]).toEqual(['700', '600']);
});

test('a second install adds nothing', async () => {
  const { file, install, line } = await prepare({ authorizedKeys: [OTHER_KEY] });
  await install();

  expect(await install()).toEqual({ kind: 'installed' });

  expect(readFileSync(file, 'utf8')).toBe(`${OTHER_KEY}\n${line}\n`);
});

test('a last line without a line end is not run into', async () => {
  const { file, install, line } = await prepare({ authorizedKeys: [OTHER_KEY] });
  writeFileSync(file, OTHER_KEY);

  await install();

  expect(readFileSync(file, 'utf8')).toBe(`${OTHER_KEY}\n${line}\n`);
});

test('a key that is commented out does not count as there', async () => {
  const { file, install, line } = await prepare({ authorizedKeys: [OTHER_KEY] });
  writeFileSync(file, `# ${line}\n`);

  expect(await install()).toEqual({ kind: 'installed' });
});

test('a login shell that knows no POSIX syntax is no obstacle', async () => {
  const { install, machine, user } = await prepare();
  const shell = `${machine.folder}/runs-one-word`;
  writeFileSync(shell, '#!/bin/sh\nexec "$2"\n', { mode: 0o755 });
  await machine.run('usermod', '--shell', shell, user.name);

  expect(await install()).toEqual({ kind: 'installed' });
});

test('a host that is already set to the key has the user asked for the password', async () => {
  const { app, key, save, trustedKey, user } = await prepare();
  const login = app.logins.installKey(await save({ keyId: key.id, trustedKey }), key);

  await answer(login, 'prompts', [user.password]);

  expect(await resultOf(login)).toEqual({ kind: 'installed' });
});

test('a host whose server takes no keys keeps its password', async () => {
  const startServer = machine => startOpenSsh(machine, { options: { PubkeyAuthentication: 'no' } });
  const { app, hostId, install } = await prepare({ startServer });

  expect((await install()).message).toBe('The server does not accept the key.');

  expect(await whoAmI(app.logins.start(hostId))).toBe('demo');
});

test("a home folder that cannot be written to fails in the server's own words", async () => {
  const { install, user } = await prepare();
  chmodSync(user.home, 0o500);

  expect(await install()).toMatchObject({
    message: 'The key could not be added.',
    detail: expect.stringContaining('Permission denied'),
  });
});
