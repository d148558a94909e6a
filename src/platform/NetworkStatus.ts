import type { Cancel } from './Cancel';

export type InterfaceKind = 'wifi' | 'ethernet' | 'hotspot' | 'cellular' | 'vpn' | 'other';

export interface NetworkInterface {
  /** The system's name for it, such as `en0` or `wlan0`. */
  name: string;
  kind: InterfaceKind;
  ipv4?: { address: string; prefixLength: number };
  ipv6: string[];
  gateway?: string;
  dnsServers: string[];
  /** Known only after `requestSsidPermission` was granted. */
  ssid?: string;
  /** Android's handle of the network, in decimal, to which the engine binds its sockets. */
  handle?: string;
}

export type Permission = 'granted' | 'denied';

export interface NetworkStatus {
  /** Every interface that is up, loopback aside. */
  interfaceInfo(): Promise<NetworkInterface[]>;
  onChange(listener: () => void): Cancel;
  /** Raises the local-network prompt, if the system still shows it. */
  requestPermission(): Promise<Permission>;
  /** On iOS this raises the prompt too the first time, so it waits until after onboarding. */
  checkPermission(): Promise<Permission>;
  /** Both phones give out the Wi-Fi's name only with the location permission. */
  requestSsidPermission(): Promise<Permission>;
}
