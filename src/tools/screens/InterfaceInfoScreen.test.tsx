import { HOME_WIFI, MOBILE_DATA } from '../../../test/fakes/FakeNetworkStatus';
import { launchTool } from '../../../test/tools/launchTool';
import { onScreen, see, tap } from '../../../test/user';

test('the screen follows the phone from Wi-Fi to mobile data', async () => {
  const home = await launchTool('Interface Info');
  expect(onScreen().getByLabelText('IPv4 address: 192.168.1.23')).toBeOnTheScreen();

  await home.connectTo(MOBILE_DATA);

  await see('Not on Wi-Fi.');
  expect(onScreen().getByLabelText(/^IPv4 address/)).toHaveTextContent(/100\.72\.3\.9/);
});

test("Copy gives the Wi-Fi's details first", async () => {
  const home = await launchTool('Interface Info');
  await home.connectTo(MOBILE_DATA, { ...HOME_WIFI, ipv6: ['fe80::23', 'fd00::23'] });

  await tap('Copy');

  const [first] = home.platform.clipboard.text.split('\n\n');
  expect(first.split('\n')).toEqual([
    'Wi-Fi (wlan0)',
    'IPv4 address: 192.168.1.23',
    'Mask: 255.255.255.0',
    'Subnet: 192.168.1.0/24',
    'Gateway: 192.168.1.1',
    'DNS servers: 192.168.1.1',
    'IPv6 addresses: fe80::23, fd00::23',
  ]);
});
