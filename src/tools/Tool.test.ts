import { PI } from '../../test/devices/hosts';
import { loadHome } from '../../test/devices/loadHome';
import { HOME_WIFI, MOBILE_DATA } from '../../test/fakes/FakeNetworkStatus';
import { runTool } from '../../test/tools/runTool';

const IP = '192.168.1.20';
const EMPTY_ADDRESS = '192.168.1.99';
const PUBLIC_IP = '203.0.113.7';
const VPN = { ...MOBILE_DATA, name: 'tun0', kind: 'vpn' };

describe.each([
  ['newPing', {}],
  ['newTcpCheck', { port: 22 }],
  ['newPortScan', { range: 'top20' }],
  ['newBannerGrab', { port: 22 }],
])('the tool from %s', (factory, request) => {
  const runOn = (home, host) => runTool(home, home.app.tools[factory](), { host, ...request });

  async function startOnEmptyAddress(home) {
    const tool = home.app.tools[factory]();
    void tool.start({ host: EMPTY_ADDRESS, ...request });
    await home.wait(0.2);
    return tool;
  }

  test('sends to the address of a .local name', async () => {
    const home = await loadHome({ [IP]: PI });

    await runOn(home, 'pi-lab.local');

    expect(new Set(home.engine.sent.map(({ ip }) => ip))).toEqual(new Set([IP]));
  });

  test("reaches a link-local address through the Wi-Fi's interface", async () => {
    const home = await loadHome({});

    await runOn(home, 'fe80::1');

    expect(home.engine.sent[0].ip).toBe('fe80::1%wlan0');
  });

  test('says that a name is unknown', async () => {
    const tool = await runOn(await loadHome({}), 'nobody.test');

    expect(tool.state).toEqual({ status: 'failed', cause: 'unknownHost' });
  });

  test.each([
    ['networkDown', 'networkDown'],
    ['notPermitted', 'notPermitted'],
    ['noDescriptors', 'outOfSockets'],
  ])("names the phone's own failure, %s", async (failure, cause) => {
    const home = await loadHome({ [IP]: PI });
    home.engine.failure = failure;

    const tool = await runOn(home, IP);

    expect(tool.state).toEqual({ status: 'failed', cause });
  });

  test('sends nothing to a local host without the permission', async () => {
    const home = await withoutPermission(await loadHome({ [IP]: PI }));

    const tool = await runOn(home, IP);

    expect(tool.state).toEqual({ status: 'failed', cause: 'permissionDenied' });
    expect(home.engine.sent).toEqual([]);
  });

  test('reaches the internet without the permission', async () => {
    const home = await withoutPermission(await loadHome({ [PUBLIC_IP]: PI }));

    expect((await runOn(home, PUBLIC_IP)).state).toEqual({ status: 'completed' });
  });

  test('does not look for a local host on mobile data', async () => {
    const home = await loadHome({});
    await home.connectTo(MOBILE_DATA);

    expect((await runOn(home, IP)).state).toEqual({ status: 'failed', cause: 'noWifi' });
  });

  test('reaches a private address through a VPN', async () => {
    const home = await loadHome({ [IP]: PI });
    await home.connectTo(MOBILE_DATA, VPN);

    expect((await runOn(home, IP)).state).toEqual({ status: 'completed' });
  });

  test('fails when the phone leaves the network', async () => {
    const home = await loadHome({});
    const tool = await startOnEmptyAddress(home);

    await home.connectTo(MOBILE_DATA);

    expect(tool.state).toEqual({ status: 'failed', cause: 'networkChanged' });
  });

  test("goes on when the Wi-Fi's name becomes known", async () => {
    const home = await loadHome({});
    const tool = await startOnEmptyAddress(home);

    await home.connectTo({ ...HOME_WIFI, ssid: 'Home' });

    expect(tool.state).toEqual({ status: 'running' });
  });

  test('sends and reports nothing more after Stop', async () => {
    const home = await loadHome({});
    const tool = await startOnEmptyAddress(home);
    const [sentBefore, reportBefore] = [home.engine.sent.length, tool.report];

    tool.stop();
    await home.wait(60);

    expect(tool).toMatchObject({ state: { status: 'stopped' }, report: reportBefore });
    expect(home.engine.sent).toHaveLength(sentBefore);
  });

  test('stops when the app goes to the background', async () => {
    const home = await loadHome({});
    const tool = await startOnEmptyAddress(home);

    home.platform.appState.set('background');

    expect(tool.state).toEqual({ status: 'stopped' });
  });

  test('stops when all data is cleared', async () => {
    const home = await loadHome({});
    const tool = await startOnEmptyAddress(home);

    await home.app.clearAllData();

    expect(tool.state).toEqual({ status: 'stopped' });
  });

  test('reports on the newer of two requests', async () => {
    const home = await loadHome({ [IP]: PI });
    const tool = await startOnEmptyAddress(home);

    void tool.start({ host: IP, ...request });
    await home.wait(60);

    expect(tool).toMatchObject({ state: { status: 'completed' }, report: { host: IP } });
  });
});

async function withoutPermission(home) {
  home.platform.networkStatus.permission = 'denied';
  await home.app.network.checkPermission();
  return home;
}
