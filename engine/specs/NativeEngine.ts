import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Carries one JSON message to the Rust crate, and its answer back. Failures are answers too. */
  call(request: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LantermEngine');
