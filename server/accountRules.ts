import type { Entitlement } from '../src/platform/PurchaseProvider';
import { DAY_MS, expiryOf } from '../src/pro/entitlementRules';
import { isoDate } from '../src/time/timeText';
import type { Account, Purchase } from './Gateway';

export const EMPTY_ACCOUNT: Account = { purchases: [], checkoutOpen: false, hasSubscribed: false };

export function entitlementOf(account: Account, nowMs: number): Entitlement {
  const best = bestPurchase(account);
  return {
    source: best?.source ?? 'none',
    expiresAt: best?.expiresAt,
    lastVerified: isoDate(nowMs),
    subscription: subscriptionState(account),
    payment: paymentState(account),
    trialUsed: account.hasSubscribed,
  };
}

/** Subscriptions that would take money which their owner does not expect to pay. */
export function needlessSubscriptions(account: Account): Purchase[] {
  return subscriptionsOf(account).filter(subscription => isNeedless(subscription, account));
}

function isNeedless(subscription: Purchase, account: Account): boolean {
  const { state, renews } = subscription;
  // Its owner has been told that Pro is off, and has no way to turn it on again.
  if (state === 'failed') return renews;
  if (state === 'overdue') return has(account, 'paid') || has(account, 'processing');
  return renews && has(account, 'paid') && subscription !== bestPurchase(account);
}

/** Until when an account can be answered from the database, given that any event may be lost. */
export function staleAt(account: Account, nowMs: number): number {
  const mayBePaidAnyMoment =
    account.checkoutOpen || has(account, 'processing') || has(account, 'overdue');
  const expiries = subscriptionsOf(account).map(expiryOf);
  return mayBePaidAnyMoment ? 0 : Math.min(nowMs + DAY_MS, ...expiries);
}

/** The paid purchase that lasts longest. */
function bestPurchase({ purchases }: Account): Purchase | undefined {
  const paid = purchases.filter(({ state }) => state === 'paid');
  const latestExpiry = Math.max(...paid.map(expiryOf));
  return paid.find(purchase => expiryOf(purchase) === latestExpiry);
}

function subscriptionState(account: Account): Entitlement['subscription'] {
  const subscriptions = subscriptionsOf(account).filter(({ state }) => state !== 'failed');
  if (subscriptions.length === 0) return 'none';
  return subscriptions.some(({ renews }) => renews) ? 'renewing' : 'ending';
}

function paymentState(account: Account): Entitlement['payment'] {
  if (has(account, 'processing')) return 'processing';
  if (account.checkoutOpen) return 'atCheckout';
  if (has(account, 'paid')) return 'settled';
  return has(account, 'overdue') || has(account, 'failed') ? 'failed' : 'settled';
}

function subscriptionsOf({ purchases }: Account): Purchase[] {
  return purchases.filter(({ source }) => source !== 'lifetime');
}

function has({ purchases }: Account, state: Purchase['state']): boolean {
  return purchases.some(purchase => purchase.state === state);
}
