import { HOUSEHOLD, PI, ROUTER } from '../../../test/devices/hosts';
import { restart, scannedHome } from '../../../test/devices/loadHome';
import { FakeNetworkStatus, HOME_WIFI, MOBILE_DATA } from '../../../test/fakes/FakeNetworkStatus';

const OFFICE = { '192.168.1.1': ROUTER, '192.168.1.20': { open: [22] } };
const CAFE_WIFI = { ...HOME_WIFI, gateway: '192.168.1.254' };

const idsIn = home => home.listed.map(({ id }) => id);

function answerSame(home) {
  const { scanner } = home.devices;
  return scanner.answer(scanner.state.question.lookalikes[0]);
}

test('a network with another gateway has a list of its own', async () => {
  const home = await scannedHome(HOUSEHOLD);
  const listAtHome = home.listed;

  await home.connectTo(CAFE_WIFI);
  expect(home.listed).toEqual([]);
  await home.scanWith(OFFICE);
  await home.connectTo(HOME_WIFI);

  expect(home.listed).toEqual(listAtHome);
});

test('away from Wi-Fi, the network that was scanned last stays on show', async () => {
  const home = await scannedHome(HOUSEHOLD);

  await home.connectTo(MOBILE_DATA);

  expect(home.listed).toHaveLength(4);
});

describe('on the same subnet and gateway', () => {
  test('a scan that finds none of several known devices asks before it merges', async () => {
    const home = await scannedHome(HOUSEHOLD);
    const stored = home.storage.contents('devices');

    await home.scanWith(OFFICE);

    expect(home.devices.scanner.state.question.doubt).toBe('noKnownDevice');
    expect(home.storage.contents('devices')).toEqual(stored);
  });

  test('one known device is enough to merge without a question', async () => {
    const home = await scannedHome(HOUSEHOLD);

    await home.scanWith({ '192.168.1.77': PI });

    expect(home.devices.scanner.state.kind).toBe('ended');
  });

  test('a network with few known devices raises no question', async () => {
    const home = await scannedHome({ '192.168.1.20': PI });

    await home.scanWith({ '192.168.1.1': ROUTER });

    expect(home.devices.scanner.state.kind).toBe('ended');
  });

  test('phones that have changed their private names raise no question', async () => {
    const phonesNamed = word =>
      Object.fromEntries(
        [1, 2, 3].map(n => [`192.168.1.7${n}`, { mdnsName: `Android_${word}${n}.local` }]),
      );
    const home = await scannedHome(phonesNamed('K3J9X2Q'));

    await home.scanWith(phonesNamed('7PL0ZM4'));

    expect(home.devices.scanner.state.kind).toBe('ended');
  });

  test('a stopped scan that met no known device neither asks nor merges', async () => {
    const home = await scannedHome(HOUSEHOLD);
    const before = home.listed;
    home.hosts.clear();
    home.hosts.set('192.168.1.77', {});

    await home.scanWhile(() => home.devices.scanner.stop());

    expect(home.listed).toEqual(before);
  });

  test('the answer "the same" merges the scan into the known list', async () => {
    const home = await scannedHome(HOUSEHOLD);
    const ids = idsIn(home);
    await home.scanWith(OFFICE);

    await answerSame(home);

    expect(idsIn(home)).toEqual(ids);
    expect(home.deviceAt('192.168.1.40').online).toBe(false);
  });

  test('the answer "another" gives the site its own id and list, which outlast a restart', async () => {
    const home = await scannedHome(HOUSEHOLD, { pro: true });
    const homeId = home.devices.list.network.id;
    await home.rename('192.168.1.20', 'Lab Pi');
    await home.scanWith(OFFICE);

    await home.devices.scanner.answer('another');
    const office = await restart(home);

    expect(office.devices.list.network.id).not.toBe(homeId);
    expect(office.listed.map(({ customName }) => customName)).toEqual([undefined, undefined]);
  });

  test('back at the first site, its devices bring its list back without a question', async () => {
    const home = await scannedHome(HOUSEHOLD);
    const ids = idsIn(home);
    await home.scanWith(OFFICE);
    await home.devices.scanner.answer('another');

    await home.scanWith(HOUSEHOLD);

    expect(idsIn(home)).toEqual(ids);
  });
});

describe('a question that is still open when the phone leaves', () => {
  async function homeAfterLeaving() {
    const home = await scannedHome(HOUSEHOLD);
    await home.scanWith(OFFICE);
    await home.connectTo(MOBILE_DATA);
    return home;
  }

  test('is not asked of the next network', async () => {
    const home = await homeAfterLeaving();

    await home.connectTo(HOME_WIFI);

    expect(home.devices.scanner.state.kind).toBe('ended');
    expect(home.listed).toHaveLength(4);
  });

  test('ends its scan as failed, with what it found', async () => {
    const home = await homeAfterLeaving();

    const { snapshot } = await home.openLatestScan();

    expect(snapshot.status).toBe('failed');
    expect(snapshot.devices).toHaveLength(3);
  });
});

describe('the SSID', () => {
  const wifiNamed = ssid => ({ ...HOME_WIFI, ssid });

  async function scanUnderSecondName() {
    const networkStatus = new FakeNetworkStatus([wifiNamed('Attic')]);
    const home = await scannedHome(OFFICE, { networkStatus });
    await home.connectTo(wifiNamed('Attic 5G'));
    await home.scan();
    return home;
  }

  test('raises the question when it differs', async () => {
    const home = await scanUnderSecondName();

    expect(home.devices.scanner.state.question.doubt).toBe('otherSsid');
  });

  test('raises no question if the phone has left before the scan ends', async () => {
    const networkStatus = new FakeNetworkStatus([wifiNamed('Attic')]);
    const home = await scannedHome(OFFICE, { networkStatus });
    await home.connectTo(wifiNamed('Guests'));

    await home.scanWhile(() => home.connectTo(wifiNamed('Attic')));

    expect(home.devices.scanner.state).toMatchObject({
      kind: 'ended',
      end: { problem: expect.stringMatching('left the network during the scan') },
    });
  });

  test('is asked about only once', async () => {
    const home = await scanUnderSecondName();
    await answerSame(home);

    await home.connectTo(wifiNamed('Attic'));
    await home.scan();

    expect(home.devices.scanner.state.kind).toBe('ended');
  });

  test('changes nothing when it is revealed for the first time', async () => {
    const home = await scannedHome(OFFICE);
    const ids = idsIn(home);

    await home.scanWhile(() => home.connectTo(wifiNamed('Attic')));
    await home.scan();

    expect(idsIn(home)).toEqual(ids);
    expect((await home.scans()).map(({ status }) => status)).toEqual(Array(3).fill('completed'));
  });
});
