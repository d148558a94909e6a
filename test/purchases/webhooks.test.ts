import { waitUntil } from '../lan/harness/waitUntil';
import { storeForTests } from './storeForTests';

const store = storeForTests();

async function paidButUnheardOf() {
  const { code, order } = await store.checkOut('lifetime');
  order.pay();
  return { code, order, event: store.takeEvents()[0] };
}

async function claimOfPayment() {
  const { code, order } = await store.checkOut('lifetime');
  const paid = { ...order.session, status: 'complete', payment_status: 'paid' };
  store.stripe.ledger.emit('checkout.session.completed', paid);
  return { code, event: store.takeEvents()[0] };
}

test.each([
  ['another secret', { secret: 'whsec_guessed' }],
  ['the signature of another body', { payload: '{}' }],
  ['a signature from long ago', { timestamp: 1_700_000_000 }],
])('a webhook with %s is refused and grants nothing', async (_, signing) => {
  const { code, event } = await claimOfPayment();

  expect(await store.deliver(event, signing)).toBe(400);
  expect((await store.entitlement(code)).source).toBe('none');
});

test('a webhook without a signature is refused', async () => {
  const { event } = await claimOfPayment();

  expect((await store.server.post('/webhook', event)).status).toBe(400);
});

test('even a well-signed event grants nothing that Stripe does not confirm', async () => {
  const { code, event } = await claimOfPayment();

  expect(await store.deliver(event)).toBe(200);
  expect((await store.entitlement(code)).source).toBe('none');
});

test("an event about another product's customer is accepted and left alone", async () => {
  store.stripe.ledger.emit('invoice.paid', { object: 'invoice', customer: 'cus_stranger' });
  store.stripe.requests = 0;

  expect(await store.deliver(store.takeEvents()[0])).toBe(200);
  expect(store.stripe.requests).toBe(0);
});

test('the event of a payment, coming after that of its refund, grants nothing', async () => {
  const { code, order, event } = await paidButUnheardOf();
  order.refund();
  await store.deliverEvents();

  await store.deliver(event);

  expect((await store.recordedEntitlement(code)).source).toBe('none');
});

test('a payment whose events never come is found when the app asks', async () => {
  const { code } = await paidButUnheardOf();

  expect((await store.entitlement(code)).source).toBe('lifetime');
});

test('a renewal whose events never come is found at expiry', async () => {
  const { code, order } = await store.buy('monthly');
  order.periodEnds();
  await store.deliverEvents();

  order.renew();

  expect((await store.entitlement(code)).expiresAt).toBe(order.expiresAt);
});

test('a cancellation whose event never comes is found on the return from the portal', async () => {
  const { code, order } = await store.buy('monthly');
  await store.server.post('/portal', { code });

  order.cancel();

  expect((await store.entitlement(code)).subscription).toBe('ending');
});

test('a refund whose event never comes is found a day later', async () => {
  const { code, order } = await store.buy('lifetime');
  order.refund();

  await store.database.query(`UPDATE buyers SET stale_at = stale_at - interval '24 hours'`);

  expect((await store.entitlement(code)).source).toBe('none');
});

test('a payment is recorded by the retry when a server is killed during its webhook', async () => {
  const { code, event } = await paidButUnheardOf();
  const doomed = await store.startServer();
  const paused = store.stripe.pauseNextReading();
  const delivery = store.deliver(event, { server: doomed }).catch(() => 'no answer');
  await paused;

  await doomed.stop('SIGKILL');

  expect(await delivery).toBe('no answer');
  expect(await store.deliver(event)).toBe(200);
  expect((await store.recordedEntitlement(code)).source).toBe('lifetime');
});

test('a payment is recorded by the retry when the database restarts during its webhook', async () => {
  const { code, event } = await paidButUnheardOf();
  const paused = store.stripe.pauseNextReading();
  const delivery = store.deliver(event);
  const resume = await paused;

  store.relay.goDown();
  resume();
  expect(await delivery).toBe(503);
  store.relay.comeBack();

  expect(await store.deliver(event)).toBe(200);
  expect((await store.recordedEntitlement(code)).source).toBe('lifetime');
});

test('two servers that get the same event at once both accept it, and it counts once', async () => {
  const { event } = await paidButUnheardOf();
  const servers = [store.server, await store.startServer()];

  const statuses = await Promise.all(servers.map(server => store.deliver(event, { server })));

  expect(statuses).toEqual([200, 200]);
  expect(await store.database.query('SELECT account FROM buyers')).toMatchObject([
    { account: { purchases: [{ source: 'lifetime', state: 'paid' }] } },
  ]);
});

test("a slow reading on one server does not undo another server's newer one", async () => {
  const { code, order, event } = await paidButUnheardOf();
  const other = await store.startServer();
  const paused = store.stripe.pauseNextReading();
  const slow = store.deliver(event);
  const resume = await paused;

  order.refund();
  const newer = store.deliver(store.takeEvents()[0], { server: other });
  await waitUntil('the newer one waits its turn', async () => {
    const waiting = await store.database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return waiting.length > 0;
  });
  resume();
  await Promise.all([slow, newer]);

  expect((await store.recordedEntitlement(code)).source).toBe('none');
});
