import { setImmediate as nextTurn } from 'node:timers/promises';
import { addHost } from '../../test/addHost';
import { editHost } from '../../test/editHost';
import { nextQuestion, resultOf } from '../../test/login/questions';
import { scriptedLogin } from '../../test/login/scriptedLogin';
import { offers, SUCCESS } from '../../test/login/ScriptedServer';

async function atPasswordPrompt() {
  const world = await scriptedLogin([offers('password'), SUCCESS], { password: '' });
  const login = world.start();
  return { ...world, login, question: await nextQuestion(login, 'prompts') };
}

test.each([
  ['its host is edited', ({ app, hostId }) => editHost(app, hostId, { username: 'other' })],
  ['its host is deleted', ({ app, login }) => app.hosts.saved.remove(login.host)],
  ['Pro lapses', ({ platform }) => platform.purchases.lapse()],
  ['all data is cleared', ({ app }) => app.clearAllData()],
])('a login closes its connection when %s', async (_event, happen) => {
  const world = await atPasswordPrompt();

  await happen(world);
  await nextTurn();

  expect(world.server.connectionsOpen).toBe(0);
});

test('a login goes on when another host is saved', async () => {
  const { app, login, question } = await atPasswordPrompt();

  await addHost(app);
  question.answer(['typed']);

  expect((await resultOf(login)).kind).toBe('loggedIn');
});

test("the old address's host key is not trusted for a host that has moved meanwhile", async () => {
  const { app, hostId, start } = await scriptedLogin([SUCCESS], { trustedKey: undefined });
  const login = start();
  const question = await nextQuestion(login, 'hostKeyUnknown');

  await editHost(app, hostId, { host: '192.0.2.99' });
  question.answer(true);
  await login.result;

  expect(app.hosts.saved.find(hostId).knownHostKey).toBeUndefined();
});
