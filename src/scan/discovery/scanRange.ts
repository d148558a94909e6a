import type { Link } from '../../net/link';
import { hasHost, hostAddresses, subnetOf, type Subnet } from '../../net/subnet';

const WIDEST_PREFIX_LENGTH = 22;

export interface ScanRange {
  subnet: Subnet;
  /** The network is larger than `subnet`. */
  partial: boolean;
  /** The phone's own is among them. */
  addresses: string[];
}

/** What a scan covers: the link's subnet, or the /22 around the phone if the subnet is larger. */
export function scanRange({ ipv4 }: Link): ScanRange {
  const whole = subnetOf(ipv4.address, ipv4.prefixLength);
  if (ipv4.prefixLength >= WIDEST_PREFIX_LENGTH) {
    return { subnet: whole, partial: false, addresses: hostAddresses(whole) };
  }
  const part = subnetOf(ipv4.address, WIDEST_PREFIX_LENGTH);
  // Inside a larger subnet, the two ends of the /22 are ordinary hosts.
  const addresses = [part.network, ...hostAddresses(part), part.broadcast];
  return { subnet: part, partial: true, addresses: addresses.filter(ip => hasHost(whole, ip)) };
}
