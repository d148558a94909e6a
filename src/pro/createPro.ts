import { EntitlementStore, type EntitlementDependencies } from './EntitlementStore';
import { PurchaseStore } from './PurchaseStore';
import { RestoreStore } from './RestoreStore';

export interface Pro {
  entitlement: EntitlementStore;
  purchase: PurchaseStore;
  restore: RestoreStore;
  load(): Promise<void>;
  dispose(): void;
}

/** It has no `clear`: a purchase outlives "Clear all data". */
export function createPro(deps: EntitlementDependencies): Pro {
  const entitlement = new EntitlementStore(deps);
  return {
    entitlement,
    purchase: new PurchaseStore(deps.purchases, entitlement),
    restore: new RestoreStore(deps.purchases, entitlement),
    load: () => entitlement.load(),
    dispose: () => entitlement.dispose(),
  };
}
