import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Asks if the user has not decided yet, then tells whether precise location is allowed. */
  requestPermission(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('LantermLocationIOS');
