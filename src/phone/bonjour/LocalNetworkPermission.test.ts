import { FakeAppState } from '../../../test/fakes/FakeAppState';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeNativeBonjour } from '../../../test/native/FakeNativeBonjour';
import { Bonjour } from './Bonjour';
import { LocalNetworkPermission, PROBE_SERVICE_TYPE } from './LocalNetworkPermission';

let native;
let bonjour;
let appState;
let clock;
let permission;

beforeEach(() => {
  native = new FakeNativeBonjour();
  appState = new FakeAppState();
  clock = new FakeClock();
  bonjour = new Bonjour(native);
  permission = new LocalNetworkPermission({ appState, clock, bonjour });
});

/** While the prompt is up, the app is inactive and its browses are refused. */
async function requestAndAnswerSlowly({ allow }) {
  native.permitted = false;
  const request = permission.request();
  await clock.advance(200);
  appState.set('inactive');
  await clock.advance(60_000);
  native.permitted = allow;
  appState.set('active');
  return clock.finish(request);
}

test('a refused browse means that the permission is denied', async () => {
  native.permitted = false;

  expect(await clock.finish(permission.check())).toBe('denied');
});

test('a silent network is no denial', async () => {
  expect(await clock.finish(permission.check())).toBe('granted');
});

test('a found service shows the grant without a wait', async () => {
  const check = permission.check();

  native.answer('browse', PROBE_SERVICE_TYPE, { name: 'Router' });

  expect(await check).toBe('granted');
});

test('a request waits until the user allows it', async () => {
  expect(await requestAndAnswerSlowly({ allow: true })).toBe('granted');
});

test('a request that the user refuses is denied', async () => {
  expect(await requestAndAnswerSlowly({ allow: false })).toBe('denied');
});

test('a grant that takes a moment to apply is no denial', async () => {
  native.permitted = false;
  const check = permission.check();

  await clock.advance(100);
  native.permitted = true;

  expect(await clock.finish(check)).toBe('granted');
});

test('a second check takes no time while the user stays in the app', async () => {
  await clock.finish(permission.check());
  const before = clock.uptimeMs();

  await clock.finish(permission.check());

  expect(clock.uptimeMs()).toBe(before);
});

test('a permission withdrawn in Settings is noticed on return', async () => {
  await clock.finish(permission.check());

  appState.set('background');
  native.permitted = false;
  appState.set('active');

  expect(await clock.finish(permission.check())).toBe('denied');
});

test('a check leaves no browse running', async () => {
  await clock.finish(permission.check());

  expect(native.running.size).toBe(0);
});

test('any later refusal overrules a grant', async () => {
  await clock.finish(permission.check());

  native.permitted = false;
  await new Promise(onDenied => bonjour.browse('en0', '_ipp._tcp', { onDenied }));

  expect(await clock.finish(permission.check())).toBe('denied');
});
