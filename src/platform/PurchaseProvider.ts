import type { Cancel } from './Cancel';

export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export interface Product {
  id: ProductId;
  /** Ready to show, such as "$2.99". */
  price: string;
  /** The price in the currency's smallest unit, for comparing plans. */
  amount: number;
  trialDays: number;
}

/** What the store says that a purchase code is worth. */
export interface Entitlement {
  source: ProductId | 'trial' | 'none';
  /** The end of a subscription's current period or trial. */
  expiresAt?: string;
  /** When the store said so, by its own clock. */
  lastVerified: string;
  /** `ending`: cancelled, and running until `expiresAt`. */
  subscription: 'none' | 'renewing' | 'ending';
  /** `processing` can take days, as for a bank debit. `failed` covers refunds and disputes. */
  payment: 'settled' | 'atCheckout' | 'processing' | 'failed';
  trialUsed: boolean;
}

export type PurchaseResult = 'started' | 'alreadyBought' | 'keychainFailed' | 'noBrowser';

export type RestoreResult =
  | 'restored'
  | 'noCode'
  | 'unknownCode'
  | 'ended'
  | 'holdsAnother'
  | 'tooManyTries'
  | 'keychainFailed';

/** A call that needs the store rejects within ten seconds when the store is unavailable. */
export interface PurchaseProvider {
  loadProducts(): Promise<Product[]>;
  /** Sends the user off to pay. `restore` finds out what came of it. */
  purchase(product: ProductId): Promise<PurchaseResult>;
  /** Closes the page that `purchase` opened, unless it has been paid. */
  cancelCheckout(): Promise<void>;
  /** Takes on the code given, or checks the one that is kept. With neither it sends nothing. */
  restore(code?: string): Promise<RestoreResult>;
  /** Opens the page on which a subscriber changes their card or cancels. */
  manageSubscription(): Promise<void>;
  /** The purchase code that this phone keeps. */
  keptCode(): Promise<string | undefined>;
  /** Hears every answer about the kept code, before the call that brought it resolves. */
  onUpdate(listener: (entitlement: Entitlement) => void): Cancel;
}
