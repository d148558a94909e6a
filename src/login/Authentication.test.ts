import { EngineError } from 'lanterm-engine/client/EngineError';
import { answer, nextQuestion, resultOf } from '../../test/login/questions';
import { scriptedLogin } from '../../test/login/scriptedLogin';
import { asks, offers, SUCCESS } from '../../test/login/ScriptedServer';

const PASSWORD_ONLY = offers('password');

test('a server that offers questions and has none gets the password', async () => {
  const both = offers('interactive', 'password');
  const { server, start } = await scriptedLogin([both, both, SUCCESS]);

  await resultOf(start());

  expect(server.requests).toEqual(['none', 'interactive', 'password saved']);
});

test('in a round of several prompts the user answers all but the password', async () => {
  const replies = [offers('interactive'), asks('PIN:', 'Password: ', 'Code:'), SUCCESS];
  const { server, start } = await scriptedLogin(replies);
  const login = start();

  await answer(login, 'prompts', ['1111', '2222']);
  await resultOf(login);

  expect(server.requests.at(-1)).toBe('answer 1111 saved 2222');
});

test('a second password prompt goes to the user', async () => {
  const replies = [offers('interactive'), asks('Password:'), asks('Password:')];
  const { server, start } = await scriptedLogin(replies);

  await nextQuestion(start(), 'prompts');

  expect(server.requests).toEqual(['none', 'interactive', 'answer saved']);
});

test('a round without prompts asks nothing, and its words join the banner', async () => {
  const note = { ...asks(), instructions: 'Approve the push.' };
  const { start } = await scriptedLogin([offers('interactive'), note, SUCCESS]);
  const login = start();

  await resultOf(login);

  expect(login.banner).toBe('Approve the push.');
});

test('the third wrong password ends the login', async () => {
  const { start } = await scriptedLogin(Array(4).fill(PASSWORD_ONLY));
  const login = start();

  await answer(login, 'prompts', ['second']);
  await answer(login, 'prompts', ['third']);

  expect((await resultOf(login)).message).toBe('Authentication failed.');
});

test('a server that never stops asking is given up', async () => {
  const { start } = await scriptedLogin([offers('interactive'), ...Array(1000).fill(asks())]);

  expect((await resultOf(start())).detail).toBe('The server does not stop asking.');
});

test('a server that takes only keys says so, and gets no password', async () => {
  const { server, start } = await scriptedLogin([offers('key')]);

  expect((await resultOf(start())).detail).toContain('only keys');
  expect(server.requests).toEqual(['none']);
});

test('a server that hangs up over a wrong password has failed the authentication', async () => {
  const goodbye = new EngineError('disconnected', 'Too many authentication failures');
  const { start } = await scriptedLogin([PASSWORD_ONLY, goodbye]);

  expect((await resultOf(start())).message).toBe('Authentication failed.');
});

test('the text of an unexpected error is not shown, since it could hold a secret', async () => {
  const { start } = await scriptedLogin([PASSWORD_ONLY, new Error('bad request: saved')]);

  expect(JSON.stringify(await resultOf(start()))).not.toContain('saved');
});

describe('a typed password that works', () => {
  const RETRY = [PASSWORD_ONLY, PASSWORD_ONLY, SUCCESS];

  async function logInByTyping() {
    const scripted = await scriptedLogin([...RETRY, PASSWORD_ONLY, SUCCESS]);
    const login = scripted.start();
    await answer(login, 'prompts', ['typed']);
    return { ...scripted, login };
  }

  test.each([
    ['replaces the saved one if the user agrees', true, 'password typed'],
    ['is forgotten if the user declines', false, 'password saved'],
  ])('%s', async (_name, agrees, nextRequest) => {
    const { login, server, start } = await logInByTyping();

    await answer(login, 'savePassword', agrees);
    await resultOf(login);
    await resultOf(start());

    expect(server.requests.at(-1)).toBe(nextRequest);
  });

  test('is saved without a second biometric prompt', async () => {
    const { login, platform } = await logInByTyping();

    await answer(login, 'savePassword', true);
    await resultOf(login);

    expect(platform.secrets.prompts).toHaveLength(1);
  });

  test('is offered again, with the cause, when saving it fails', async () => {
    const { login, platform } = await logInByTyping();
    platform.secrets.writesLeft = 0;

    await answer(login, 'savePassword', true);

    expect((await nextQuestion(login, 'savePassword')).refusal.kind).toBe('failed');
  });

  test('is not offered for saving on a host that is set to ask each time', async () => {
    const { start } = await scriptedLogin([PASSWORD_ONLY, SUCCESS], { password: '' });
    const login = start();

    await answer(login, 'prompts', ['typed']);

    expect((await resultOf(login)).kind).toBe('loggedIn');
  });
});
