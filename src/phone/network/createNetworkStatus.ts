import type { Spec } from 'lanterm-engine/specs/NativeNetwork';
import type { NetworkStatus } from '../../platform/NetworkStatus';
import { describeInterfaces } from './describeInterfaces';

export type NetworkPermissions = Omit<NetworkStatus, 'interfaceInfo' | 'onChange'>;

export function createNetworkStatus(native: Spec, permissions: NetworkPermissions): NetworkStatus {
  native.startWatching();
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
      const subscription = native.onChange(() => listener());
      return () => subscription.remove();
    },
  };
}
