import type Stripe from 'stripe';
import { isoDate } from '../../src/time/timeText';
import type { Account, Purchase } from '../Gateway';
import { idOf } from './idOf';

type Api = Stripe['v1'];
type IsReversed = (paymentIntentId: string | undefined) => boolean;

/** Inquiries, which are the `warning_` ones, take no money back. */
const HARMLESS_DISPUTES = [
  'won',
  'warning_needs_response',
  'warning_under_review',
  'warning_closed',
];

export async function readAccount(api: Api, customer: string): Promise<Account> {
  const newest = { customer, limit: 100 };
  // Read first, so that a checkout paid in between shows as still open and is read again.
  const sessions = await api.checkout.sessions.list({ ...newest, expand: ['data.payment_intent'] });
  const [subscriptions, charges] = await Promise.all([
    api.subscriptions.list({ ...newest, expand: ['data.latest_invoice.payments'] }),
    api.charges.list(newest),
  ]);
  const isReversed = await findReversals(api, charges.data);
  const completed = sessions.data.filter(({ status }) => status === 'complete');
  const lifetimes = completed.filter(({ mode }) => mode === 'payment');
  const running = subscriptions.data.filter(subscription => wasOrdered(subscription, completed));
  return {
    purchases: [
      ...lifetimes.map(session => lifetimePurchase(session, isReversed)),
      ...running.map(subscription => subscriptionPurchase(subscription, isReversed)),
    ],
    checkoutOpen: sessions.data.some(({ status }) => status === 'open'),
    hasSubscribed: completed.some(({ mode }) => mode === 'subscription'),
  };
}

/** A card that is declined at the checkout can leave an incomplete subscription behind. */
function wasOrdered(
  { id, status }: Stripe.Subscription,
  completed: Stripe.Checkout.Session[],
): boolean {
  if (status === 'incomplete') return completed.some(session => idOf(session.subscription) === id);
  return status !== 'incomplete_expired';
}

/** A payment stays `succeeded` and its invoice `paid` when the money goes back. Its charge knows. */
async function findReversals(api: Api, charges: Stripe.Charge[]): Promise<IsReversed> {
  const reversed = new Set<string | undefined>();
  for (const charge of charges) {
    if (charge.refunded || (await isChargedBack(api, charge))) {
      reversed.add(idOf(charge.payment_intent));
    }
  }
  return id => id !== undefined && reversed.has(id);
}

async function isChargedBack(api: Api, charge: Stripe.Charge): Promise<boolean> {
  if (!charge.disputed) return false;
  const disputes = await api.disputes.list({ charge: charge.id });
  return disputes.data.some(tookMoneyBack);
}

function tookMoneyBack({ status, balance_transactions }: Stripe.Dispute): boolean {
  // A dispute is prevented either by blocking it or by paying the money back.
  if (status === 'prevented') return balance_transactions.some(({ amount }) => amount < 0);
  return !HARMLESS_DISPUTES.includes(status);
}

function lifetimePurchase(session: Stripe.Checkout.Session, isReversed: IsReversed): Purchase {
  const state = paymentState(expanded(session.payment_intent), isReversed);
  return { id: session.id, source: 'lifetime', state, renews: false };
}

function paymentState(payment: Stripe.PaymentIntent, isReversed: IsReversed): Purchase['state'] {
  if (payment.status === 'succeeded') return isReversed(payment.id) ? 'failed' : 'paid';
  // A voucher or a bank transfer needs action until the user has paid it.
  return ['processing', 'requires_action'].includes(payment.status) ? 'processing' : 'failed';
}

function subscriptionPurchase(subscription: Stripe.Subscription, isReversed: IsReversed): Purchase {
  const [item] = subscription.items.data;
  if (!item) throw new Error(`Subscription ${subscription.id} has no item.`);
  const plan = item.price.recurring?.interval === 'year' ? 'yearly' : 'monthly';
  const cancelAt = subscription.cancel_at ?? Infinity;
  return {
    id: subscription.id,
    source: subscription.status === 'trialing' ? 'trial' : plan,
    state: subscriptionState(subscription, isReversed),
    expiresAt: isoDate(1000 * Math.min(item.current_period_end, cancelAt)),
    renews: !subscription.cancel_at_period_end && cancelAt > item.current_period_end,
  };
}

function subscriptionState(
  { status, latest_invoice }: Stripe.Subscription,
  isReversed: IsReversed,
): Purchase['state'] {
  if (status === 'trialing') return 'paid';
  if (status === 'incomplete') return 'processing';
  // With a bank debit it is active before the money arrives, and stays so if the debit fails.
  return status === 'active' ? invoiceState(expanded(latest_invoice), isReversed) : 'overdue';
}

function invoiceState(invoice: Stripe.Invoice, isReversed: IsReversed): Purchase['state'] {
  if (invoice.status === 'draft' || invoice.status === 'open') {
    // A renewal is collected hours or days into its period. Pro goes on unless that fails.
    return invoice.billing_reason === 'subscription_create' ? 'processing' : 'paid';
  }
  const payments = invoice.payments?.data ?? [];
  const reversed = payments.some(({ payment }) => isReversed(idOf(payment.payment_intent)));
  return invoice.status === 'paid' && !reversed ? 'paid' : 'failed';
}

function expanded<T extends object>(related: string | T | null): T {
  if (related === null || typeof related === 'string')
    throw new Error('Stripe left an object out.');
  return related;
}
