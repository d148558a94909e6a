import type { Cancel } from './Cancel';

export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export interface Product {
  id: ProductId;
  /** Ready to show, such as "$2.99". */
  price: string;
  trialDays: number;
}

/** What the store says that a purchase is worth today. */
export interface Grant {
  source: ProductId | 'trial' | 'none';
  expiresAt?: string;
}

export type PurchaseResult = { kind: 'granted'; grant: Grant } | { kind: 'refused' };

/** Every call rejects when the store is unavailable. */
export interface PurchaseProvider {
  loadProducts(): Promise<Product[]>;
  purchase(product: ProductId): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  onUpdate(listener: (grant: Grant) => void): Cancel;
}
