import type { Platform } from '../platform/Platform';
import { EntitlementStore } from './EntitlementStore';

export interface Pro {
  entitlement: EntitlementStore;
  dispose(): void;
}

export function createPro(deps: Pick<Platform, 'purchases'>): Pro {
  const entitlement = new EntitlementStore(deps);
  return { entitlement, dispose: entitlement.dispose };
}
