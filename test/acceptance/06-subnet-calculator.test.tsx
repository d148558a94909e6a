import { launchTool } from '../tools/launchTool';
import { fill, onScreen } from '../user';

test('192.168.1.77/26 is the 62 hosts from .65 to .126, between .64 and .127', async () => {
  await launchTool('Subnet Calculator');

  await fill('Address with CIDR or mask', '192.168.1.77/26');

  expect(onScreen().getByLabelText('Network: 192.168.1.64')).toBeOnTheScreen();
  expect(onScreen().getByLabelText('Broadcast: 192.168.1.127')).toBeOnTheScreen();
  expect(onScreen().getByLabelText('First host: 192.168.1.65')).toBeOnTheScreen();
  expect(onScreen().getByLabelText('Last host: 192.168.1.126')).toBeOnTheScreen();
  expect(onScreen().getByLabelText('Usable hosts: 62')).toBeOnTheScreen();
});
