import { HOUSEHOLD, PI } from '../../test/devices/hosts';
import { scannedHome } from '../../test/devices/loadHome';
import { FakeNetworkStatus, HOME_WIFI } from '../../test/fakes/FakeNetworkStatus';

const IP = '192.168.1.20';

async function changesInNextScan(home) {
  await home.scan();
  return (await home.openLatestScan()).changes?.list;
}

test('a scan of an unchanged network lists no changes', async () => {
  const home = await scannedHome(HOUSEHOLD);

  expect(await changesInNextScan(home)).toEqual([]);
});

test('a scan lists new, gone and moved devices', async () => {
  const home = await scannedHome(HOUSEHOLD);

  home.hosts.set('192.168.1.77', {});
  home.hosts.delete('192.168.1.40');
  home.move(IP, '192.168.1.35');

  expect(await changesInNextScan(home)).toMatchObject([
    { kind: 'new', device: { ip: '192.168.1.77' } },
    { kind: 'gone', device: { ip: '192.168.1.40' } },
    { kind: 'moved', device: { ip: '192.168.1.35' }, from: IP },
  ]);
});

test('a scan lists opened and closed ports', async () => {
  const home = await scannedHome(HOUSEHOLD);

  home.hosts.set(IP, { ...PI, open: [80, 443] });

  expect(await changesInNextScan(home)).toMatchObject([
    { kind: 'opened', ports: [80, 443] },
    { kind: 'closed', ports: [22] },
  ]);
});

test('a device that returns is back, not new', async () => {
  const home = await scannedHome(HOUSEHOLD);
  home.hosts.delete(IP);
  await home.scan();

  home.hosts.set(IP, PI);

  expect(await changesInNextScan(home)).toMatchObject([{ kind: 'back' }]);
});

test('a port that only a port scan tries is not reported as opened', async () => {
  const home = await scannedHome(HOUSEHOLD);

  await home.devices.savePortScan(IP, [{ port: 31337, state: 'open' }]);

  expect(await changesInNextScan(home)).toEqual([]);
});

test('a removed device that is found again is not reported as gone', async () => {
  const home = await scannedHome(HOUSEHOLD);

  await home.devices.editor.remove(home.deviceAt(IP).id);

  expect(await changesInNextScan(home)).toMatchObject([{ kind: 'new' }]);
});

test('a stopped scan reports nothing as gone', async () => {
  const home = await scannedHome(HOUSEHOLD);
  home.hosts.delete(IP);

  await home.scanWhile(() => home.devices.scanner.stop());

  expect((await home.openLatestScan()).changes.list).toEqual([]);
});

test('a scan is not compared with one that was stopped', async () => {
  const home = await scannedHome({ [IP]: PI });

  await home.scanWhile(() => home.devices.scanner.stop(), 0);

  expect(await changesInNextScan(home)).toEqual([]);
});

test('a scan is not compared with one of another network', async () => {
  const home = await scannedHome(HOUSEHOLD);

  await home.connectTo({ ...HOME_WIFI, gateway: '192.168.1.254' });

  expect(await changesInNextScan(home)).toBeUndefined();
});

test('a scan is not compared with one that has lost devices to damage', async () => {
  const home = await scannedHome(HOUSEHOLD);

  await home.storage.open('snapshots').setMany({ '1/0': 'not a record' });

  expect(await changesInNextScan(home)).toBeUndefined();
});

test('a device outside the scanned part of a large network is not reported as gone', async () => {
  const wifiAt = address => ({ ...HOME_WIFI, ipv4: { address, prefixLength: 16 } });
  const networkStatus = new FakeNetworkStatus([wifiAt('192.168.1.23')]);
  const home = await scannedHome({ [IP]: {} }, { networkStatus });

  await home.connectTo(wifiAt('192.168.200.23'));

  expect(await changesInNextScan(home)).toMatchObject([
    { kind: 'moved', device: { isPhone: true } },
  ]);
});
