import type { Product } from '../../src/platform/PurchaseProvider';

export const DEMO_PRODUCTS: Product[] = [
  { id: 'yearly', price: '$19.99', amount: 1999, trialDays: 7 },
  { id: 'monthly', price: '$2.99', amount: 299, trialDays: 0 },
  { id: 'lifetime', price: '$49.99', amount: 4999, trialDays: 0 },
];

export const DEMO_PERIOD_DAYS = { trial: 7, monthly: 30, yearly: 365 };
