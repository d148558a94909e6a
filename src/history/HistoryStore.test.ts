import { parse } from 'csv-parse/sync';
import { HOUSEHOLD, PI } from '../../test/devices/hosts';
import { loadHome, restart, scannedHome } from '../../test/devices/loadHome';
import { FakeNetworkStatus, HOME_WIFI } from '../../test/fakes/FakeNetworkStatus';
import { numberToIpv4 } from '../net/ipv4';
import { encodeRecord } from '../storage/recordFormat';

const IP = '192.168.1.20';
const AT = '2027-01-07T12:00:00.000Z';

const idsOf = scans => scans.map(({ id }) => id);

function recordScan(home, devices = []) {
  const scan = { networkId: 'home', networkName: 'Wi-Fi', range: '192.168.0.0/22', startedAt: AT };
  return home.history.newRecorder()({ ...scan, status: 'completed', devices });
}

/** An app that has just started, with this many scans in storage. */
async function homeWithScans(count, options) {
  const home = await loadHome({});
  for (let made = 0; made < count; made++) await recordScan(home);
  return restart(home, options);
}

test('a free user is given the latest five scans', async () => {
  const home = await homeWithScans(12);

  expect(idsOf(await home.scans())).toEqual(['12', '11', '10', '9', '8']);
});

test.each(['free', 'pro'])("a %s user's scan is recorded with that port range", async portRange => {
  const home = await loadHome({}, { pro: portRange === 'pro' });

  await recordScan(home);

  expect(await home.scans()).toMatchObject([{ portRange }]);
});

test('a free user cannot open a hidden scan', async () => {
  const home = await homeWithScans(6);

  expect(await home.history.open('1')).toEqual({ kind: 'needsPro' });
});

test('older scans are hidden again when Pro lapses', async () => {
  const home = await homeWithScans(7, { pro: true });
  await home.history.readFirstPage();

  home.platform.purchases.lapse();

  expect(home.history.scans).toHaveLength(5);
});

test('opening the history reads no more after many scans than after a page of them', async () => {
  async function recordsReadToOpen(scanCount) {
    const { history, storage } = await homeWithScans(scanCount, { pro: true });
    storage.recordsRead = 0;
    await history.readFirstPage();
    return storage.recordsRead;
  }

  expect(await recordsReadToOpen(60)).toBe(await recordsReadToOpen(20));
});

test('opening the history does not list the keys of every scan', async () => {
  const { storage } = await homeWithScans(3);
  const getAllKeys = jest.fn();
  const open = name => ({ ...storage.open(name), ...(name === 'scans' && { getAllKeys }) });
  const home = await loadHome({}, { storage: { open } });

  expect(idsOf(await home.scans())).toEqual(['3', '2', '1']);
  expect(getAllKeys).not.toHaveBeenCalled();
});

test.each([
  ['damaged', 'not a record'],
  ['behind', encodeRecord('1')],
])('no scan is written over when the number of the latest is %s', async (_flaw, latest) => {
  const home = await homeWithScans(3);
  await home.storage.open('lastScans').setMany({ latest });

  await recordScan(home);

  expect(idsOf(await home.scans())).toEqual(['4', '3', '2', '1']);
});

test('pages join up without a gap when a scan is added between them', async () => {
  const home = await homeWithScans(30, { pro: true });
  await home.history.readFirstPage();

  await recordScan(home);
  await home.history.readNextPage();

  expect(idsOf(home.history.scans)).toEqual(Array.from({ length: 31 }, (_, at) => `${31 - at}`));
});

test('the latest scan comes first even after the clock was set back', async () => {
  const home = await scannedHome({});

  home.clock.jumpBy(-86_400_000);
  await home.scan();

  const [latest] = await (await restart(home)).scans();
  expect(latest.startedAt).toMatch('2027-01-06');
});

test('a damaged record costs only that scan', async () => {
  const home = await homeWithScans(6);

  await home.storage.open('scans').setMany({ 4: 'not a record' });

  expect(idsOf(await home.scans())).toEqual(['6', '5', '3', '2', '1']);
});

test('a history that could not be read is not written over', async () => {
  const home = await restart(await scannedHome(HOUSEHOLD));
  const stored = home.storage.contents('snapshots');

  home.storage.readable = false;
  await home.scan();

  expect(home.storage.contents('snapshots')).toEqual(stored);
});

test('a scan in which the app died is failed, and keeps what it had found', async () => {
  const home = await loadHome(HOUSEHOLD);
  void home.devices.scanner.start();
  await home.wait(1.5);

  const restarted = await restart(home);

  expect(await restarted.scans()).toMatchObject([{ status: 'failed' }]);
  expect((await restarted.openLatestScan()).snapshot.devices).toHaveLength(5);
});

test('a snapshot is not rewritten by a later scan, a new name or a removal', async () => {
  const home = await scannedHome(HOUSEHOLD, { pro: true });
  const { snapshot } = await home.openLatestScan();

  home.hosts.set(IP, { ...PI, mdnsName: 'garage.local' });
  await home.scan();
  await home.rename(IP, 'Lab Pi');
  await home.devices.editor.remove(home.deviceAt('192.168.1.40').id);

  expect((await home.history.open(snapshot.id)).snapshot).toEqual(snapshot);
});

test('addresses are in numeric order in the list, the snapshot and the CSV', async () => {
  const inOrder = ['1.2', '1.10', '1.23', '1.94', '1.115', '2.1'].map(end => `192.168.${end}`);
  const slowestFirst = inOrder.map((ip, index) => [ip, { delayMs: 300 - 50 * index }]);
  const wifi = { ...HOME_WIFI, ipv4: { address: '192.168.1.23', prefixLength: 22 } };
  const options = { pro: true, networkStatus: new FakeNetworkStatus([wifi]) };
  const home = await scannedHome(Object.fromEntries(slowestFirst), options);

  const { snapshot } = await home.openLatestScan();
  await home.history.exportCsv(snapshot);

  const rows = parse(home.platform.sharing.files[0].text, { columns: true });
  for (const list of [home.devices.list.all, snapshot.devices, rows]) {
    expect(list.map(({ ip }) => ip)).toEqual(inOrder);
  }
});

test('the largest snapshot is stored in values far below 2 MB, and reads back whole', async () => {
  const home = await loadHome({});
  const openPorts = Array.from({ length: 1000 }, (_, index) => 60_000 + index);
  const alike = { likelyType: 'unknown', isPhone: false, firstSeen: AT, lastSeen: AT, openPorts };
  const devices = Array.from({ length: 1024 }, (_, index) => {
    return { ...alike, id: `${index}`, ip: numberToIpv4(index), name: '名'.repeat(253) };
  });

  await recordScan(home, devices);

  const sizes = Object.values(home.storage.contents('snapshots')).map(v => Buffer.byteLength(v));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect((await home.openLatestScan()).snapshot.devices).toHaveLength(1024);
});
