import type { Entitlement, Product } from '../platform/PurchaseProvider';
import { dateText } from '../time/timeText';

export const PLAN_NAMES = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
  trial: 'Free trial',
};

export const PERIODS = { monthly: 'a month', yearly: 'a year', lifetime: 'once' };

export function planDetail({ id, trialDays }: Product): string {
  if (id === 'lifetime') return 'No subscription';
  return trialDays > 0 ? `First ${trialDays} days free` : 'Cancel at any time';
}

/** What a year costs less than twelve months do, as "Save 44%". */
export function saving(product: Product, offers: Product[]): string | undefined {
  const monthly = offers.find(offer => offer.id === 'monthly');
  if (product.id !== 'yearly' || !monthly) return undefined;
  const twelveMonths = 12 * monthly.amount;
  const percent = Math.floor((100 * (twelveMonths - product.amount)) / twelveMonths);
  return percent > 0 ? `Save ${percent}%` : undefined;
}

export function buyLabel({ id, price, trialDays }: Product): string {
  if (trialDays > 0) return `Start ${trialDays}-day free trial`;
  return id === 'lifetime' ? `Buy for ${price}` : `Subscribe for ${price} ${PERIODS[id]}`;
}

export function terms({ id, price, trialDays }: Product, { subscription }: Entitlement): string {
  const cost = `${price} ${PERIODS[id]}`;
  if (trialDays > 0) {
    return `Free for ${trialDays} days, then ${cost} until you cancel. Cancel in this app during the trial and pay nothing.`;
  }
  if (id !== 'lifetime') return `Renews at ${cost} until you cancel in this app.`;
  return subscription === 'renewing'
    ? `Pay ${cost}. Your subscription then stops renewing.`
    : `Pay ${cost}. Nothing renews.`;
}

/** "Yearly, renews on 7 Jan 2028". */
export function planSummary({ source, expiresAt, subscription }: Entitlement): string {
  if (source === 'none') return 'No plan';
  if (expiresAt === undefined) return PLAN_NAMES[source];
  const renews = source === 'trial' ? 'first payment' : 'renews';
  const next = subscription === 'renewing' ? renews : 'ends';
  return `${PLAN_NAMES[source]}, ${next} on ${dateText(expiresAt)}`;
}
