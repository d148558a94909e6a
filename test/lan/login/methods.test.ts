import { Base64 } from 'js-base64';
import { when } from 'mobx';
import { publicKeyLine } from '../../../src/hosts/SshKey';
import { FakeClock } from '../../fakes/FakeClock';
import { answer, nextQuestion, resultOf } from '../../login/questions';
import { addUser } from '../harness/ssh/addUser';
import { startDropbear } from '../harness/ssh/startDropbear';
import { KEYBOARD_INTERACTIVE, oneTimeCode, startOpenSsh } from '../harness/ssh/startOpenSsh';
import { onLan, whoAmI } from './onLan';

const NEW_PASSWORD = 'quite-another-42';

async function type(login, prompt, text) {
  const question = await nextQuestion(login, 'prompts');
  expect(question.prompts).toMatchObject([{ text: expect.stringContaining(prompt) }]);
  question.answer([text]);
}

test('the saved password answers a keyboard-interactive server', async () => {
  const { machine, startAndTrust } = await onLan();
  const { password } = await addUser(machine);
  await startOpenSsh(machine, { options: KEYBOARD_INTERACTIVE });

  expect(await whoAmI(await startAndTrust({ password }))).toBe('demo');
});

test('a user may spend 20 s in another app fetching a one-time code', async () => {
  const clock = new FakeClock();
  const { machine, platform, startAndTrust } = await onLan({ clock });
  const { name, password } = await addUser(machine);
  await startOpenSsh(machine, { options: KEYBOARD_INTERACTIVE, oneTimeCodeFor: name });
  const login = await startAndTrust({ password });
  const question = await nextQuestion(login, 'prompts');

  platform.appState.set('background');
  await clock.advance(20_000);
  platform.appState.set('active');
  question.answer([await oneTimeCode()]);

  expect(await whoAmI(login)).toBe('demo');
});

test('a server that wants a key and then a password has the user asked for it', async () => {
  const { machine, generateAppKey, startAndTrust } = await onLan();
  const key = await generateAppKey();
  const { password } = await addUser(machine, { authorizedKeys: [publicKeyLine(key)] });
  await startOpenSsh(machine, { options: { AuthenticationMethods: 'publickey,password' } });
  const login = await startAndTrust({ keyId: key.id });

  const question = await nextQuestion(login, 'prompts');
  question.answer([password]);

  expect(question.refusal).toBeUndefined();
  expect(await whoAmI(login)).toBe('demo');
});

test('a server that needs no password has nobody asked for one', async () => {
  const { machine, startAndTrust } = await onLan();
  await addUser(machine, { password: '' });
  await startDropbear(machine, { args: ['-B'] });

  expect(await whoAmI(await startAndTrust())).toBe('demo');
});

test('a banner shows before the login ends, without its control bytes', async () => {
  const { machine, startAndTrust } = await onLan();
  await addUser(machine);
  const banner = '\x1b[2JApprove at https://login.example/a/1\x07\n';
  await startOpenSsh(machine, { options: KEYBOARD_INTERACTIVE, banner });
  const login = await startAndTrust();

  await nextQuestion(login, 'prompts');
  await when(() => login.banner !== '');

  expect(login.banner).toBe('Approve at https://login.example/a/1');
});

describe('an expired password', () => {
  async function startExpired(options) {
    const { app, machine, startAndTrust } = await onLan();
    const { password } = await addUser(machine, { passwordExpired: true });
    await startOpenSsh(machine, { options });
    const login = await startAndTrust({ password });
    return { login, password, startAgain: () => app.logins.start(login.host.id) };
  }

  async function readUntil(connection, text) {
    for (let output = ''; !output.includes(text);) {
      output += Base64.decode((await connection.read()).data);
    }
  }

  async function typeInShell(connection, prompt, text) {
    await readUntil(connection, prompt);
    await connection.write(Base64.encode(`${text}\n`));
  }

  test("comes with the server's explanation", async () => {
    const { login } = await startExpired(KEYBOARD_INTERACTIVE);

    const question = await nextQuestion(login, 'prompts');

    expect(question.instructions).toContain('You are required to change your password');
  });

  test('can be changed during the login, and the new one saved', async () => {
    const { login, password, startAgain } = await startExpired(KEYBOARD_INTERACTIVE);

    await type(login, 'Current password', password);
    await type(login, 'New password', NEW_PASSWORD);
    await type(login, 'Retype new password', NEW_PASSWORD);
    await answer(login, 'savePassword', true);
    await whoAmI(login);

    expect(await whoAmI(startAgain())).toBe('demo');
  });

  test('can be changed in the shell, and the new one saved at the next login', async () => {
    const { login, password, startAgain } = await startExpired({ UsePAM: 'yes' });
    const { connection } = await resultOf(login);
    await connection.openShell({ cols: 80, rows: 24 });
    await typeInShell(connection, 'Current password', password);
    await typeInShell(connection, 'New password', NEW_PASSWORD);
    await typeInShell(connection, 'Retype new password', NEW_PASSWORD);
    await readUntil(connection, 'password updated successfully');

    const second = startAgain();
    await type(second, 'Password', NEW_PASSWORD);
    await answer(second, 'savePassword', true);
    await whoAmI(second);

    expect(await whoAmI(startAgain())).toBe('demo');
  });
});
