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

/** Subscriptions that would take money for what a better purchase already gives. */
export function needlessSubscriptions(account: Account): Purchase[] {
  const best = bestPurchase(account);
  if (!best) return [];
  const others = subscriptionsOf(account).filter(subscription => subscription !== best);
  return others.filter(({ renews, state }) => renews || state === 'failed');
}

/** Until when an account can be answered from the database, given that any event may be lost. */
export function staleAt(account: Account, nowMs: number): number {
  const subscriptions = subscriptionsOf(account);
  const mayBePaidAnyMoment =
    account.checkoutOpen ||
    has(account, 'processing') ||
    subscriptions.some(({ state }) => state === 'failed');
  return mayBePaidAnyMoment ? 0 : Math.min(nowMs + DAY_MS, ...subscriptions.map(expiryOf));
}

/** The paid purchase that lasts longest. */
function bestPurchase({ purchases }: Account): Purchase | undefined {
  const paid = purchases.filter(({ state }) => state === 'paid');
  const latestExpiry = Math.max(...paid.map(expiryOf));
  return paid.find(purchase => expiryOf(purchase) === latestExpiry);
}

function subscriptionState(account: Account): Entitlement['subscription'] {
  const subscriptions = subscriptionsOf(account);
  if (subscriptions.length === 0) return 'none';
  return subscriptions.some(({ renews }) => renews) ? 'renewing' : 'ending';
}

function paymentState(account: Account): Entitlement['payment'] {
  if (has(account, 'processing')) return 'processing';
  if (account.checkoutOpen) return 'atCheckout';
  return has(account, 'failed') && !has(account, 'paid') ? 'failed' : 'settled';
}

function subscriptionsOf({ purchases }: Account): Purchase[] {
  return purchases.filter(({ source }) => source !== 'lifetime');
}

function has({ purchases }: Account, state: Purchase['state']): boolean {
  return purchases.some(purchase => purchase.state === state);
}
