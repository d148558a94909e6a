import { HOUSEHOLD, PI, ROUTER, TABLET } from '../../../test/devices/hosts';
import { scannedHome } from '../../../test/devices/loadHome';
import { monitor, monitoredHome, waitRounds } from '../../../test/devices/monitoredHome';
import { FakeNetworkStatus, HOME_WIFI } from '../../../test/fakes/FakeNetworkStatus';

const IP = '192.168.1.20';
const GUEST = { ...TABLET, mdnsName: 'guest.local' };

function leaveOnlyRouter(home) {
  home.hosts.clear();
  home.hosts.set(HOME_WIFI.gateway, ROUTER);
}

describe("a stranger at an offline device's address", () => {
  async function homeWithStranger() {
    const home = await monitoredHome();
    home.hosts.delete(IP);
    await waitRounds(home, 2);
    home.hosts.set(IP, GUEST);
    await waitRounds(home, 1);
    return home;
  }

  test('does not bring that device online', async () => {
    const home = await homeWithStranger();

    expect(await home.eventsAt(IP)).toEqual(['new', 'offline']);
  });

  test('has its ports tried only once', async () => {
    const home = await homeWithStranger();
    home.engine.sent.length = 0;

    await waitRounds(home, 2);

    expect(home.engine.sent.filter(({ kind }) => kind !== 'echo')).toEqual([]);
  });

  test('makes way for the device once it has left', async () => {
    const home = await homeWithStranger();
    home.hosts.delete(IP);
    await waitRounds(home, 1);

    home.hosts.set(IP, PI);
    await waitRounds(home, 1);

    expect(home.deviceAt(IP).online).toBe(true);
  });
});

describe('when only the router answers', () => {
  test('rounds count if the phone has stayed on the network', async () => {
    const home = await monitoredHome();

    leaveOnlyRouter(home);
    await waitRounds(home, 2);

    expect(home.deviceAt(IP).online).toBe(false);
  });

  test.each([
    ['count on a Wi-Fi of the known name', 'Attic', false],
    ['do not count on what may be another site', undefined, true],
  ])('rounds %s', async (_outcome, ssid, online) => {
    const networkStatus = new FakeNetworkStatus([{ ...HOME_WIFI, ssid }]);
    const home = await scannedHome(HOUSEHOLD, { networkStatus });
    leaveOnlyRouter(home);

    await waitRounds(await monitor(home), 2);

    expect(home.deviceAt(IP).online).toBe(online);
  });
});

test('a round in which none of several nameless devices answers does not count', async () => {
  const home = await monitoredHome({ [HOME_WIFI.gateway]: ROUTER, [IP]: {}, '192.168.1.21': {} });

  home.hosts.clear();
  await waitRounds(home, 3);

  expect(home.deviceAt(IP).online).toBe(true);
});

test('a device whose address the phone has taken goes offline', async () => {
  const home = await monitoredHome();

  await home.connectTo({ ...HOME_WIFI, ipv4: { ...HOME_WIFI.ipv4, address: IP } });
  await waitRounds(home, 2);

  expect(home.deviceAt(IP).online).toBe(false);
});

test('no round counts once the link has been lost without notice', async () => {
  const home = await monitoredHome({ [IP]: PI });

  home.hosts.clear();
  home.platform.networkStatus.interfaceInfo = async () => [];
  await waitRounds(home, 3);

  expect(home.deviceAt(IP).online).toBe(true);
});

test('misses before and after a scan that found the device are not two in a row', async () => {
  const home = await monitoredHome();
  home.hosts.delete(IP);
  await waitRounds(home, 1);
  home.hosts.set(IP, PI);

  await home.scanWhile(() => home.hosts.delete(IP));
  await waitRounds(home, 0.5);

  expect(home.deviceAt(IP).online).toBe(true);
});

test('no round runs while a scan waits for its network to be named', async () => {
  const home = await monitoredHome();
  await home.scanWith({ [HOME_WIFI.gateway]: ROUTER });

  await waitRounds(home, 3);
  await home.connectTo();

  expect(home.deviceAt(IP).online).toBe(true);
});
