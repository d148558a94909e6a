import { HOUSEHOLD, PI, TABLET } from '../../../test/devices/hosts';
import { loadHome, restart } from '../../../test/devices/loadHome';
import {
  INTERVAL_SEC,
  monitor,
  monitoredHome,
  waitRounds,
} from '../../../test/devices/monitoredHome';
import { HOME_WIFI, MOBILE_DATA } from '../../../test/fakes/FakeNetworkStatus';

const IP = '192.168.1.20';

async function powerOffFor(home, rounds) {
  home.hosts.delete(IP);
  await waitRounds(home, rounds);
  home.hosts.set(IP, PI);
  await waitRounds(home, 1);
}

test('single missed rounds log nothing', async () => {
  const home = await monitoredHome();

  await powerOffFor(home, 1);
  await powerOffFor(home, 1);

  expect(await home.eventsAt(IP)).toEqual(['new']);
});

test('two missed rounds mark a device offline, and an answer brings the same one back', async () => {
  const home = await monitoredHome();

  await powerOffFor(home, 2);

  expect(await home.eventsAt(IP)).toEqual(['new', 'offline', 'online']);
});

test('a device that sleeps for twenty minutes at a time gets one line of activity', async () => {
  const home = await monitoredHome();

  for (let naps = 0; naps < 3; naps++) await powerOffFor(home, 20);

  expect(home.devices.activity.lines.filter(({ type }) => type !== 'new')).toMatchObject([
    { type: 'comesAndGoes', deviceId: home.deviceAt(IP).id, timesOffline: 3 },
  ]);
});

test.each([
  ['ping', { otherPorts: 'filtered' }],
  ['mDNS', { ...PI, open: [], otherPorts: 'filtered', echo: false }],
])('a device that answers only %s stays online', async (_means, host) => {
  const home = await monitoredHome({ [IP]: host });

  await waitRounds(home, 3);

  expect(home.deviceAt(IP).online).toBe(true);
});

test('a firewall that answers for every address keeps no device online', async () => {
  const home = await loadHome(HOUSEHOLD);
  home.engine.middlebox = { closed: [80, 443], otherPorts: 'filtered', echo: false };
  await home.scan();
  await monitor(home);

  home.hosts.delete(IP);
  await waitRounds(home, 2);

  expect(home.deviceAt(IP).online).toBe(false);
});

test('rounds start at a fixed rate, however long a silent device makes them', async () => {
  const home = await monitoredHome();
  home.hosts.delete(IP);
  home.engine.sent.length = 0;

  await waitRounds(home, 3);

  const starts = home.engine.sent.filter(({ ip }) => ip === '192.168.1.1').map(({ atMs }) => atMs);
  expect(starts.map(ms => ms - starts[0])).toEqual([0, 60_000, 120_000]);
});

test('an answer does not revive a device whose address another has taken', async () => {
  const home = await monitoredHome();
  home.hosts.set(IP, { ...TABLET, mdnsName: 'guest.local' });
  await home.scan();

  await waitRounds(home, 2);

  const there = home.listed.filter(({ ip, online }) => ip === IP && online);
  expect(there).toMatchObject([{ hostname: 'guest.local' }]);
});

test.each([
  ['is on mobile data', home => home.connectTo(MOBILE_DATA)],
  ['is on another network', home => home.connectTo({ ...HOME_WIFI, gateway: '192.168.1.254' })],
  ['cannot send', home => (home.engine.failure = 'networkDown')],
  ['has no sockets left', home => (home.engine.socketLimit = 0)],
  ['hears none of several known devices', home => home.hosts.clear()],
])('no round counts while the phone %s', async (_state, interfere) => {
  const home = await monitoredHome();
  home.hosts.delete(IP);

  await interfere(home);
  await waitRounds(home, 3);
  await home.connectTo(HOME_WIFI);

  expect(home.deviceAt(IP).online).toBe(true);
});

test('a round that could not be counted says why', async () => {
  const home = await monitoredHome();

  home.hosts.clear();
  await waitRounds(home, 1);

  expect(home.devices.monitor.problem).toMatch(/None of your known devices answers/);
});

test.each([
  ['in the background', home => home.platform.appState.set('background')],
  ['once monitoring is off', home => home.devices.monitor.setOn(false)],
])('nothing is sent %s', async (_state, pause) => {
  const home = await monitoredHome();

  await pause(home);
  home.engine.sent.length = 0;
  await waitRounds(home, 3);

  expect(home.engine.sent).toEqual([]);
});

test('monitoring goes on after a return to the foreground', async () => {
  const home = await monitoredHome();
  home.platform.appState.set('background');
  home.hosts.delete(IP);

  home.platform.appState.set('active');
  await waitRounds(home, 2);

  expect(home.deviceAt(IP).online).toBe(false);
});

test('monitoring goes on after a restart', async () => {
  const home = await restart(await monitoredHome());

  home.hosts.delete(IP);
  await waitRounds(home, 3);

  expect(home.deviceAt(IP).online).toBe(false);
});

test('rounds that change nothing write nothing', async () => {
  const home = await monitoredHome();
  home.storage.bytesWritten = 0;

  await waitRounds(home, 3);

  expect(home.storage.bytesWritten).toBe(0);
});

test('the times of last sighting are saved when the app goes to the background', async () => {
  const home = await monitoredHome();
  await waitRounds(home, 3);

  home.platform.appState.set('background');
  await home.wait(0);

  expect((await restart(home)).deviceAt(IP).lastSeen).toMatch('2027-01-07T12:03');
});

test('a name given during a round outlasts that round', async () => {
  const home = await monitoredHome();
  home.hosts.delete(IP);
  await home.wait(1.5 * INTERVAL_SEC + 1);

  await home.rename(IP, 'Lab Pi');
  await home.wait(10);

  expect(home.deviceAt(IP)).toMatchObject({ online: false, customName: 'Lab Pi' });
});
