import fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { appRoutes } from './appRoutes';
import { withoutCodes } from './codes';
import { migrate, openPool } from './database';
import type { Gateway } from './Gateway';
import { paidPageRoutes } from './paidPageRoutes';
import { RateLimits, TooManyTries } from './RateLimits';
import type { Settings } from './settings';
import { Shop } from './Shop';
import { webhookRoute } from './webhookRoute';

/** Brings the database up to date, and gives a server that is ready to listen. */
export async function createServer(
  settings: Pick<Settings, 'ADDRESS_SECRET' | 'DATABASE_URL' | 'PUBLIC_URL' | 'TRUSTED_PROXIES'>,
  gateway: Gateway,
): Promise<FastifyInstance> {
  await migrate(settings.DATABASE_URL);
  const pool = openPool(settings.DATABASE_URL);
  const shop = new Shop(pool, gateway, settings.PUBLIC_URL);
  const limits = new RateLimits(pool, settings.ADDRESS_SECRET);

  const server = fastify({
    logger: true,
    // Fastify's own lines hold the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);
  server.addHook('onResponse', logAnswer);
  server.addHook('onSend', async (_request, reply) => {
    // A connection that was kept alive would hold up a shutdown.
    if (!server.server.listening) reply.header('Connection', 'close');
  });
  server.addHook('onClose', () => pool.end());

  server.get('/health', async () => {
    await pool.query('SELECT');
    return { healthy: true };
  });
  await server.register(appRoutes, { gateway, limits, shop });
  await server.register(webhookRoute, { gateway, shop });
  await server.register(paidPageRoutes);
  return server;
}

async function logAnswer(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const route = request.routeOptions.url;
  request.log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
}

function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): unknown {
  if (error instanceof TooManyTries) return reply.code(429).send({ kind: 'tooManyTries' });
  // Stripe's errors have a status too, but it is about our request and not the client's.
  const status = error.code?.startsWith('FST_') ? error.statusCode : undefined;
  if (status && status < 500) return reply.code(status).send({ error: error.message });
  request.log.error(withoutCodes(error.stack ?? error.message));
  return reply.code(503).send({ error: 'The store is unavailable.' });
}
