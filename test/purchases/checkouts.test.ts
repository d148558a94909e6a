import { storeForTests } from './storeForTests';

const store = storeForTests();

test('the prices are whatever Stripe says', async () => {
  const [monthly] = store.stripe.ledger.all('price', { lookup_key: 'lanterm_monthly' });
  Object.assign(monthly, { unit_amount: 349, currency: 'eur' });

  const products = await (await fetch(`${store.server.url}/products`)).json();

  expect(products).toContainEqual({ id: 'monthly', price: '€3.49', amount: 349, trialDays: 0 });
});

test('a new checkout closes the one before it', async () => {
  const first = await store.checkOut('monthly');

  await store.checkOut('yearly', first.code);

  expect(first.order.session.status).toBe('expired');
});

test('of many checkouts asked for at once, one stays open', async () => {
  const { code } = await store.checkOut('monthly');

  await Promise.all(['monthly', 'yearly', 'lifetime'].map(plan => store.checkOut(plan, code)));

  expect(store.stripe.ledger.all('checkout.session', { status: 'open' })).toHaveLength(1);
});

test('a second subscription is refused before any event has told of the first', async () => {
  const { code, order } = await store.checkOut('monthly');
  order.pay();

  expect((await store.checkOut('yearly', code)).order).toBeUndefined();
});

test('nothing is sold while a bank debit is on its way', async () => {
  const { code, order } = await store.checkOut('monthly');
  order.startBankDebit();

  expect((await store.checkOut('lifetime', code)).order).toBeUndefined();
});

test('nothing is sold to someone who has Pro for life', async () => {
  const { code } = await store.buy('lifetime');

  expect((await store.checkOut('lifetime', code)).order).toBeUndefined();
});

test('a subscription stops renewing when lifetime is paid', async () => {
  const { code, order } = await store.buy('monthly');

  await store.buy('lifetime', code);

  expect(order.subscription.cancel_at_period_end).toBe(true);
});

test('a subscription renews as before while lifetime is not yet paid', async () => {
  const { code } = await store.buy('monthly');

  (await store.checkOut('lifetime', code)).order.startBankDebit();

  expect((await store.entitlement(code)).subscription).toBe('renewing');
});

test('after a refund of lifetime, what is left of the subscription still counts', async () => {
  const { code } = await store.buy('monthly');
  const { order } = await store.buy('lifetime', code);

  order.refund();
  await store.deliverEvents();

  expect((await store.entitlement(code)).source).toBe('monthly');
});

test('a new plan ends the subscription whose payment had failed', async () => {
  const { code, order } = await store.buy('monthly');
  order.renewalFails();

  await store.buy('yearly', code);

  expect(order.subscription.status).toBe('canceled');
});

test('a failed renewal is not retried while the payment for a new plan is on its way', async () => {
  const { code, order } = await store.buy('monthly');
  order.renewalFails();

  (await store.checkOut('lifetime', code)).order.startBankDebit();
  await store.deliverEvents();

  expect(order.subscription.status).toBe('canceled');
});

test('a code gets one free trial', async () => {
  const { code, order } = await store.buy('yearly');
  order.end();

  await store.buy('yearly', code);

  expect((await store.entitlement(code)).source).toBe('yearly');
});

test('an abandoned checkout does not use up the trial', async () => {
  const { code } = await store.checkOut('yearly');

  await store.buy('yearly', code);

  expect((await store.entitlement(code)).source).toBe('trial');
});

test('a client cannot choose its own code', async () => {
  const chosen = '0'.repeat(28);

  expect((await store.checkOut('monthly', chosen)).code).not.toBe(chosen);
});

test.each([
  ['an unknown product', { product: 'weekly' }],
  ['a malformed code', { product: 'monthly', code: "' OR 1=1" }],
  ['a body that is not JSON', '{"product":'],
])('a checkout with %s is a bad request', async (_, body) => {
  expect((await store.server.post('/checkout', body)).status).toBe(400);
});
