import { act } from '@testing-library/react-native';
import { HOUSEHOLD } from '../../../test/devices/hosts';
import { FakeNetworkStatus } from '../../../test/fakes/FakeNetworkStatus';
import { launchTool } from '../../../test/tools/launchTool';
import { fill, onScreen, openTab, see, tap, tapBarButton } from '../../../test/user';

const IP = '192.168.1.20';

async function startPing(typed, hosts = HOUSEHOLD, options = {}) {
  const home = await launchTool('Ping', hosts, options);
  await fill('Host', typed);
  await tap('Ping');
  return home;
}

test('Copy gives every reply and the statistics', async () => {
  const home = await startPing('Pi-Lab.local');
  await home.wait(4);

  await tap('Copy');

  expect(home.platform.clipboard.text.split('\n')).toEqual([
    'Ping pi-lab.local (192.168.1.20)',
    ...['1', '2', '3', '4', 'Min', 'Avg', 'Max'].map(label => `${label}: 1.0 ms`),
    'Loss: 0%',
  ]);
});

test('times taken by TCP come with a note', async () => {
  const home = await startPing(IP, { [IP]: { echo: false } });

  await home.wait(10);

  await see(/does not answer ICMP pings, so these are the times to connect to TCP port 80/);
});

test('a mistyped address is explained, and nothing is sent', async () => {
  const home = await startPing('192.168.1.256');

  await see('256 is too large. Each number is 0 to 255.');
  expect(home.engine.sent).toEqual([]);
});

test('a denied permission is named, and not shown as loss', async () => {
  const networkStatus = Object.assign(new FakeNetworkStatus(), { permission: 'denied' });

  await startPing(IP, HOUSEHOLD, { networkStatus });

  await see('Local network access is off.');
  expect(onScreen().queryByText('Loss')).toBeNull();
});

test('word of the denied permission goes once it has been granted', async () => {
  const networkStatus = Object.assign(new FakeNetworkStatus(), { permission: 'denied' });
  const home = await startPing(IP, HOUSEHOLD, { networkStatus });
  await tap('Open Settings');

  networkStatus.permission = 'granted';
  await act(() => home.app.network.checkPermission());

  expect(onScreen().queryByText('Local network access is off.')).toBeNull();
});

test('Stop keeps the replies so far', async () => {
  const home = await startPing(IP);
  await home.wait(1.5);

  await tap('Stop');
  await home.wait(5);

  expect(onScreen().getByLabelText('Ping 2: 1.0 ms')).toBeOnTheScreen();
  expect(onScreen().getByLabelText('Ping 3: not sent')).toBeOnTheScreen();
});

test('leaving the screen stops the ping', async () => {
  const home = await startPing(IP);

  await tapBarButton('Back');
  await home.wait(5);

  expect(home.engine.sent).toHaveLength(1);
});

test('a known device can be chosen as the host', async () => {
  const home = await launchTool('Ping', HOUSEHOLD);
  await openTab('Devices');
  await home.scan();
  await openTab('Tools');

  await tap('Den TV');

  expect(onScreen().getByLabelText('Host')).toHaveDisplayValue('192.168.1.40');
});

test('two tabs ping different hosts at once', async () => {
  const hosts = { ...HOUSEHOLD, '192.168.1.1': { delayMs: 9 } };
  const home = await launchTool('Ping', hosts);
  await openTab('Devices');
  await home.scan();
  await tap(/^Den TV,/);
  await tap('Ping');
  await openTab('Tools');
  await fill('Host', '192.168.1.1');
  await tap('Ping');

  await home.wait(4);

  expect(onScreen().getByLabelText('Ping 4: 9.0 ms')).toBeOnTheScreen();
  await openTab('Devices');
  expect(onScreen().getByLabelText('Ping 4: 1.0 ms')).toBeOnTheScreen();
});
