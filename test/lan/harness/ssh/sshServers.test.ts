import { readFileSync, writeFileSync } from 'node:fs';
import type { Host } from '../Host';
import type { Lan } from '../Lan';
import { run, script } from '../run';
import { startLan } from '../startLan';
import { addUser } from './addUser';
import { generateKey } from './generateKey';
import { startDropbear } from './startDropbear';
import { KEYBOARD_INTERACTIVE, oneTimeCode, startOpenSsh } from './startOpenSsh';
import { startTinySsh } from './startTinySsh';

const OPENSSH = { name: 'OpenSSH', start: startOpenSsh };
const DROPBEAR = { name: 'Dropbear', start: startDropbear };
const TINYSSH = { name: 'TinySSH', start: startTinySsh };

let lan: Lan;
let host: Host;

beforeEach(async () => {
  lan = await startLan();
  host = await lan.addHost({ ip: '192.168.1.10' });
});
afterEach(() => lan.stop());

/** Logs in with OpenSSH's client. Each answer is keyed by a word of its prompt. */
function whoAmI({ keyFile = 'none', answers = {} } = {}) {
  const askpass = `${host.folder}/askpass`;
  const cases = Object.entries(answers).map(([word, answer]) => `*${word}*) echo ${answer};;`);
  writeFileSync(askpass, `#!/bin/sh\ncase "$1" in ${cases.join(' ')} esac\n`, { mode: 0o755 });
  return run(
    ...script(
      `export SSH_ASKPASS=${askpass} SSH_ASKPASS_REQUIRE=force`,
      `ssh -F none -o IdentityAgent=none -o IdentityFile=${keyFile} \\`,
      `  -o StrictHostKeyChecking=no -o UserKnownHostsFile=/dev/null demo@${host.ip} whoami`,
    ),
  );
}

function offeredKeys() {
  return run(...script(`ssh-keyscan -T 60 -t ed25519,rsa ${host.ip} | ssh-keygen -l -f -`));
}

test.each([OPENSSH, DROPBEAR, TINYSSH])('$name lets a user in by key', async ({ start }) => {
  const key = await generateKey();
  await addUser(host, { authorizedKeys: [key.publicKey] });
  await start(host);

  expect(await whoAmI({ keyFile: key.path })).toBe('demo\n');
});

test.each([OPENSSH, DROPBEAR])('$name lets a user in by password', async ({ start }) => {
  const { password } = await addUser(host);
  await start(host);

  expect(await whoAmI({ answers: { password } })).toBe('demo\n');
});

test.each([OPENSSH, DROPBEAR, TINYSSH])('$name shows the key it reports', async ({ start }) => {
  const server = await start(host);

  expect(await offeredKeys()).toContain(server.fingerprint);
});

test('OpenSSH restarts with another key', async () => {
  const server = await startOpenSsh(host);
  const key = await generateKey('rsa');

  await server.restart({ hostKeys: [key] });

  expect(await offeredKeys()).toContain(key.fingerprint);
});

test('OpenSSH logs a wrong password', async () => {
  await addUser(host);
  const server = await startOpenSsh(host, { options: { MaxAuthTries: 1 } });

  await expect(whoAmI({ answers: { password: 'wrong' } })).rejects.toThrow();

  expect(server.log()).toContain('Failed password for demo');
});

test('PAM wants the one-time code as well as the password', async () => {
  const { name, password } = await addUser(host);
  await startOpenSsh(host, { options: KEYBOARD_INTERACTIVE, oneTimeCodeFor: name });
  const logInWith = (code: string) => whoAmI({ answers: { OATH: code, Password: password } });

  await expect(logInWith('wrong')).rejects.toThrow('Permission denied');
  expect(await logInWith(await oneTimeCode())).toBe('demo\n');
});

test('an expired password is changed at login', async () => {
  const { password } = await addUser(host, { passwordExpired: true });
  await startOpenSsh(host, { options: KEYBOARD_INTERACTIVE });
  const next = 'quite-another-42';

  await whoAmI({ answers: { New: next, Retype: next, Current: password, Password: password } });

  expect(await whoAmI({ answers: { Password: next } })).toBe('demo\n');
});

test('Dropbear can let in a user who has no password', async () => {
  await addUser(host, { password: '' });
  await startDropbear(host, { args: ['-B'] });

  expect(await whoAmI()).toBe('demo\n');
});

test('an account exists on its host only', async () => {
  await addUser(host, { name: 'visitor' });

  expect(await host.run('cat', '/etc/passwd')).toContain('visitor');
  expect(readFileSync('/etc/passwd', 'utf8')).not.toContain('visitor');
});
