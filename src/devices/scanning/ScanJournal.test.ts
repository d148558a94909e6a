import { HOUSEHOLD, ROUTER } from '../../../test/devices/hosts';
import { loadHome, restart, scannedHome } from '../../../test/devices/loadHome';

const IP = '192.168.1.20';

async function dieInMidScan(home) {
  void home.devices.scanner.start();
  await home.wait(1.5);
  return restart(home);
}

describe('after the app has died in mid-scan', () => {
  test('what the scan had found is in the list', async () => {
    const home = await dieInMidScan(await loadHome(HOUSEHOLD));

    expect(home.listed.map(({ ip }) => ip)).toEqual(Object.keys(HOUSEHOLD));
  });

  test('no device is marked offline', async () => {
    const home = await scannedHome(HOUSEHOLD);
    home.hosts.delete(IP);

    const restarted = await dieInMidScan(home);

    expect(restarted.deviceAt(IP).online).toBe(true);
  });

  test('the devices of what may be another site stay out of the list', async () => {
    const home = await scannedHome(HOUSEHOLD);
    const before = home.listed;
    home.hosts.clear();
    home.hosts.set('192.168.1.77', ROUTER);

    const restarted = await dieInMidScan(home);

    expect(restarted.listed).toEqual(before);
  });

  test('one damaged sighting costs only that device', async () => {
    const home = await loadHome(HOUSEHOLD);
    void home.devices.scanner.start();
    await home.wait(1.5);
    await home.storage.open('sightings').setMany({ [IP]: 'not a record' });

    expect((await restart(home)).listed).toHaveLength(3);
  });
});

test('a journal that outlived its scan brings back no removed device', async () => {
  const home = await loadHome(HOUSEHOLD);
  let midScan;
  await home.scanWhile(() => (midScan = home.storage.everything()));
  await home.devices.editor.remove(home.deviceAt(IP).id);

  for (const name of ['runningScan', 'sightings'])
    await home.storage.open(name).setMany(midScan[name]);

  expect((await restart(home)).listed).toHaveLength(3);
});
