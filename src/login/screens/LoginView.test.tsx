import { launchOnHosts } from '../../../test/login/launchOnHosts';
import {
  asks,
  HOST_KEY,
  offers,
  ScriptedServer,
  SILENCE,
  SUCCESS,
} from '../../../test/login/ScriptedServer';
import { fill, onScreen, see, tap } from '../../../test/user';
import { systemClock } from '../../phone/systemClock';

async function connect(replies, { banners = [], ...hostFields } = {}) {
  const server = Object.assign(new ScriptedServer(systemClock, replies), { banners });
  const host = { label: 'Pi', password: 'saved', trustedKey: HOST_KEY, ...hostFields };
  const { platform } = await launchOnHosts([host], { engine: server });
  await tap(/^Pi, /);
  return { platform, server };
}

test('a first connection shows the fingerprint, and goes on when it is trusted', async () => {
  await connect([SILENCE], { trustedKey: undefined });
  await see(HOST_KEY.fingerprint);

  await tap('Trust and connect');

  expect(await see('Logging in…')).toBeVisible();
});

test("a banner's link can be tapped while the login waits", async () => {
  const { platform } = await connect([SILENCE], { banners: ['Visit https://login.example/a/1'] });

  await tap('Open https://login.example/a/1');

  expect(platform.links.opened).toEqual(['https://login.example/a/1']);
});

test('each prompt shows in turn, and starts empty', async () => {
  const { server } = await connect([offers('interactive'), asks('Code: '), asks('Code: ')]);

  await fill('Code', '123456');
  await tap('Continue');

  expect(server.requests.at(-1)).toBe('answer 123456');
  expect(onScreen().getByLabelText('Code')).toHaveDisplayValue('');
});

test('an answer that the server wants hidden is hidden', async () => {
  await connect([offers('interactive'), asks('Code: ')]);

  expect((await onScreen().findByLabelText('Code')).props.secureTextEntry).toBe(true);
});

test('after a wrong password another can be typed, and is offered for saving', async () => {
  await connect([offers('password'), offers('password'), SUCCESS]);
  await see('Authentication failed.');

  await fill('Password', 'another');
  await tap('Continue');

  expect(await see('Update the saved password?')).toBeVisible();
});

test('Cancel closes the connection', async () => {
  const { server } = await connect([SILENCE]);
  await see('Logging in…');

  await tap('Cancel');

  expect(server.connectionsOpen).toBe(0);
});
