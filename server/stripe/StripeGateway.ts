import type { IncomingHttpHeaders } from 'node:http';
import Stripe from 'stripe';
import type { Product, ProductId } from '../../src/platform/PurchaseProvider';
import { PRODUCT_IDS } from '../../src/pro/protocol';
import type { Account, Checkout, Gateway, Purchase, Webhook } from '../Gateway';
import { idOf } from './idOf';
import { priceText } from './priceText';
import { readAccount } from './readAccount';

const TRIAL_DAYS: Partial<Record<ProductId, number>> = { yearly: 7 };

type Address = Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;

/** Stripe Checkout. Prices are set in Stripe alone, where lookup keys find them. */
export class StripeGateway implements Gateway {
  private readonly api: Stripe['v1'];

  constructor(
    secretKey: string,
    private readonly webhookSecret: string,
    address: Address = {},
  ) {
    // The app waits nine seconds, so the library's default of eighty would help nobody.
    const patience = { timeout: 4_000, maxNetworkRetries: 1 };
    this.api = new Stripe(secretKey, { ...address, ...patience, telemetry: false }).v1;
  }

  async products(): Promise<Product[]> {
    const prices = await this.prices();
    return PRODUCT_IDS.map(id => {
      const { unit_amount: amount, currency } = priceOf(id, prices);
      if (amount === null) throw new Error(`The price ${lookupKey(id)} has no fixed amount.`);
      return { id, price: priceText(amount, currency), amount, trialDays: TRIAL_DAYS[id] ?? 0 };
    });
  }

  async createCustomer(): Promise<string> {
    return (await this.api.customers.create({ description: 'Lanterm' })).id;
  }

  readAccount(customerId: string): Promise<Account> {
    return readAccount(this.api, customerId);
  }

  async openCheckout({ customerId, product, trialAllowed, paidUrl }: Checkout): Promise<string> {
    const trialDays = trialAllowed ? TRIAL_DAYS[product] : undefined;
    const { url } = await this.api.checkout.sessions.create({
      customer: customerId,
      mode: product === 'lifetime' ? 'payment' : 'subscription',
      line_items: [{ price: priceOf(product, await this.prices()).id, quantity: 1 }],
      subscription_data: trialDays ? { trial_period_days: trialDays } : undefined,
      success_url: paidUrl,
    });
    if (url === null) throw new Error('Stripe gave no checkout page.');
    return url;
  }

  async closeCheckouts(customer: string): Promise<void> {
    const { sessions } = this.api.checkout;
    const open = await sessions.list({ customer, status: 'open' });
    await Promise.all(open.data.map(({ id }) => sessions.expire(id)));
  }

  async stopBilling({ id, state }: Purchase): Promise<void> {
    // Only cancelling at once stops Stripe from retrying a declined payment.
    if (state === 'overdue') await this.api.subscriptions.cancel(id);
    else await this.api.subscriptions.update(id, { cancel_at_period_end: true });
  }

  async openPortal(customer: string): Promise<string> {
    return (await this.api.billingPortal.sessions.create({ customer })).url;
  }

  async readWebhook(body: Buffer, headers: IncomingHttpHeaders): Promise<Webhook> {
    const signature = headers['stripe-signature'] ?? '';
    try {
      const event = Stripe.webhooks.constructEvent(body, signature, this.webhookSecret);
      return { signed: true, customerId: await this.customerOf(event) };
    } catch (error) {
      if (error instanceof Stripe.errors.StripeSignatureVerificationError) return { signed: false };
      throw error;
    }
  }

  private async customerOf({ data: { object } }: Stripe.Event): Promise<string | undefined> {
    if (object.object === 'dispute') {
      const { charge } = object;
      const whole = typeof charge === 'string' ? await this.api.charges.retrieve(charge) : charge;
      return idOf(whole.customer);
    }
    return 'customer' in object ? idOf(object.customer) : undefined;
  }

  private async prices(): Promise<Stripe.Price[]> {
    const lookup_keys = PRODUCT_IDS.map(lookupKey);
    return (await this.api.prices.list({ lookup_keys, active: true })).data;
  }
}

function lookupKey(product: ProductId): string {
  return `lanterm_${product}`;
}

function priceOf(product: ProductId, prices: Stripe.Price[]): Stripe.Price {
  const price = prices.find(({ lookup_key }) => lookup_key === lookupKey(product));
  if (!price) throw new Error(`Stripe has no price with the lookup key ${lookupKey(product)}.`);
  return price;
}
