import type { InterfaceKind, NetworkInterface } from '../platform/NetworkStatus';

/** The interface by which the phone reaches its local network. */
export type Link = NetworkInterface & Required<Pick<NetworkInterface, 'ipv4'>>;

/** In order of preference. A VPN or a carrier's network is not ours to scan. */
const LOCAL_KINDS: InterfaceKind[] = ['wifi', 'ethernet', 'hotspot'];

export const INTERFACE_KIND_NAMES: Record<InterfaceKind, string> = {
  wifi: 'Wi-Fi',
  ethernet: 'Ethernet',
  hotspot: 'Hotspot',
  cellular: 'Mobile data',
  vpn: 'VPN',
  other: 'Other',
};

export function chooseLink(interfaces: NetworkInterface[]): Link | undefined {
  const addressed = interfaces.filter((each): each is Link => each.ipv4 !== undefined);
  return LOCAL_KINDS.flatMap(kind => addressed.filter(each => each.kind === kind))[0];
}

export function linkName(link: NetworkInterface): string {
  return link.ssid ?? INTERFACE_KIND_NAMES[link.kind];
}
