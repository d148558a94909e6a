import { parse } from 'csv-parse/sync';
import { HOUSEHOLD, PI, STREAMER } from '../../../test/devices/hosts';
import { deviceRows, launchHome } from '../../../test/devices/launchHome';
import { FakeNetworkStatus, HOME_WIFI } from '../../../test/fakes/FakeNetworkStatus';
import { fill, onScreen, see, tap } from '../../../test/user';

function launchOn(link, hosts = {}) {
  return launchHome(hosts, { networkStatus: new FakeNetworkStatus([{ ...HOME_WIFI, ...link }]) });
}

test('a row gives the name, address, type, model, port count and presence', async () => {
  const home = await launchHome({ '192.168.1.40': STREAMER });

  await home.scan();

  expect(deviceRows()).toContain(
    'Den TV, 192.168.1.40, Media · Chromecast, 1 port open, Online, New',
  );
});

test('a finding redraws neither the row above it nor the one below', async () => {
  const home = await launchHome({
    '192.168.1.200': { echo: false },
    '192.168.1.250': PI,
    '192.168.1.251': {},
  });
  await tap('Scan');
  await home.wait(2);
  const drawings = () => ['This phone', 'pi-lab'].map(name => onScreen().getByText(name).props);
  const before = drawings();
  expect(deviceRows()).toHaveLength(3);

  await home.wait(0.8);

  expect(deviceRows()).toHaveLength(4);
  drawings().forEach((props, index) => expect(props).toBe(before[index]));
});

test('Stop ends the scan and keeps the rows', async () => {
  const home = await launchHome(HOUSEHOLD);
  await tap('Scan');
  await home.wait(1);

  await tap('Stop');

  expect(onScreen().queryByRole('progressbar')).toBeNull();
  expect(deviceRows()).toHaveLength(5);
});

test('a search that matches nothing offers the whole list back', async () => {
  const home = await launchHome(HOUSEHOLD);
  await home.scan();

  await fill('Search by IP or name', 'toaster');
  expect(deviceRows()).toEqual([]);
  await tap('Show all devices');

  expect(deviceRows()).toHaveLength(5);
});

test("the Wi-Fi's name is asked for only when the user taps to see it", async () => {
  const home = await launchHome({});
  const { networkStatus } = home.platform;
  networkStatus.requestSsidPermission = async () => {
    networkStatus.changeTo([{ ...HOME_WIFI, ssid: 'Attic' }]);
    return 'granted';
  };
  await home.scan();
  expect(onScreen().queryByText('Attic')).toBeNull();

  await tap('Show name');

  await see('Attic');
});

test('a wired network is shown as Ethernet', async () => {
  await launchOn({ name: 'eth0', kind: 'ethernet' });

  await see('Ethernet');

  expect(onScreen().queryByLabelText('Show name')).toBeNull();
});

test('on a large network, the screen says which part is scanned', async () => {
  await launchOn({ ipv4: { address: '10.0.21.50', prefixLength: 20 } });

  await see(/Lanterm scans 10\.0\.20\.0\/22/);
});

test('the screen says when a firewall answers for every address', async () => {
  const home = await launchHome(HOUSEHOLD);
  home.engine.middlebox = { closed: [80, 443], otherPorts: 'filtered', echo: false };

  await home.scan();

  await see('Something here answers for every address.');
});

test('a failed scan gives its cause', async () => {
  const home = await launchHome(HOUSEHOLD);
  home.engine.failure = 'networkDown';

  await home.scan();

  await see(/The network connection was lost/);
});

test('a permission that was taken away in the meantime leads to the settings button', async () => {
  const home = await launchHome(HOUSEHOLD);
  home.platform.networkStatus.permission = 'denied';
  home.engine.failure = 'notPermitted';

  await home.scan();

  await see('Open Settings');
});

test('the user settles whether a lookalike is the same network', async () => {
  const home = await launchHome(HOUSEHOLD);
  await home.scan();
  await home.scanWith({});
  await see('Is this the same network?');
  expect(deviceRows()).toHaveLength(1);

  await tap(/^Same as Wi-Fi/);

  expect(deviceRows()).toHaveLength(5);
});

test('an unruly name from the network is one plain line in its row and in the CSV', async () => {
  const fn = `\u202e=cmd()\u0000\r\n${'x'.repeat(10_000)}`;
  const services = [{ type: '_googlecast._tcp', txt: { fn } }];
  const home = await launchHome({ '192.168.1.2': { services } }, { pro: true });
  const shown = `=cmd() ${'x'.repeat(112)}…`;

  await home.scan();
  await tap('Export CSV');

  await see(shown);
  expect(parse(home.platform.sharing.files[0].text)[1][1]).toBe(`'${shown}`);
});

test('an export that cannot be shared says so', async () => {
  const sharing = { shareFile: () => Promise.reject(new Error('The disk is full.')) };
  const home = await launchHome({}, { pro: true, sharing });
  await home.scan();

  await tap('Export CSV');

  await see('The file could not be shared.');
});
