import type { NetworkInterface, NetworkStatus } from '../src/platform/NetworkStatus';

/** A phone that stays on one network and has every permission. */
export function fixedNetworkStatus(interfaces: NetworkInterface[]): NetworkStatus {
  return {
    interfaceInfo: async () => interfaces,
    onChange: () => () => {},
    requestPermission: async () => 'granted',
    checkPermission: async () => 'granted',
    requestSsidPermission: async () => 'granted',
  };
}
