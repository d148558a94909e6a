import type { z } from 'zod';
import type { Clock } from '../platform/Clock';
import type { Product, ProductId } from '../platform/PurchaseProvider';
import {
  checkoutAnswer,
  entitlementAnswer,
  portalAnswer,
  productsAnswer,
  type CheckoutAnswer,
  type EntitlementAnswer,
} from './protocol';

/** Leaves time for the keychain within the ten seconds that a user may be kept waiting. */
const TIME_LIMIT_MS = 9_000;

/**
 * The requests for one thing that the user does. They share one time limit, and each rejects
 * unless it gets a whole, valid answer.
 */
export class ServerClient {
  private readonly deadline: number;

  constructor(
    private readonly serverUrl: string,
    private readonly clock: Clock,
  ) {
    this.deadline = clock.uptimeMs() + TIME_LIMIT_MS;
  }

  products(): Promise<Product[]> {
    return this.request('/products', productsAnswer);
  }

  checkout(product: ProductId, code: string | undefined): Promise<CheckoutAnswer> {
    return this.post('/checkout', { product, code }, checkoutAnswer);
  }

  cancelCheckout(code: string): Promise<EntitlementAnswer> {
    return this.post('/checkout/cancel', { code }, entitlementAnswer);
  }

  entitlement(code: string): Promise<EntitlementAnswer> {
    return this.post('/entitlement', { code }, entitlementAnswer);
  }

  portal(code: string): Promise<{ url: string }> {
    return this.post('/portal', { code }, portalAnswer);
  }

  private post<T>(path: string, body: object, answer: z.ZodType<T>): Promise<T> {
    const headers = { 'Content-Type': 'application/json' };
    return this.request(path, answer, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  private async request<T>(path: string, answer: z.ZodType<T>, init?: RequestInit): Promise<T> {
    const abort = new AbortController();
    const cancelTimer = this.clock.after(this.deadline - this.clock.uptimeMs(), () =>
      abort.abort(),
    );
    try {
      const response = await fetch(this.serverUrl + path, { ...init, signal: abort.signal });
      return answer.parse(await response.json());
    } finally {
      cancelTimer();
    }
  }
}
