import { hostAddresses } from './addresses';
import type { HostSpec } from './HostSpec';
import { Random } from './Random';
import { DEFAULT_PHONE } from './startLan';

export type HostKind = 'ordinary' | 'closed' | 'firewalled' | 'pingOnly' | 'mdnsOnly' | 'lossy';
export type LayoutHost = HostSpec & { kind: HostKind; tcp: number[] };

export const QUICK_PORTS = [22, 80, 443, 445, 548, 554, 8080, 62078, 1883, 8009];

/** Dealt in turn, so that a small layout has the hard kinds too. */
const MIX: HostKind[] = [
  'ordinary',
  'firewalled',
  'pingOnly',
  'lossy',
  'closed',
  'ordinary',
  'ordinary',
  'firewalled',
  'ordinary',
  'ordinary',
];

/**
 * A mix of devices for `lan.addHosts`, of which exactly one answers only mDNS.
 * Name the subnet by the phone's address, such as `10.0.21.50/22`: that address stays free.
 */
export function randomLayout(seed: number, size: number, subnet = DEFAULT_PHONE): LayoutHost[] {
  const random = new Random(seed);
  const addresses = hostAddresses(subnet);
  const free = addresses.filter(ip => !subnet.startsWith(`${ip}/`));
  if (free.length === addresses.length) {
    throw new Error(`Name the subnet by the phone's address, like ${DEFAULT_PHONE}.`);
  }
  return random.sample(free, size).map((ip, index) => {
    const kind = index === 0 ? 'mdnsOnly' : MIX[(index - 1) % MIX.length]!;
    return { ip, kind, tcp: [], ...traitsOf(kind, random) };
  });
}

function traitsOf(kind: HostKind, random: Random): Partial<LayoutHost> {
  const ports = (count: number) => random.sample(QUICK_PORTS, count).sort((a, b) => a - b);
  switch (kind) {
    case 'ordinary':
      return { tcp: ports(random.integer(1, 3)) };
    case 'closed':
      return { ping: false };
    case 'firewalled':
      return { tcp: ports(1), otherPorts: 'drop', ping: false };
    case 'pingOnly':
      return { otherPorts: 'drop' };
    case 'lossy':
      return { tcp: ports(random.integer(1, 3)), lossPercent: 10 };
    case 'mdnsOnly': {
      const services = [{ name: 'Quiet sensor', type: '_http._tcp', port: 8123 }];
      return { otherPorts: 'drop', ping: false, mdns: { hostname: 'sensor', services } };
    }
  }
}
