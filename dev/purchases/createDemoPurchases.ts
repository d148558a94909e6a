import type { Entitlement, ProductId, PurchaseProvider } from '../../src/platform/PurchaseProvider';
import { isWorthKeeping, mayBuy, noEntitlement } from '../../src/pro/entitlementRules';
import { isoDate } from '../../src/time/timeText';
import { DEMO_PRODUCTS, demoPlan } from './demoProducts';

/** Typed as "demo" seven times. It restores a lifetime purchase. */
export const DEMO_CODE = 'DEM0'.repeat(7);

/**
 * A store in which every purchase succeeds at once and costs nothing, and managing a subscription
 * ends it. After a reload it has no answer, so the app goes on with the one that it cached.
 */
export function createDemoPurchases(): PurchaseProvider {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let current: Entitlement | undefined;

  function announce(facts: Partial<Entitlement>): void {
    const now = Date.now();
    const entitlement = { ...noEntitlement(now), ...facts, lastVerified: isoDate(now) };
    current = entitlement;
    listeners.forEach(listener => listener(entitlement));
  }

  return {
    loadProducts: async () => DEMO_PRODUCTS,
    async purchase(product) {
      if (current && !mayBuy(current, product)) return 'alreadyBought';
      announce(bought(product));
      return 'started';
    },
    cancelCheckout: async () => undefined,
    async restore(code) {
      if (code !== undefined && code !== DEMO_CODE) return 'unknownCode';
      if (code === DEMO_CODE) announce(bought('lifetime'));
      if (!current) return 'noCode';
      announce(current);
      return isWorthKeeping(current) ? 'restored' : 'ended';
    },
    manageSubscription: async () => announce({ source: 'none' }),
    keptCode: async () => DEMO_CODE,
    onUpdate(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function bought(product: ProductId): Partial<Entitlement> {
  const plan = demoPlan(product, true, Date.now());
  return { ...plan, subscription: product === 'lifetime' ? 'none' : 'renewing' };
}
