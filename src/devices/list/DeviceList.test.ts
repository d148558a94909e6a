import { autorun } from 'mobx';
import { HOUSEHOLD, PI, STREAMER } from '../../../test/devices/hosts';
import { scannedHome } from '../../../test/devices/loadHome';
import { MOBILE_DATA } from '../../../test/fakes/FakeNetworkStatus';

const HOUR_MS = 3_600_000;

const shownIn = home => home.devices.list.shown.map(({ ip }) => ip);

test('the SSH chip takes any device with port 22, the router too', async () => {
  const home = await scannedHome({ ...HOUSEHOLD, '192.168.1.1': { open: [22] } });

  home.devices.list.setFilter('ssh');

  expect(shownIn(home)).toEqual(['192.168.1.1', '192.168.1.20']);
});

test('the media chip takes any device that a media or smart-home rule matched', async () => {
  const home = await scannedHome({ ...HOUSEHOLD, '192.168.1.30': { open: [22, 1883] } });

  home.devices.list.setFilter('mediaAndSmartHome');

  expect(shownIn(home)).toEqual(['192.168.1.30', '192.168.1.40']);
});

test('the Online chip leaves out what is offline', async () => {
  const home = await scannedHome({ '192.168.1.20': PI });
  home.hosts.clear();
  await home.scan();

  home.devices.list.setFilter('online');

  expect(shownIn(home)).toEqual(['192.168.1.23']);
});

test('a device leaves the New chip after 24 hours, while the list is on show', async () => {
  const home = await scannedHome({ '192.168.1.20': PI });
  home.devices.list.setFilter('new');
  const stopShowing = autorun(() => shownIn(home));

  home.clock.jumpBy(23.9 * HOUR_MS);
  await home.wait(60);
  expect(shownIn(home)).toContain('192.168.1.20');
  await home.wait(6 * 60);

  expect(shownIn(home)).toEqual([]);
  stopShowing();
});

test.each(['1.40', ' DEN ', 'streamer', 'chromecast', 'tv den', "zoe's"])(
  'a search for "%s" finds the device',
  async query => {
    const home = await scannedHome(HOUSEHOLD, { pro: true });
    await home.rename('192.168.1.40', 'Zoë’s');

    home.devices.list.setQuery(query);

    expect(shownIn(home)).toEqual(['192.168.1.40']);
  },
);

test('a NAS with port 22 is an SSH host, and every rule that matched is kept', async () => {
  const nas = { open: [22, 445], services: [{ type: '_smb._tcp' }] };
  const home = await scannedHome({ '192.168.1.5': nas });

  const { likelyType, matches } = home.deviceAt('192.168.1.5');

  expect(likelyType).toBe('ssh_host');
  expect(matches).toContainEqual(expect.objectContaining({ type: 'nas' }));
});

test('a printer is known by port 631, which is not among the quick ports', async () => {
  const home = await scannedHome({ '192.168.1.9': { open: [631] } });

  expect(home.deviceAt('192.168.1.9').likelyType).toBe('printer');
});

test('tools are offered the online devices', async () => {
  const home = await scannedHome({ '192.168.1.20': PI, '192.168.1.40': STREAMER });
  home.hosts.delete('192.168.1.20');
  await home.scan();

  expect(home.devices.suggestions).toEqual([{ ip: '192.168.1.40', name: 'Den TV' }]);
});

test('tools are offered nothing away from the network', async () => {
  const home = await scannedHome(HOUSEHOLD);

  await home.connectTo(MOBILE_DATA);

  expect(home.devices.suggestions).toEqual([]);
});

test('a free user is refused the export', async () => {
  const home = await scannedHome(HOUSEHOLD);

  expect(await home.devices.list.exportCsv()).toBe('needsPro');
  expect(home.platform.sharing.files).toEqual([]);
});
