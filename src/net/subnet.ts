import { ipv4ToNumber, numberToIpv4 } from './ipv4';

export interface Subnet {
  /** Such as `192.168.1.0/24`. */
  cidr: string;
  prefixLength: number;
  network: string;
  broadcast: string;
  firstHost: string;
  lastHost: string;
  usableCount: number;
  mask: string;
  wildcard: string;
}

/** The subnet of that size which holds `address`. */
export function subnetOf(address: string, prefixLength: number): Subnet {
  const size = 2 ** (32 - prefixLength);
  const first = Math.floor(ipv4ToNumber(address) / size) * size;
  const last = first + size - 1;
  // A /31 and a /32 set no address aside for the network or for broadcast (RFC 3021).
  const reservedAtEachEnd = prefixLength <= 30 ? 1 : 0;
  return {
    cidr: `${numberToIpv4(first)}/${prefixLength}`,
    prefixLength,
    network: numberToIpv4(first),
    broadcast: numberToIpv4(last),
    firstHost: numberToIpv4(first + reservedAtEachEnd),
    lastHost: numberToIpv4(last - reservedAtEachEnd),
    usableCount: size - 2 * reservedAtEachEnd,
    mask: numberToIpv4(2 ** 32 - size),
    wildcard: numberToIpv4(size - 1),
  };
}

export function hostAddresses(subnet: Subnet): string[] {
  const first = ipv4ToNumber(subnet.firstHost);
  return Array.from({ length: subnet.usableCount }, (_, index) => numberToIpv4(first + index));
}

/** Whether `address` is one of the subnet's usable hosts. An IPv6 address never is. */
export function hasHost(subnet: Subnet, address: string): boolean {
  const value = ipv4ToNumber(address);
  return value >= ipv4ToNumber(subnet.firstHost) && value <= ipv4ToNumber(subnet.lastHost);
}
