import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Cancel } from '../platform/Cancel';
import type { Platform } from '../platform/Platform';
import type { Grant } from '../platform/PurchaseProvider';

export class EntitlementStore {
  grant: Grant = { source: 'none' };
  readonly dispose: Cancel;

  constructor({ purchases }: Pick<Platform, 'purchases'>) {
    makeObservable(this, { grant: observableRef });
    this.dispose = purchases.onUpdate(grant => runInAction(() => (this.grant = grant)));
  }

  get isPro(): boolean {
    return this.grant.source !== 'none';
  }
}
