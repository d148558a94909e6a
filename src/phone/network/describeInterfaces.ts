import type { InterfaceAddress, JoinedNetwork } from 'lanterm-engine/specs/NativeNetwork';
import { hasHost, subnetOf } from '../../net/subnet';
import { isIpv6 } from '../../net/typedHost';
import type { NetworkInterface } from '../../platform/NetworkStatus';
import { interfaceKind } from './interfaceKind';

export interface SystemReport {
  addresses: InterfaceAddress[];
  networks: JoinedNetwork[];
  ssid: string | null;
}

/** On a network with IPv6 alone, the phone makes up an IPv4 address from here (RFC 7335). */
const MADE_UP_ADDRESSES = subnetOf('192.0.0.0', 29);

/** Puts together what the system says about each interface. */
export function describeInterfaces(report: SystemReport): NetworkInterface[] {
  const names = unique(report.addresses.map(each => each.interfaceName));
  return names.flatMap(name => {
    const addresses = report.addresses.filter(each => each.interfaceName === name);
    const networks = report.networks.filter(each => each.interfaceName === name);
    // Both systems keep a dozen idle interfaces up for their own use.
    const isIdle = networks.length === 0 && addresses.every(each => isLinkLocalIpv6(each.address));
    return isIdle ? [] : [describeInterface(name, { ...report, addresses, networks })];
  });
}

function describeInterface(
  name: string,
  { addresses, networks, ssid }: SystemReport,
): NetworkInterface {
  const kind = interfaceKind(name, networks);
  const ipv4 = mainIpv4(addresses);
  const subnet = ipv4 && subnetOf(ipv4.address, ipv4.prefixLength);
  const gateways = networks.flatMap(network => network.gateways);
  const dnsServers = unique(networks.flatMap(network => network.dnsServers).map(withoutZone));
  return {
    name,
    kind,
    ipv4,
    ipv6: addresses.map(each => withoutZone(each.address)).filter(isIpv6),
    gateway: subnet && gateways.find(gateway => hasHost(subnet, gateway)),
    // A link-local server can be reached only by way of a named interface.
    dnsServers: dnsServers.map(server => (isLinkLocalIpv6(server) ? `${server}%${name}` : server)),
    ssid: kind === 'wifi' && ssid ? ssid : undefined,
    handle: networks[0]?.handle,
  };
}

function mainIpv4(addresses: InterfaceAddress[]): NetworkInterface['ipv4'] {
  const real = addresses.filter(
    ({ address }) => !isIpv6(address) && !hasHost(MADE_UP_ADDRESSES, address),
  );
  // A self-assigned address can linger beside the one that a slow router gave.
  const main = real.find(({ address }) => !address.startsWith('169.254.')) ?? real[0];
  return main && { address: main.address, prefixLength: main.prefixLength };
}

function isLinkLocalIpv6(address: string): boolean {
  return address.startsWith('fe80:');
}

function withoutZone(address: string): string {
  return address.replace(/%.*/, '');
}

function unique(texts: string[]): string[] {
  return [...new Set(texts)];
}
