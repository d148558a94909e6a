import type { Engine } from 'lanterm-engine/client/Engine';
import NativeNetwork from 'lanterm-engine/specs/NativeNetwork';
import { PermissionsAndroid } from 'react-native';
import type { Permission } from '../../platform/NetworkStatus';
import type { Platform } from '../../platform/Platform';
import { createNetworkStatus } from './createNetworkStatus';

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

export function androidNetworking(engine: Engine): Pick<Platform, 'engine' | 'networkStatus'> {
  const networkStatus = createNetworkStatus(NativeNetwork, {
    checkPermission: localNetworkPermission,
    requestPermission: localNetworkPermission,
    requestSsidPermission,
  });
  return { engine, networkStatus };
}

/** Android asks for `ACCESS_LOCAL_NETWORK` only in apps that target SDK 37 or later. */
async function localNetworkPermission(): Promise<Permission> {
  return 'granted';
}

async function requestSsidPermission(): Promise<Permission> {
  // Android ignores a request for fine location that does not offer coarse location beside it.
  const answers = await PermissionsAndroid.requestMultiple([COARSE_LOCATION, FINE_LOCATION]);
  return answers[FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
}
