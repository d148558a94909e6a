import { HOME_WIFI, MOBILE_DATA } from '../../test/fakes/FakeNetworkStatus';
import { chooseLink, linkName } from './link';

const VPN = { name: 'tun0', kind: 'vpn', ipv4: { address: '10.6.6.1', prefixLength: 32 } };
const ETHERNET = { ...HOME_WIFI, name: 'eth0', kind: 'ethernet' };
const HOTSPOT = { ...HOME_WIFI, name: 'ap0', kind: 'hotspot' };

test('Wi-Fi is chosen before every other interface', () => {
  expect(chooseLink([VPN, MOBILE_DATA, HOTSPOT, ETHERNET, HOME_WIFI])).toBe(HOME_WIFI);
});

test('a VPN and mobile data are never chosen', () => {
  expect(chooseLink([VPN, MOBILE_DATA])).toBeUndefined();
});

test("the phone's own hotspot counts as a local network", () => {
  expect(chooseLink([MOBILE_DATA, HOTSPOT])).toBe(HOTSPOT);
});

test('Wi-Fi without an IPv4 address gives way to Ethernet', () => {
  expect(chooseLink([{ ...HOME_WIFI, ipv4: undefined }, ETHERNET])).toBe(ETHERNET);
});

test('a network without a name is called by its kind', () => {
  expect(linkName(ETHERNET)).toBe('Ethernet');
});
