import { act } from '@testing-library/react-native';
import { launchTool, portRows } from '../../../test/tools/launchTool';
import { fill, see, tap } from '../../../test/user';

const HOSTS = {
  '192.168.1.5': {
    open: [80],
    closed: [22],
    otherPorts: 'filtered',
    banners: { 80: 'HTTP/1.1 200 OK\r\nServer: nginx\r\n\r\n' },
  },
};

async function chooseCustom(ports) {
  const home = await launchTool('Port Scan', HOSTS, { pro: true });
  await fill('Host', '192.168.1.5');
  await tap('Custom');
  await fill('Ports', ports);
  return home;
}

async function scanCustom(ports) {
  const home = await chooseCustom(ports);
  await tap('Scan ports');
  await home.wait(5);
  return home;
}

test('open ports come first, with service names and banners', async () => {
  await scanCustom('22-23, 80');

  expect(portRows()).toEqual([
    'Port 80 · HTTP, Open, nginx',
    'Port 22 · SSH, Closed',
    'Port 23 · Telnet, Filtered',
  ]);
});

test('Copy gives the counts and the open ports', async () => {
  const home = await scanCustom('22-23, 80');

  await tap('Copy');

  expect(home.platform.clipboard.text.split('\n')).toEqual([
    'Port scan of 192.168.1.5',
    '3 ports probed: 1 open, 1 closed, 1 filtered',
    '80/tcp\topen\tHTTP\tnginx',
  ]);
});

test('tapping an open port grabs its whole banner', async () => {
  const home = await scanCustom('80');

  await tap(/^Port 80/);
  await home.wait(2);

  await see(/^HTTP\/1\.1 200 OK/);
});

test('more than 10,000 ports are refused at once', async () => {
  const home = await scanCustom('1-10001');

  await see('One scan takes at most 10,000 ports. Choose fewer.');
  expect(home.engine.sent).toEqual([]);
});

test('a custom scan after Pro has lapsed leads to the paywall', async () => {
  const home = await chooseCustom('80');
  await act(async () => home.platform.purchases.lapse());

  await tap('Scan ports');
  await tap('See Pro plans');

  await see('Lifetime');
  expect(home.engine.sent).toEqual([]);
});
