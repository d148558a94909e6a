import { fromByteArray, IPv4 } from 'ipaddr.js';

/** Every address that a host can have in the subnet of `192.168.1.23/24` or the like, in order. */
export function hostAddresses(cidr: string): string[] {
  const [, prefixLength] = IPv4.parseCIDR(cidr);
  const network = Buffer.from(IPv4.networkAddressFromCIDR(cidr).octets).readUInt32BE();
  return Array.from({ length: 2 ** (32 - prefixLength) - 2 }, (_, index) => {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(network + 1 + index);
    return fromByteArray([...bytes]).toString();
  });
}

export function firstAddress(cidr: string): string {
  const [a, b, c, d = 0] = IPv4.networkAddressFromCIDR(cidr).octets;
  return [a, b, c, d + 1].join('.');
}
