import { INTERFACE_KIND_NAMES } from '../../net/link';
import { subnetOf } from '../../net/subnet';
import type { NetworkInterface } from '../../platform/NetworkStatus';
import { factsText, knownFacts, lines, type FactLine } from '../facts';

/** "Wi-Fi (en0)". */
export function interfaceTitle({ kind, name }: NetworkInterface): string {
  return `${INTERFACE_KIND_NAMES[kind]} (${name})`;
}

export function interfaceFacts(details: NetworkInterface): FactLine[] {
  const { ipv4, ipv6, gateway, dnsServers } = details;
  const subnet = ipv4 && subnetOf(ipv4.address, ipv4.prefixLength);
  return knownFacts({
    'IPv4 address': ipv4?.address ?? 'None',
    Mask: subnet?.mask,
    Subnet: subnet?.cidr,
    Gateway: gateway,
    'DNS servers': dnsServers.join('\n'),
    'IPv6 addresses': ipv6.join('\n') || 'None',
  });
}

export function interfacesText(interfaces: NetworkInterface[]): string {
  return interfaces
    .map(each => lines(interfaceTitle(each), each.ssid, factsText(interfaceFacts(each))))
    .join('\n\n');
}
