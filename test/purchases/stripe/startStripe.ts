import type { AddressInfo } from 'node:net';
import { parse } from 'node:querystring';
import fastify from 'fastify';
import { SECRET_KEY } from './keys';
import { StripeLedger } from './StripeLedger';

const list = data => ({ object: 'list', data, has_more: false });

/** The part of Stripe's API that the gateway calls, on loopback. */
export async function startStripe() {
  const ledger = new StripeLedger();
  const api = fastify({ forceCloseConnections: true });
  let pause;

  api.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => parse(body),
  );
  api.setErrorHandler((error: Error, _request, reply) =>
    reply.code(400).send({ error: { type: 'invalid_request_error', message: error.message } }),
  );
  api.addHook('preHandler', async ({ headers, body }) => {
    stripe.requests += 1;
    if (headers.authorization !== `Bearer ${SECRET_KEY}`) throw new Error('Invalid API key');
    if (stripe.refuses(body ?? {})) throw new Error(`Refused: ${JSON.stringify(body)}`);
  });
  api.addHook('onSend', async ({ url }) => {
    if (!url.startsWith('/v1/charges?') || !pause) return;
    const paused = new Promise(pause);
    pause = undefined;
    await paused;
  });
  checkoutRoutes(api, ledger);
  billingRoutes(api, ledger);
  await api.listen({ host: '127.0.0.1', port: 0 });

  const stripe = {
    ledger,
    port: (api.server.address() as AddressInfo).port,
    requests: 0,
    /** Picks the requests that fail, by their parameters. */
    refuses: (() => false) as (parameters) => boolean,
    /** Holds back the last answer of the next reading of an account. Gives the way to let it go. */
    pauseNextReading: () => new Promise<() => void>(resolve => (pause = resolve)),
    stop: () => api.close(),
  };
  return stripe;
}

function checkoutRoutes(api, ledger) {
  api.get('/v1/prices', async ({ query }) =>
    list(ledger.all('price').filter(price => Object.values(query).includes(price.lookup_key))),
  );
  api.post('/v1/customers', async () => ledger.add('customer'));
  api.post('/v1/checkout/sessions', async ({ body }) => {
    const { customer, mode, success_url } = body;
    const price = ledger.get(body['line_items[0][price]']);
    if ((mode === 'subscription') !== Boolean(price.recurring)) throw new Error('Wrong mode');
    const trialDays = Number(body['subscription_data[trial_period_days]'] ?? 0);
    const fields = { customer, mode, success_url, status: 'open', price: price.id, trialDays };
    const session = ledger.add('checkout.session', fields);
    return Object.assign(session, { url: `https://checkout.invalid/${session.id}` });
  });
  api.get('/v1/checkout/sessions', async ({ query: { limit, 'expand[0]': expand, ...wanted } }) => {
    const sessions = ledger.all('checkout.session', wanted);
    if (expand !== 'data.payment_intent') return list(sessions);
    const paymentOf = session => ledger.get(session.payment_intent) ?? null;
    return list(sessions.map(session => ({ ...session, payment_intent: paymentOf(session) })));
  });
  api.post('/v1/checkout/sessions/:id/expire', async ({ params }) => {
    const session = ledger.get(params.id);
    if (session.status !== 'open') throw new Error('Only an open session can be expired');
    return Object.assign(session, { status: 'expired' });
  });
}

function billingRoutes(api, ledger) {
  const withPayments = invoice => ({
    ...ledger.get(invoice),
    payments: list(ledger.all('invoice_payment', { invoice })),
  });

  api.get('/v1/subscriptions', async ({ query: { customer, 'expand[0]': expand } }) => {
    const listed = ledger.all('subscription', { customer }).filter(s => s.status !== 'canceled');
    if (expand !== 'data.latest_invoice.payments') return list(listed);
    return list(listed.map(s => ({ ...s, latest_invoice: withPayments(s.latest_invoice) })));
  });
  api.post('/v1/subscriptions/:id', async ({ params, body }) =>
    Object.assign(ledger.get(params.id), {
      cancel_at_period_end: body.cancel_at_period_end === 'true',
    }),
  );
  api.delete('/v1/subscriptions/:id', async ({ params }) =>
    Object.assign(ledger.get(params.id), { status: 'canceled' }),
  );
  api.get('/v1/charges', async ({ query: { customer } }) =>
    list(ledger.all('charge', { customer })),
  );
  api.get('/v1/charges/:id', async ({ params }) => ledger.get(params.id));
  api.get('/v1/disputes', async ({ query: { charge } }) => list(ledger.all('dispute', { charge })));
  api.post('/v1/billing_portal/sessions', async ({ body }) => ({
    url: `https://billing.invalid/${body.customer}`,
  }));
}
