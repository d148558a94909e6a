import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  checkoutAnswer,
  checkoutRequest,
  codeRequest,
  entitlementAnswer,
  productsAnswer,
  type EntitlementAnswer,
} from '../src/pro/protocol';
import type { Gateway } from './Gateway';
import type { RateLimits } from './RateLimits';
import type { Buyer, Shop } from './Shop';

interface Options {
  gateway: Gateway;
  limits: RateLimits;
  shop: Shop;
}

/** What the app calls. A code travels in a body, never in an address, where it would be logged. */
export const appRoutes: FastifyPluginAsyncZod<Options> = async (server, options) => {
  const { gateway, limits, shop } = options;
  const aboutCode = { schema: { body: codeRequest, response: { 200: entitlementAnswer } } };

  async function findBuyer(code: string, address: string): Promise<Buyer | undefined> {
    await limits.check('wrongCodes', address);
    const buyer = await shop.find(code);
    if (!buyer) await limits.count('wrongCodes', address);
    return buyer;
  }

  async function addBuyer(address: string): Promise<Buyer> {
    await limits.count('newCodes', address);
    return shop.addBuyer();
  }

  server.addHook('onRequest', request => limits.count('requests', request.ip));

  server.get('/products', { schema: { response: { 200: productsAnswer } } }, () =>
    gateway.products(),
  );

  server.post(
    '/checkout',
    { schema: { body: checkoutRequest, response: { 200: checkoutAnswer } } },
    async ({ body, ip }) => {
      const known = body.code === undefined ? undefined : await findBuyer(body.code, ip);
      return shop.checkout(known ?? (await addBuyer(ip)), body.product);
    },
  );

  server.post('/checkout/cancel', aboutCode, async ({ body, ip }): Promise<EntitlementAnswer> => {
    const buyer = await findBuyer(body.code, ip);
    if (!buyer) return { kind: 'unknownCode' };
    return { kind: 'found', entitlement: await shop.cancelCheckout(buyer) };
  });

  server.post('/entitlement', aboutCode, async ({ body, ip }): Promise<EntitlementAnswer> => {
    const buyer = await findBuyer(body.code, ip);
    if (!buyer) return { kind: 'unknownCode' };
    return { kind: 'found', entitlement: await shop.entitlement(buyer) };
  });

  server.post('/portal', { schema: { body: codeRequest } }, async ({ body, ip }) => {
    const buyer = await findBuyer(body.code, ip);
    if (!buyer) return { kind: 'unknownCode' };
    return { url: await shop.openPortal(buyer) };
  });
};
