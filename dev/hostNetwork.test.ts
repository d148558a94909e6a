import { hostNetwork, linuxGateway, macGateway } from './hostNetwork';

const MAC_ROUTES = `Routing tables

Internet:
Destination        Gateway            Flags               Netif Expire
default            link#22            UCSg                utun4
default            10.0.4.1           UGScIg                en0
10.0.4/22          link#14            UCS                   en0      !
`;

const LINUX_ROUTES = `Iface\tDestination\tGateway \tFlags\tRefCnt\tUse\tMetric\tMask
tun0\t00000000\t00000000\t0001\t0\t0\t50\t00000000
wlan0\t0004000A\t00000000\t0001\t0\t0\t600\t00FCFFFF
wlan0\t00000000\t0104000A\t0003\t0\t0\t600\t00000000
`;

test('an unknown interface is refused by name', () => {
  expect(() => hostNetwork('nosuch0')).toThrow('"nosuch0" is not an interface');
});

test("macOS's route table gives the interface's gateway", () => {
  expect(macGateway(MAC_ROUTES, 'en0')).toBe('10.0.4.1');
});

test("Linux's route table gives the interface's gateway", () => {
  expect(linuxGateway(LINUX_ROUTES, 'wlan0')).toBe('10.0.4.1');
});

test('a tunnel with no next hop has no gateway', () => {
  expect(macGateway(MAC_ROUTES, 'utun4')).toBeUndefined();
  expect(linuxGateway(LINUX_ROUTES, 'tun0')).toBeUndefined();
});
