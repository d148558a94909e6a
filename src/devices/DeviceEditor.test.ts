import { PI } from '../../test/devices/hosts';
import { loadHome, scannedHome } from '../../test/devices/loadHome';
import { HOME_WIFI, MOBILE_DATA } from '../../test/fakes/FakeNetworkStatus';
import { openPortsOf, titleOf } from './Device';

const IP = '192.168.1.20';

const proHome = () => scannedHome({ [IP]: PI }, { pro: true });

describe('renaming', () => {
  test('tidies a pasted name', async () => {
    const home = await proHome();

    await home.rename(IP, '  Lab\nPi ');

    expect(titleOf(home.deviceAt(IP))).toBe('Lab Pi');
  });

  test('to nothing gives the device its own name back', async () => {
    const home = await proHome();
    await home.rename(IP, 'Lab Pi');

    await home.rename(IP, ' ');

    expect(titleOf(home.deviceAt(IP))).toBe('pi-lab');
  });

  test('refuses more than 60 characters', async () => {
    const home = await proHome();

    expect(await home.rename(IP, 'x'.repeat(61))).toBe('tooLong');
  });

  test('is refused after Pro has lapsed, and the name stays', async () => {
    const home = await proHome();
    await home.rename(IP, 'Lab Pi');
    home.platform.purchases.lapse();

    expect(await home.rename(IP, 'Other')).toBe('needsPro');
    expect(titleOf(home.deviceAt(IP))).toBe('Lab Pi');
  });

  test('during a scan outlasts that scan', async () => {
    const home = await proHome();

    await home.scanWhile(() => home.rename(IP, 'Lab Pi'));

    expect(titleOf(home.deviceAt(IP))).toBe('Lab Pi');
  });
});

describe('a removed device', () => {
  test('leaves nothing in storage outside the history', async () => {
    const home = await proHome();
    const { id } = home.deviceAt(IP);

    await home.devices.editor.remove(id);

    const { scans, snapshots, ...rest } = home.storage.everything();
    expect(JSON.stringify(rest)).not.toContain(id);
  });

  test('comes back as new in the next scan', async () => {
    const home = await proHome();
    const removed = home.deviceAt(IP);
    await home.devices.editor.remove(removed.id);

    await home.scan();

    expect(home.deviceAt(IP).firstSeen > removed.firstSeen).toBe(true);
    expect(await home.eventsAt(IP)).toEqual(['new']);
  });

  test('is not brought back with its name by a scan that was running', async () => {
    const home = await proHome();
    await home.rename(IP, 'Lab Pi');

    await home.scanWhile(() => home.devices.editor.remove(home.deviceAt(IP).id));

    expect(home.deviceAt(IP).customName).toBeUndefined();
  });
});

describe('a port scan', () => {
  const GRAFANA = { port: 3000, state: 'open', banner: 'Grafana' };

  test('adds what it found open and removes what it found closed', async () => {
    const home = await proHome();

    await home.devices.savePortScan(IP, [GRAFANA, { port: 22, state: 'closed' }]);

    expect(home.deviceAt(IP).ports).toMatchObject([GRAFANA]);
  });

  test('is not erased by a later quick scan', async () => {
    const home = await proHome();
    await home.devices.savePortScan(IP, [GRAFANA]);

    await home.scan();

    expect(openPortsOf(home.deviceAt(IP))).toEqual([22, 3000]);
  });

  test('keeps 512 characters of a banner', async () => {
    const home = await proHome();

    await home.devices.savePortScan(IP, [{ ...GRAFANA, banner: 'x'.repeat(10_000) }]);

    expect(home.deviceAt(IP).ports[1].banner).toHaveLength(512);
  });

  test('that read no banner keeps the known one', async () => {
    const home = await proHome();

    await home.devices.savePortScan(IP, [{ port: 22, state: 'open' }]);

    expect(home.deviceAt(IP).ports[0].banner).toMatch('OpenSSH');
  });

  test('of a device that is switched off erases nothing', async () => {
    const home = await proHome();

    await home.devices.savePortScan(IP, [{ port: 22, state: 'filtered' }]);

    expect(openPortsOf(home.deviceAt(IP))).toEqual([22]);
  });

  test("of a stranger at an offline device's address changes nothing", async () => {
    const home = await proHome();
    await home.scanWith({});
    const offline = home.deviceAt(IP);

    await home.devices.savePortScan(IP, [GRAFANA, { port: 22, state: 'closed' }]);

    expect(home.deviceAt(IP)).toEqual(offline);
  });

  test('made during a scan of another network is not saved to this one', async () => {
    const home = await proHome();
    await home.connectTo({ ...HOME_WIFI, gateway: '192.168.1.254' });

    await home.scanWhile(() => {
      void home.devices.savePortScan(IP, [GRAFANA]);
      return home.connectTo(HOME_WIFI);
    });

    expect(openPortsOf(home.deviceAt(IP))).toEqual([22]);
  });

  test('made away from the network is not saved', async () => {
    const home = await proHome();
    await home.connectTo(MOBILE_DATA);

    await home.devices.savePortScan(IP, [GRAFANA]);

    expect(openPortsOf(home.deviceAt(IP))).toEqual([22]);
  });

  test('of a device that a running scan has just found is saved after that scan', async () => {
    const home = await loadHome({ [IP]: PI });

    await home.scanWhile(() => void home.devices.savePortScan(IP, [GRAFANA]));

    expect(openPortsOf(home.deviceAt(IP))).toEqual([22, 3000]);
  });
});
