import type { Spec } from 'lanterm-engine/specs/NativeNetwork';
import type { NetworkStatus } from '../../platform/NetworkStatus';
import { describeInterfaces } from './describeInterfaces';
import { pollAddresses } from './pollAddresses';

export type NetworkPermissions = Omit<NetworkStatus, 'interfaceInfo' | 'onChange'>;

export function createNetworkStatus(native: Spec, permissions: NetworkPermissions): NetworkStatus {
  const listeners = new Set<() => void>();
  const reportChange = (): void => listeners.forEach(listener => listener());
  native.onChange(reportChange);
  native.startWatching();
  pollAddresses(native, reportChange);

  return {
    ...permissions,
    async interfaceInfo() {
      const [addresses, networks, ssid] = await Promise.all([
        native.addresses(),
        native.joinedNetworks(),
        native.ssid(),
      ]);
      return describeInterfaces({ addresses, networks, ssid });
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
