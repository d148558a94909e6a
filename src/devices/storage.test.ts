import { HOUSEHOLD } from '../../test/devices/hosts';
import { loadHome, restart, scannedHome } from '../../test/devices/loadHome';
import { titleOf } from './Device';

const IP = '192.168.1.20';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

test('devices, their names and their events survive a restart', async () => {
  const home = await scannedHome(HOUSEHOLD, { pro: true });
  await home.rename(IP, 'Lab Pi');

  const restarted = await restart(home);

  expect(restarted.listed).toEqual(home.listed);
  expect(await restarted.eventsAt(IP)).toEqual(['new']);
});

test('start-up reads no more after many scans and events than after one', async () => {
  async function recordsReadAtStart(scanCount) {
    const home = await scannedHome(HOUSEHOLD);
    for (let count = 1; count < scanCount; count++) {
      if (!home.hosts.delete(IP)) home.hosts.set(IP, HOUSEHOLD[IP]);
      await home.scan();
    }
    home.storage.recordsRead = 0;
    return (await restart(home)).storage.recordsRead;
  }

  expect(await recordsReadAtStart(6)).toBe(await recordsReadAtStart(1));
});

test('whichever write of a scan is the last, no device or name is lost or doubled', async () => {
  let diedEarly = true;
  for (let writes = 0; diedEarly; writes++) {
    const home = await scannedHome(HOUSEHOLD, { pro: true });
    await home.rename(IP, 'Lab Pi');
    const titles = home.listed.map(titleOf);
    home.move(IP, '192.168.1.35');
    home.storage.writesLeft = writes;
    await home.scan();
    diedEarly = home.app.records.problems.messages.length > 0;

    const restarted = await restart(home);
    const { snapshot } = await restarted.openLatestScan();

    expect(restarted.listed.map(titleOf)).toEqual(titles);
    expect(snapshot.status).not.toBe('running');
    expect(snapshot.devices).toHaveLength(snapshot.deviceIds.length);
  }
});

test('on a full disk the scan is still shown, and the user is told', async () => {
  const home = await loadHome(HOUSEHOLD);
  home.storage.writesLeft = 0;

  await home.scan();

  expect(home.listed).toHaveLength(4);
  expect(home.app.records.problems.messages.join()).toMatch('your devices could not be saved');
});

test('one damaged device leaves the others in the list', async () => {
  const home = await scannedHome(HOUSEHOLD);
  await home.storage.open('devices').setMany({ [home.deviceAt(IP).id]: '{"version":1,"da' });

  const restarted = await restart(home);

  expect(restarted.listed).toHaveLength(3);
});

test('a damaged network keeps its devices, as its id follows from its subnet and gateway', async () => {
  const home = await scannedHome(HOUSEHOLD);
  await home.storage.open('networks').setMany({ [home.devices.list.network.id]: '{"ver' });

  const restarted = await restart(home);

  expect(restarted.listed).toHaveLength(4);
});

test('a device that says as much as it can stays far below 2 MB', async () => {
  const txt = Object.fromEntries(times(200, index => [index + '鍵'.repeat(99), '値'.repeat(255)]));
  const services = times(100, index => ({ type: '_http._tcp', name: `Page ${index}`, txt }));
  const banner = '語'.repeat(512);
  const home = await scannedHome({ [IP]: { services } });

  await home.devices.savePortScan(
    IP,
    times(10_000, index => ({ port: index + 1, state: 'open', banner })),
  );

  const stored = home.storage.contents('devices')[home.deviceAt(IP).id];
  expect(Buffer.byteLength(stored)).toBeLessThan(1_000_000);
});

test('clearing all data in mid-scan leaves no device, network, event or scan', async () => {
  const home = await scannedHome(HOUSEHOLD);

  await home.scanWhile(() => home.app.clearAllData());

  expect(home.devices.list.all).toEqual([]);
  expect(await home.scans()).toEqual([]);
  expect(JSON.stringify(home.storage.everything())).not.toMatch(/192\.168|deviceId|lastScans/);
});
