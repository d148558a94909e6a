import { answer, nextQuestion, resultOf } from '../../test/login/questions';
import { scriptedLogin } from '../../test/login/scriptedLogin';
import { asks, offers, SILENCE, SUCCESS } from '../../test/login/ScriptedServer';

test('a server that falls silent in the login is unreachable after 10 s', async () => {
  const { clock, start } = await scriptedLogin([offers('password'), SILENCE]);

  const result = await clock.finish(start().result);

  expect(result.message).toBe('Host unreachable (10 s).');
  expect(clock.uptimeMs()).toBe(10_000);
});

test('the time limit stands still while the user judges the host key', async () => {
  const { clock, start } = await scriptedLogin([SUCCESS], { trustedKey: undefined });
  const login = start();

  await clock.advance(60_000);
  await answer(login, 'hostKeyUnknown', true);

  expect((await resultOf(login)).kind).toBe('loggedIn');
});

test('the time limit stands still while the user fetches a code from another app', async () => {
  const replies = [offers('interactive'), asks('Code:'), SUCCESS];
  const { clock, platform, start } = await scriptedLogin(replies);
  const login = start();
  const question = await nextQuestion(login, 'prompts');

  platform.appState.set('background');
  await clock.advance(200_000);
  platform.appState.set('active');
  question.answer(['123456']);

  expect((await resultOf(login)).kind).toBe('loggedIn');
});

test('a banner with a link gives the user two minutes to approve there', async () => {
  const { clock, server, start } = await scriptedLogin([SILENCE]);
  server.banners = ['Visit https://login.example/a/1'];

  const result = await clock.finish(start().result);

  expect(result.message).toBe('The login timed out.');
  expect(clock.uptimeMs()).toBe(120_000);
});

test.each([
  ['the server', [SILENCE]],
  ['the user', [offers('interactive'), asks('Code:')]],
])('cancelling while waiting for %s leaves nothing behind', async (_whom, replies) => {
  const { clock, server, start } = await scriptedLogin(replies);
  const timers = clock.pendingTimers;
  const login = start();
  await clock.advance(1000);

  login.cancel();

  expect(await login.result).toEqual({ kind: 'cancelled' });
  expect(login.question).toBeUndefined();
  expect(server.connectionsOpen).toBe(0);
  expect(clock.pendingTimers).toBe(timers);
});

test('cancelling during the biometric prompt opens no connection', async () => {
  const { clock, server, start } = await scriptedLogin();

  start().cancel();
  await clock.advance(1000);

  expect(server.connects).toEqual([]);
});

test('a connection that opens after the login was cancelled is closed unused', async () => {
  const { clock, server, start } = await scriptedLogin();
  const connect = server.sshConnect;
  server.sshConnect = options => clock.sleep(2000).then(() => connect(options));
  const login = start();
  await clock.advance(1000);

  login.cancel();
  await clock.advance(2000);

  expect(server).toMatchObject({ connects: [expect.anything()], requests: [], connectionsOpen: 0 });
});

test('cancelling a finished login leaves its connection open', async () => {
  const { server, start } = await scriptedLogin();
  const login = start();
  await login.result;

  login.cancel();

  expect(server.connectionsOpen).toBe(1);
});

test('clearing all data cancels a login', async () => {
  const { app, start } = await scriptedLogin([SILENCE]);
  const login = start();

  await app.clearAllData();

  expect(await login.result).toEqual({ kind: 'cancelled' });
});
