import NativeBonjour from 'lanterm-engine/specs/NativeBonjourIOS';
import NativeLocation from 'lanterm-engine/specs/NativeLocationIOS';
import NativeNetwork from 'lanterm-engine/specs/NativeNetwork';
import type { Platform } from '../../platform/Platform';
import { Bonjour } from '../bonjour/Bonjour';
import { LocalNetworkPermission } from '../bonjour/LocalNetworkPermission';
import { withBonjour } from '../bonjour/withBonjour';
import { createNetworkStatus } from './createNetworkStatus';

type Dependencies = Pick<Platform, 'appState' | 'clock' | 'engine'>;

export function iosNetworking(deps: Dependencies): Pick<Platform, 'engine' | 'networkStatus'> {
  const location = NativeLocation;
  if (!NativeBonjour || !location) throw new Error('The iOS modules are missing. Run pod install.');

  const bonjour = new Bonjour(NativeBonjour);
  const localNetwork = new LocalNetworkPermission({ ...deps, bonjour });
  const networkStatus = createNetworkStatus(NativeNetwork, {
    checkPermission: () => localNetwork.check(),
    requestPermission: () => localNetwork.request(),
    requestSsidPermission: async () =>
      (await location.requestPermission()) ? 'granted' : 'denied',
  });
  return { engine: withBonjour(deps.engine, bonjour), networkStatus };
}
