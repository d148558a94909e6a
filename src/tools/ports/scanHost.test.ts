import { reaction } from 'mobx';
import { loadHome, scannedHome } from '../../../test/devices/loadHome';
import { portsProbed, runTool } from '../../../test/tools/runTool';
import { portRange } from '../../net/ports/portRange';
import { scanNote } from './portScanText';

const IP = '192.168.1.20';
const SERVER = { open: [21, 5900], banners: { 21: '220 FTP ready\r\n' } };

function scan(home, request = {}) {
  return runTool(home, home.app.tools.newPortScan(), { host: IP, range: 'top20', ...request });
}

async function startScan(home, range, seconds) {
  const tool = home.app.tools.newPortScan();
  void tool.start({ host: IP, range });
  await home.wait(seconds);
  return tool;
}

test.each([{ range: 'top1000' }, { range: 'custom', ports: [22] }])(
  'a free user is refused %j before anything is sent',
  async request => {
    const home = await loadHome({ [IP]: SERVER });

    const tool = await scan(home, request);

    expect(tool.state).toEqual({ status: 'failed', cause: 'needsPro' });
    expect(home.engine.sent).toEqual([]);
  },
);

test('Pro scans 1,000 common ports', async () => {
  const home = await loadHome({ [IP]: SERVER }, { pro: true });

  await scan(home, { range: 'top1000' });

  expect(portsProbed(home).size).toBe(1000);
});

test('open ports show while the silent ones are still being tried', async () => {
  const home = await loadHome({ [IP]: { ...SERVER, otherPorts: 'filtered' } });

  const { report } = await startScan(home, 'top20', 0.1);

  expect(report.open.map(({ port }) => port)).toEqual([21, 5900]);
  expect(report.progress).toBeLessThan(1);
});

test('open ports and their banners are saved to the device', async () => {
  const home = await scannedHome({ [IP]: SERVER });

  await scan(home);

  expect(home.deviceAt(IP).ports).toMatchObject([
    { port: 21, banner: '220 FTP ready' },
    { port: 5900 },
  ]);
});

test('open ports are saved although the user leaves while banners are read', async () => {
  const home = await scannedHome({ [IP]: SERVER });
  const tool = await startScan(home, 'top20', 1);

  tool.stop();

  expect(tool.state.status).toBe('stopped');
  expect(home.deviceAt(IP).ports).toMatchObject([{ port: 21 }, { port: 5900 }]);
});

test('a host that answers on no port is said to be off or firewalled', async () => {
  const { report } = await scan(await loadHome({}));

  expect(scanNote(report)).toMatch(/^No port answered/);
});

describe('on a host that accepts each of 2,000 ports', () => {
  const request = { host: IP, range: 'custom', ports: portRange(20_001, 22_000) };
  const load = () => loadHome({ [IP]: { otherPorts: 'open' } }, { pro: true });

  test('only 100 banners are read', async () => {
    const home = await load();

    await scan(home, request);

    expect(home.engine.sent.filter(({ kind }) => kind === 'banner')).toHaveLength(100);
  });

  test('the report changes about a hundred times, not once a port', async () => {
    const home = await load();
    const tool = home.app.tools.newPortScan();
    const redraw = jest.fn();
    reaction(() => tool.report, redraw);

    await runTool(home, tool, request);

    expect(tool.report.open).toHaveLength(2000);
    expect(redraw.mock.calls.length).toBeLessThan(110);
  });
});
