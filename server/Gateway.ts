import type { IncomingHttpHeaders } from 'node:http';
import type { Product, ProductId } from '../src/platform/PurchaseProvider';

/** A lifetime purchase, or a subscription that has not ended. */
export interface Purchase {
  id: string;
  source: ProductId | 'trial';
  /**
   * `overdue` is a renewal that was declined and may yet be paid.
   * `failed` is a payment that will not arrive, was refunded or is disputed.
   */
  state: 'paid' | 'processing' | 'overdue' | 'failed';
  expiresAt?: string;
  renews: boolean;
}

/** What the payment processor holds for one customer. */
export interface Account {
  purchases: Purchase[];
  checkoutOpen: boolean;
  hasSubscribed: boolean;
}

export interface Checkout {
  customerId: string;
  product: ProductId;
  trialAllowed: boolean;
  paidUrl: string;
}

export type Webhook = { signed: false } | { signed: true; customerId: string | undefined };

/** The payment processor. */
export interface Gateway {
  products(): Promise<Product[]>;
  createCustomer(): Promise<string>;
  readAccount(customerId: string): Promise<Account>;
  /** Gives the address of the page on which to pay. */
  openCheckout(checkout: Checkout): Promise<string>;
  /** Afterwards, none of this customer's checkout pages can be paid. */
  closeCheckouts(customerId: string): Promise<void>;
  /** Takes no more money for a subscription. Time that was paid for runs on. */
  stopBilling(subscription: Purchase): Promise<void>;
  /** Gives the address of the page on which to manage or cancel. */
  openPortal(customerId: string): Promise<string>;
  /** Checks the signature of an event, and finds the customer whom it concerns. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): Promise<Webhook>;
}
