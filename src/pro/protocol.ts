// What the app and the purchase server say to each other. Both check it against these schemas.
import { z } from 'zod';
import type { Entitlement, Product } from '../platform/PurchaseProvider';
import { CODE_PATTERN } from './purchaseCode';

export const PRODUCT_IDS = ['yearly', 'monthly', 'lifetime'] as const;

const productId = z.enum(PRODUCT_IDS);
const code = z.string().regex(new RegExp(`^${CODE_PATTERN}$`));
const webPage = z.string().regex(/^https?:\/\/\S+$/);

export const entitlementSchema = z.object({
  source: z.enum([...PRODUCT_IDS, 'trial', 'none']),
  expiresAt: z.iso.datetime().optional(),
  lastVerified: z.iso.datetime(),
  subscription: z.enum(['none', 'renewing', 'ending']),
  payment: z.enum(['settled', 'atCheckout', 'processing', 'failed']),
  trialUsed: z.boolean(),
}) satisfies z.ZodType<Entitlement>;

const product = z.object({
  id: productId,
  price: z.string(),
  amount: z.int().positive(),
  trialDays: z.int().nonnegative(),
}) satisfies z.ZodType<Product>;

export const productsAnswer = z.array(product).length(PRODUCT_IDS.length);

export const codeRequest = z.object({ code });

// An unknown code is an answer and no 404, so that a proxy's error page cannot end anyone's Pro.
export const entitlementAnswer = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('found'), entitlement: entitlementSchema }),
  z.object({ kind: z.literal('unknownCode') }),
  z.object({ kind: z.literal('tooManyTries') }),
]);

export const checkoutRequest = z.object({ product: productId, code: code.optional() });

/** There is no `url` when the code already has what was asked for, or is paying for it. */
export const checkoutAnswer = z.object({
  code,
  entitlement: entitlementSchema,
  url: webPage.optional(),
});

export const portalAnswer = z.object({ url: webPage });

export type EntitlementAnswer = z.infer<typeof entitlementAnswer>;
export type CheckoutAnswer = z.infer<typeof checkoutAnswer>;
