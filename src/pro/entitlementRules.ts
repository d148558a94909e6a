import type { Entitlement, ProductId } from '../platform/PurchaseProvider';
import { isoDate } from '../time/timeText';

export const DAY_MS = 24 * 60 * 60_000;
const GRACE_MS = 7 * DAY_MS;
/** The store is asked this long before Pro would end, so that its answer leaves no gap. */
const LAST_CALL_MS = 60_000;
const RETRY_MS = 5 * 60_000;

export function noEntitlement(nowMs: number): Entitlement {
  return {
    source: 'none',
    lastVerified: isoDate(nowMs),
    subscription: 'none',
    payment: 'settled',
    trialUsed: false,
  };
}

/** When Pro ends if the store says nothing more. */
export function proEndsAt(entitlement: Entitlement): number {
  return Math.min(knownEnd(entitlement), Date.parse(entitlement.lastVerified) + GRACE_MS);
}

export function mayStillBePaid(entitlement: Entitlement, nowMs: number): boolean {
  return nowMs < knownEnd(entitlement);
}

function knownEnd(entitlement: Entitlement): number {
  if (entitlement.source === 'none') return -Infinity;
  // A subscription counts as renewed until the store says that it was not.
  return entitlement.subscription === 'renewing' ? Infinity : expiryOf(entitlement);
}

/** When an app that stays open asks the store next, or `Infinity`. */
export function nextCheckAt(entitlement: Entitlement, askedAt: number, failed: boolean): number {
  const expiry = expiryOf(entitlement);
  const moments = [expiry, proEndsAt(entitlement) - LAST_CALL_MS];
  const renewalIsLate = expiry <= askedAt;
  if (failed || renewalIsLate) moments.push(askedAt + RETRY_MS);
  return Math.min(...moments.filter(moment => moment > askedAt));
}

export function expiryOf({ expiresAt }: Pick<Entitlement, 'expiresAt'>): number {
  return expiresAt === undefined ? Infinity : Date.parse(expiresAt);
}

export function awaitsPayment({ payment }: Entitlement): boolean {
  return payment === 'atCheckout' || payment === 'processing';
}

/** A renewal was declined, and the store tries it again. */
export function isOverdue({ payment, subscription }: Entitlement): boolean {
  return payment === 'failed' && subscription !== 'none';
}

/** Whether its code is paid for, or might still be. */
export function isWorthKeeping(entitlement: Entitlement): boolean {
  const { source, subscription } = entitlement;
  return source !== 'none' || subscription !== 'none' || awaitsPayment(entitlement);
}

/** Nobody pays twice: a subscriber can only move up to lifetime. */
export function mayBuy({ source, payment }: Entitlement, product: ProductId): boolean {
  if (source === 'lifetime' || payment === 'processing') return false;
  return source === 'none' || product === 'lifetime';
}
