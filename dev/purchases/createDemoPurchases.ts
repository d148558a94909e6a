import type { PurchaseProvider } from '../../src/platform/PurchaseProvider';

/** A store with fixed products, in which every purchase succeeds and costs nothing. */
export function createDemoPurchases(): PurchaseProvider {
  return {
    loadProducts: async () => [
      { id: 'monthly', price: '$2.99', trialDays: 0 },
      { id: 'yearly', price: '$19.99', trialDays: 7 },
      { id: 'lifetime', price: '$49.99', trialDays: 0 },
    ],
    purchase: async source => ({ kind: 'granted', grant: { source } }),
    restore: async () => ({ kind: 'refused' }),
    onUpdate: () => () => undefined,
  };
}
