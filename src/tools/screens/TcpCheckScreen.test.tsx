import { launchTool } from '../../../test/tools/launchTool';
import { fill, onScreen, see, tap } from '../../../test/user';

const HOSTS = { '192.168.1.5': { open: [22], closed: [23], otherPorts: 'filtered', delayMs: 4 } };

async function check(port) {
  const home = await launchTool('TCP Check', HOSTS);
  await fill('Host', '192.168.1.5');
  await fill('Port', port);
  await tap('Check');
  await home.wait(3);
  return home;
}

async function typeHost(text) {
  for (let length = 1; length <= text.length; length++) await fill('Host', text.slice(0, length));
}

test.each([
  ['22', 'Open', '4.0 ms', /A service is listening/],
  ['23', 'Closed', '4.0 ms', /it refused the connection/],
  ['24', 'Filtered', 'No answer in 3 s', /A firewall blocks this port/],
])('port %s is %s, with its time and what that means', async (port, state, time, meaning) => {
  await check(port);

  await see(state);
  await see(time);
  await see(meaning);
});

test('a port out of range is explained', async () => {
  await check('65536');

  await see('A port is a number from 1 to 65535.');
});

test('a refused host takes the earlier verdict away', async () => {
  await check('22');

  await fill('Host', '192.168.1.256');
  await tap('Check');

  expect(onScreen().queryByText('Open')).toBeNull();
});

test('Copy gives the verdict', async () => {
  const home = await check('22');

  await tap('Copy');

  expect(home.platform.clipboard.text).toMatch(/^192\.168\.1\.5:22: Open\n.*\nTime: 4\.0 ms/);
});

test.each([
  ['https://nas.local:5001/x', '5001'],
  ['https://nas.local', '443'],
  ['[fe80::1]:22', '22'],
  ['ssh pi@host -p 2222', '2222'],
])('pasting %s fills in the port %s', async (pasted, port) => {
  await launchTool('TCP Check');

  await fill('Host', pasted);

  expect(onScreen().getByLabelText('Port')).toHaveDisplayValue(port);
});

test('typing an IPv6 address leaves the port alone', async () => {
  await launchTool('TCP Check');

  await typeHost('fd00:12::5');

  expect(onScreen().getByLabelText('Port')).toHaveDisplayValue('80');
});

test('a port typed after the host is the one that is checked', async () => {
  const home = await launchTool('TCP Check', HOSTS);
  await typeHost('192.168.1.5:22');

  await tap('Check');
  await home.wait(1);

  await see('Open');
});
