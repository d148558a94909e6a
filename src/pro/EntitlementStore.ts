import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { z } from 'zod';
import type { Visibility } from '../platform/AppState';
import type { Cancel } from '../platform/Cancel';
import type { Platform } from '../platform/Platform';
import type { Entitlement } from '../platform/PurchaseProvider';
import type { Collection } from '../storage/Collection';
import type { Records } from '../storage/Records';
import {
  awaitsPayment,
  DAY_MS,
  isOverdue,
  mayStillBePaid,
  nextCheckAt,
  noEntitlement,
  proEndsAt,
} from './entitlementRules';
import { ForwardClock, readingSchema } from './ForwardClock';
import type { ProStatus } from './ProStatus';
import { entitlementSchema } from './protocol';

/** Each waking saves the time. It also keeps clear of the 24 days that a timer can hold. */
const LONGEST_SLEEP_MS = 60 * 60_000;
const RECORD_ID = 'entitlement';

const recordSchema = z.object({ entitlement: entitlementSchema, clock: readingSchema });

export interface EntitlementDependencies extends Pick<
  Platform,
  'appState' | 'clock' | 'networkStatus' | 'purchases'
> {
  records: Records;
}

/** The store's last answer, whether it still makes the user Pro, and when to ask again. */
export class EntitlementStore implements ProStatus {
  current: Entitlement = noEntitlement(0);
  check: 'idle' | 'running' | 'failed' = 'idle';
  private nowMs = 0;
  private askedAt = 0;
  private changeExpected = false;
  private disposed = false;
  private cancelTimer: Cancel | undefined = undefined;
  private readonly clock: ForwardClock;
  private readonly saved: Collection<z.infer<typeof recordSchema>>;
  private subscriptions: Cancel[] = [];

  constructor(private readonly deps: EntitlementDependencies) {
    makeObservable<EntitlementStore, 'nowMs' | 'adopt' | 'setCheck' | 'wake'>(this, {
      current: observableRef,
      check: observable,
      nowMs: observable,
      isPro: computed,
      adopt: action,
      setCheck: action,
      wake: action,
    });
    this.clock = new ForwardClock(deps.clock);
    this.saved = deps.records.collection({
      name: 'entitlement',
      label: 'purchase details',
      schema: recordSchema,
    });
  }

  get isPro(): boolean {
    return this.nowMs < proEndsAt(this.current);
  }

  /** Pro has ended only because the store has not been heard from. */
  get isUnconfirmed(): boolean {
    return !this.isPro && mayStillBePaid(this.current, this.nowMs);
  }

  async load(): Promise<void> {
    const record = await this.saved.read(RECORD_ID);
    const { appState, networkStatus, purchases } = this.deps;
    this.subscriptions = [
      purchases.onUpdate(entitlement => this.onAnswer(entitlement)),
      appState.onChange(visibility => this.onVisibility(visibility)),
      networkStatus.onChange(() => {
        if (this.check === 'failed') void this.verify();
      }),
    ];
    if (record) {
      this.clock.resume(record.clock);
      this.adopt(record.entitlement);
    }
    void this.verify();
  }

  /** Asks the store, if this phone keeps a purchase code. The answer comes to `onAnswer`. */
  async verify(): Promise<void> {
    this.askedAt = this.clock.read().ms;
    this.setCheck('running');
    const result = await this.deps.purchases.restore().catch(() => 'unavailable');
    const failed = ['unavailable', 'tooManyTries', 'keychainFailed'].includes(result);
    this.setCheck(failed ? 'failed' : 'idle');
  }

  /** The user is leaving to pay or to cancel, so their return is a reason to ask. */
  verifyOnReturn(): void {
    this.changeExpected = true;
  }

  dispose(): void {
    this.disposed = true;
    this.cancelTimer?.();
    this.subscriptions.forEach(cancel => cancel());
  }

  private onAnswer(entitlement: Entitlement): void {
    this.clock.set(Date.parse(entitlement.lastVerified));
    this.adopt(entitlement);
  }

  private onVisibility(visibility: Visibility): void {
    this.onTimePassed();
    if (visibility !== 'active') return;
    const { current } = this;
    const newsExpected = this.changeExpected || awaitsPayment(current) || isOverdue(current);
    const checkIsDue = this.check === 'failed' || this.nowMs - this.askedAt >= DAY_MS;
    this.changeExpected = false;
    if (newsExpected || checkIsDue) void this.verify();
  }

  private onTimePassed(): void {
    // Saved up to the moment that Pro ends, so that a restart with an earlier date gains nothing.
    if (this.isPro) this.save();
    this.wake();
  }

  private adopt(entitlement: Entitlement): void {
    this.current = entitlement;
    this.askedAt = this.clock.read().ms;
    this.setCheck('idle');
    this.save();
  }

  private setCheck(check: EntitlementStore['check']): void {
    this.check = check;
    this.wake();
  }

  /** Moves the time on, and then asks the store or sleeps until the next moment that matters. */
  private wake(): void {
    this.cancelTimer?.();
    if (this.disposed) return;
    this.nowMs = this.clock.read().ms;
    const checkAt = nextCheckAt(this.current, this.askedAt, this.check === 'failed');
    const wakeAt = this.isPro ? Math.min(checkAt, proEndsAt(this.current)) : checkAt;
    if (checkAt <= this.nowMs) {
      void this.verify();
    } else if (wakeAt < Infinity) {
      const sleepMs = Math.min(wakeAt - this.nowMs, LONGEST_SLEEP_MS);
      this.cancelTimer = this.deps.clock.after(sleepMs, () => this.onTimePassed());
    }
  }

  private save(): void {
    void this.saved.write(RECORD_ID, { entitlement: this.current, clock: this.clock.read() });
  }
}
