import type { Product, ProductId } from '../../src/platform/PurchaseProvider';
import { DAY_MS } from '../../src/pro/entitlementRules';
import { isoDate } from '../../src/time/timeText';

const PERIOD_DAYS = { trial: 7, monthly: 30, yearly: 365 };

export const DEMO_PRODUCTS: Product[] = [
  { id: 'yearly', price: '$19.99', amount: 1999, trialDays: PERIOD_DAYS.trial },
  { id: 'monthly', price: '$2.99', amount: 299, trialDays: 0 },
  { id: 'lifetime', price: '$49.99', amount: 4999, trialDays: 0 },
];

/** What paying for a product gives. */
export function demoPlan(
  product: ProductId,
  trialAllowed: boolean,
  nowMs: number,
): { source: ProductId | 'trial'; expiresAt: string | undefined } {
  if (product === 'lifetime') return { source: product, expiresAt: undefined };
  const source = product === 'yearly' && trialAllowed ? 'trial' : product;
  return { source, expiresAt: isoDate(nowMs + PERIOD_DAYS[source] * DAY_MS) };
}
