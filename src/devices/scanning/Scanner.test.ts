import { autorun } from 'mobx';
import { HOUSEHOLD } from '../../../test/devices/hosts';
import { loadHome, scannedHome } from '../../../test/devices/loadHome';
import { HOME_WIFI, MOBILE_DATA } from '../../../test/fakes/FakeNetworkStatus';

const PI_IP = '192.168.1.20';
const NEWCOMER_IP = '192.168.1.77';

test('devices are listed while the scan is still running', async () => {
  const home = await loadHome(HOUSEHOLD);

  void home.devices.scanner.start();
  await home.wait(0.5);

  expect(home.devices.scanner.state.kind).toBe('running');
  expect(home.listed).toHaveLength(4);
});

test('a late finding changes no device but its own', async () => {
  const home = await loadHome({ ...HOUSEHOLD, '192.168.1.250': { echo: false } });
  void home.devices.scanner.start();
  await home.wait(2);
  const early = home.listed;
  const lists = [];
  const stopWatching = autorun(() => lists.push(home.listed));

  await home.wait(3);
  stopWatching();

  const withLateOne = lists.find(list => list.length === 5);
  expect(withLateOne.filter(each => !early.includes(each))).toMatchObject([
    { ip: '192.168.1.250' },
  ]);
});

test('a second tap on Scan starts no second scan', async () => {
  const home = await loadHome(HOUSEHOLD);

  await home.scanWhile(() => home.devices.scanner.start());

  expect(await home.scans()).toHaveLength(1);
});

test('a completed scan marks a device that it missed offline, with an event', async () => {
  const home = await scannedHome(HOUSEHOLD);

  home.hosts.delete(PI_IP);
  await home.scan();

  expect(home.deviceAt(PI_IP).online).toBe(false);
  expect(await home.eventsAt(PI_IP)).toEqual(['new', 'offline']);
});

describe.each([
  ['the user stops it', 'cancelled', home => home.devices.scanner.stop()],
  ['the phone leaves the network', 'failed', home => home.connectTo(MOBILE_DATA)],
  ['the app goes to the background', 'failed', home => home.platform.appState.set('background')],
  ['the phone cannot send', 'failed', home => (home.engine.failure = 'networkDown')],
  [
    'the link is lost without notice',
    'failed',
    home => (home.platform.networkStatus.interfaceInfo = async () => []),
  ],
])('when %s in mid-scan', (_event, status, interfere) => {
  async function interruptedHome() {
    const home = await scannedHome(HOUSEHOLD);
    home.hosts.delete(PI_IP);
    home.hosts.set(NEWCOMER_IP, {});
    await home.scanWhile(() => interfere(home));
    return home;
  }

  test(`the record ends as ${status} and keeps what was found`, async () => {
    const home = await interruptedHome();

    const { snapshot } = await home.openLatestScan();

    expect(snapshot.status).toBe(status);
    expect(snapshot.deviceIds).toContain(home.deviceAt(NEWCOMER_IP).id);
  });

  test('no device is marked offline', async () => {
    const home = await interruptedHome();

    expect(home.deviceAt(PI_IP).online).toBe(true);
  });
});

test('200 scans started and stopped leave no timer, socket or extra device', async () => {
  const home = await loadHome({ [PI_IP]: HOUSEHOLD[PI_IP] });
  await home.connectTo({ ...HOME_WIFI, ipv4: { ...HOME_WIFI.ipv4, prefixLength: 28 } });
  const idleTimers = home.clock.pendingTimers;

  for (let ms = 0; ms < 200; ms++) await home.scanWhile(() => home.devices.scanner.stop(), ms);
  await home.wait(2);

  expect(home.clock.pendingTimers).toBe(idleTimers);
  expect(home.engine.openSockets).toBe(0);
  expect(home.listed).toHaveLength(1);
});
