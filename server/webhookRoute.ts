import type { FastifyPluginAsync } from 'fastify';
import type { Gateway } from './Gateway';
import type { Shop } from './Shop';

interface Options {
  gateway: Gateway;
  shop: Shop;
}

/** An event only names a customer to read afresh, so its order and its repeats do not matter. */
export const webhookRoute: FastifyPluginAsync<Options> = async (server, { gateway, shop }) => {
  // The signature is over the exact bytes.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.post<{ Body: Buffer }>('/webhook', async (request, reply) => {
    const webhook = await gateway.readWebhook(request.body, request.headers);
    if (!webhook.signed) return reply.code(400).send({ error: 'The signature is not valid.' });
    // The answer comes after the commit. Until it has one, the processor sends the event again.
    if (webhook.customerId !== undefined) await shop.onEvent(webhook.customerId);
    return { received: true };
  });
};
