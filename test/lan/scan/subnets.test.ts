import { lanWith, startScanner, stopAll } from './scanLab';

afterEach(stopAll);

test('on a /20 the whole /22 around the phone is scanned, and nothing beyond it', async () => {
  const near = ['10.0.20.7', '10.0.21.255', '10.0.22.0', '10.0.23.200'];
  const hosts = [...near, '10.0.30.9'].map(ip => ({ ip }));
  const { lan } = await lanWith(hosts, { phone: '10.0.21.50/20' });
  const sentBeyond = await lan.phone.countSent('ip daddr 10.0.30.9');
  const scanner = await startScanner();

  const { listed, result } = await scanner.discover();

  expect([listed, result.partial, await sentBeyond()]).toEqual([near, true, 0]);
});

test.each([
  { local: 'wifi', other: 'vpn', name: 'tun0', address: '10.6.6.1/32' },
  { local: 'hotspot', other: 'cellular', name: 'rmnet0', address: '100.72.3.9/30' },
  { local: 'ethernet', other: 'cellular', name: 'rmnet0', address: '100.72.3.9/30' },
])(
  'a scan keeps to $local while $other is the default route',
  async ({ local, other, ...link }) => {
    const { lan } = await lanWith([{ ip: '192.168.1.57', tcp: [22] }]);
    await lan.phone.addInterface({ ...link, defaultRoute: true });
    const sentElsewhere = await lan.phone.countSent(`meta nfproto ipv4 oifname ${link.name}`);
    const scanner = await startScanner({ kinds: { [link.name]: other, lab0: local } });

    const { listed } = await scanner.discover();

    expect([listed, await sentElsewhere()]).toEqual([['192.168.1.57'], 0]);
  },
);
