import { chooseLink } from '../../net/link';
import { describeInterfaces } from './describeInterfaces';

/** Each address is written like `wlan0 192.168.1.23/24`. */
function interfacesOf(addresses, networks = [], ssid = null) {
  return describeInterfaces({
    addresses: addresses.map(text => {
      const [interfaceName, address, prefixLength] = text.split(/[ /]/);
      return { interfaceName, address, prefixLength: Number(prefixLength) };
    }),
    networks,
    ssid,
  });
}

function joined(interfaceName, transport, details = {}) {
  return { interfaceName, transport, gateways: [], dnsServers: [], ...details };
}

test('an interface is put together from its addresses and its network', () => {
  const details = {
    gateways: ['fe80::1', '192.168.1.1'],
    dnsServers: ['192.168.1.2'],
    handle: '432902426637',
  };

  const interfaces = interfacesOf(
    ['wlan0 fe80::17%wlan0/64', 'wlan0 192.168.1.23/24'],
    [joined('wlan0', 'wifi', details)],
    'Home',
  );

  expect(interfaces).toEqual([
    {
      name: 'wlan0',
      kind: 'wifi',
      ipv4: { address: '192.168.1.23', prefixLength: 24 },
      ipv6: ['fe80::17'],
      gateway: '192.168.1.1',
      dnsServers: ['192.168.1.2'],
      ssid: 'Home',
      handle: '432902426637',
    },
  ]);
});

test('Wi-Fi under a VPN is the network to scan', () => {
  const interfaces = interfacesOf(
    ['tun0 10.6.6.1/32', 'wlan0 192.168.1.23/24'],
    [joined('tun0', 'vpn'), joined('wlan0', 'wifi')],
  );

  expect(chooseLink(interfaces).name).toBe('wlan0');
});

test('a VPN over mobile data leaves nothing to scan', () => {
  const interfaces = interfacesOf(
    ['utun4 10.6.6.1/32', 'pdp_ip0 100.72.3.9/32'],
    [joined('utun4', 'other'), joined('pdp_ip0', 'cellular')],
  );

  expect(chooseLink(interfaces)).toBeUndefined();
});

test.each(['wlan0', 'wlan2', 'swlan0', 'ap0', 'softap0', 'ap_br_wlan2', 'bridge100'])(
  '%s with an address but no joined network is the hotspot',
  name => {
    expect(interfacesOf([`${name} 192.168.43.1/24`])[0].kind).toBe('hotspot');
  },
);

test("an iPhone's Wi-Fi without a router is still Wi-Fi", () => {
  expect(interfacesOf(['en0 192.168.4.2/24'])[0].kind).toBe('wifi');
});

test("Ethernet does not take the Wi-Fi's name", () => {
  const [ethernet] = interfacesOf(['eth0 192.168.1.40/24'], [joined('eth0', 'ethernet')], 'Home');

  expect(ethernet).toMatchObject({ kind: 'ethernet', ssid: undefined });
});

test("another interface's gateway is passed over", () => {
  const network = joined('en0', 'wifi', { gateways: ['10.6.6.1', '192.168.1.1'] });

  expect(interfacesOf(['en0 192.168.1.23/24'], [network])[0].gateway).toBe('192.168.1.1');
});

test('two descriptions of one interface are merged', () => {
  const networks = [
    joined('en0', 'wifi', { gateways: ['192.168.1.1'] }),
    joined('en0', 'wifi', { dnsServers: ['192.168.1.2'] }),
  ];

  expect(interfacesOf(['en0 192.168.1.23/24'], networks)).toMatchObject([
    { gateway: '192.168.1.1', dnsServers: ['192.168.1.2'] },
  ]);
});

test.each(['fe80::1', 'fe80::1%34'])('the DNS server %s gets its interface as its zone', server => {
  const network = joined('wlan0', 'wifi', { dnsServers: [server] });

  expect(interfacesOf(['wlan0 192.168.1.23/24'], [network])[0].dnsServers).toEqual([
    'fe80::1%wlan0',
  ]);
});

test("the system's idle interfaces are left out", () => {
  expect(interfacesOf(['awdl0 fe80::2/64', 'utun0 fe80::3/64'])).toEqual([]);
});

test("a router's address wins over a self-assigned one", () => {
  const [wifi] = interfacesOf(['en0 169.254.7.9/16', 'en0 192.168.1.23/24']);

  expect(wifi.ipv4.address).toBe('192.168.1.23');
});

test('a Wi-Fi with IPv6 alone has no subnet to scan', () => {
  const interfaces = interfacesOf(
    ['en0 192.0.0.2/32', 'en0 2001:db8::17/64'],
    [joined('en0', 'wifi')],
  );

  expect(chooseLink(interfaces)).toBeUndefined();
});
