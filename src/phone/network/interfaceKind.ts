import type { JoinedNetwork } from 'lanterm-engine/specs/NativeNetwork';
import type { InterfaceKind } from '../../platform/NetworkStatus';

/** Neither system tells an app about its hotspot, but both name their interfaces by habit. */
const KINDS_BY_NAME: [RegExp, InterfaceKind][] = [
  // iOS leaves out a Wi-Fi that has no router.
  [/^en0$/, 'wifi'],
  // On Android, a Wi-Fi interface that has an address and has joined nothing is serving others.
  [/^(bridge|ap|softap|swlan|wlan|ap_br_[a-z]+)\d+$/, 'hotspot'],
  [/^(pdp_ip|rmnet|ccmni)/, 'cellular'],
  [/^(utun|tun|ipsec|ppp)\d+$/, 'vpn'],
];

export function interfaceKind(name: string, networks: JoinedNetwork[]): InterfaceKind {
  const known = networks.find(network => network.transport !== 'other');
  if (known) return known.transport;
  return KINDS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? 'other';
}
