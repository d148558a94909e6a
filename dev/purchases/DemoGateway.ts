import { randomUUID } from 'node:crypto';
import type { Account, Checkout, Gateway, Purchase, Webhook } from '../../server/Gateway';
import type { Product } from '../../src/platform/PurchaseProvider';
import { DEMO_PRODUCTS, demoPlan } from './demoProducts';

/** A payment processor in memory. Opening its checkout page pays, and opening its portal cancels. */
export class DemoGateway implements Gateway {
  private readonly purchases = new Map<string, Purchase[]>();
  private readonly checkouts = new Map<string, Checkout>();

  constructor(private readonly publicUrl: string) {}

  async products(): Promise<Product[]> {
    return DEMO_PRODUCTS;
  }

  async createCustomer(): Promise<string> {
    return randomUUID();
  }

  async readAccount(customerId: string): Promise<Account> {
    const purchases = this.purchasesOf(customerId);
    return {
      purchases,
      checkoutOpen: this.checkouts.has(customerId),
      hasSubscribed: purchases.some(({ source }) => source !== 'lifetime'),
    };
  }

  async openCheckout(checkout: Checkout): Promise<string> {
    this.checkouts.set(checkout.customerId, checkout);
    return `${this.publicUrl}/demo/pay/${checkout.customerId}`;
  }

  async closeCheckouts(customerId: string): Promise<void> {
    this.checkouts.delete(customerId);
  }

  async stopBilling(subscription: Purchase): Promise<void> {
    subscription.renews = false;
  }

  async openPortal(customerId: string): Promise<string> {
    return `${this.publicUrl}/demo/cancel/${customerId}`;
  }

  /** It sends no events. */
  async readWebhook(): Promise<Webhook> {
    return { signed: false };
  }

  /** Pays the open checkout, and gives the page that follows it. */
  pay(customerId: string): string | undefined {
    const checkout = this.checkouts.get(customerId);
    if (!checkout) return undefined;
    const plan = demoPlan(checkout.product, checkout.trialAllowed, Date.now());
    const renews = plan.source !== 'lifetime';
    const purchase: Purchase = { ...plan, id: randomUUID(), state: 'paid', renews };
    this.purchases.set(customerId, [...this.purchasesOf(customerId), purchase]);
    this.checkouts.delete(customerId);
    return checkout.paidUrl;
  }

  cancel(customerId: string): void {
    for (const purchase of this.purchasesOf(customerId)) purchase.renews = false;
  }

  private purchasesOf(customerId: string): Purchase[] {
    return this.purchases.get(customerId) ?? [];
  }
}
