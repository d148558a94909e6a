import { waitUntil } from '../lan/harness/waitUntil';
import { storeForTests } from './storeForTests';

const store = storeForTests();

const WRONG_CODE = 'X'.repeat(28);
const CLIENT = '203.0.113.77';

/** The header with which a proxy names its client. */
const from = address => ({ 'X-Forwarded-For': address });

async function ask(code, address, server = store.server) {
  return (await server.post('/entitlement', { code }, from(address))).body.kind;
}

function guessTenTimes(address, server = store.server) {
  return Promise.all(Array.from({ length: 10 }, () => ask(WRONG_CODE, address, server)));
}

test('ten wrong guesses are answered, and the next is not', async () => {
  expect(await guessTenTimes(CLIENT)).toEqual(Array(10).fill('unknownCode'));
  expect(await ask(WRONG_CODE, CLIENT)).toBe('tooManyTries');
});

test.each(['/entitlement', '/checkout', '/checkout/cancel', '/portal'])(
  'past the limit, %s does not show that a guess was right',
  async path => {
    const { code } = await store.buy('lifetime');
    await guessTenTimes(CLIENT);

    const answer = await store.server.post(path, { code, product: 'monthly' }, from(CLIENT));

    expect(answer.status).toBe(429);
  },
);

test("one client's guesses do not lock another out", async () => {
  const { code } = await store.buy('lifetime');
  await guessTenTimes(CLIENT);

  expect(await ask(code, '203.0.113.78')).toBe('found');
});

test('the limit holds across servers', async () => {
  await guessTenTimes(CLIENT);

  expect(await ask(WRONG_CODE, CLIENT, await store.startServer())).toBe('tooManyTries');
});

test('all the addresses of one IPv6 network count as one client', async () => {
  await guessTenTimes('2001:db8:0:1::1');

  expect(await ask(WRONG_CODE, '2001:db8:0:1::2')).toBe('tooManyTries');
});

test('an address that a client puts before its own is ignored', async () => {
  await guessTenTimes(CLIENT);

  expect(await ask(WRONG_CODE, `198.51.100.1, ${CLIENT}`)).toBe('tooManyTries');
});

test('only a trusted proxy may name the client', async () => {
  const server = await store.startServer({ trustedProxies: '192.0.2.1' });
  await guessTenTimes(CLIENT, server);

  expect(await ask(WRONG_CODE, '198.51.100.1', server)).toBe('tooManyTries');
});

test('one client gets twenty new codes and no more', async () => {
  const checkOut = () => store.server.post('/checkout', { product: 'monthly' });
  for (let made = 0; made < 20; made++) await checkOut();

  expect((await checkOut()).status).toBe(429);
  expect(store.stripe.ledger.all('customer')).toHaveLength(20);
});

test("one client's 120th request in a minute is its last", async () => {
  const { code } = await store.buy('lifetime');
  await ask(code, CLIENT);
  await store.database.query(`UPDATE rate_limits SET points = 119 WHERE key LIKE 'requests:%'`);

  expect([await ask(code, CLIENT), await ask(code, CLIENT)]).toEqual(['found', 'tooManyTries']);
});

test('the database holds neither a code nor a client address', async () => {
  const { code } = await store.buy('lifetime');
  await ask(WRONG_CODE, CLIENT);

  const rows = await store.database.query(
    `SELECT encode(code_hash, 'escape'), buyers::text, rate_limits::text FROM buyers, rate_limits`,
  );

  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${CLIENT}`));
});

test('the log holds neither a code nor a client address, even when requests fail', async () => {
  const { code } = await store.checkOut('monthly');
  await ask(code, CLIENT);
  await store.server.post(`/nowhere/${code}`, {}, from(CLIENT));
  await store.server.post('/entitlement', `{"code":${code}`, from(CLIENT));
  store.stripe.refuses = parameters => 'success_url' in parameters;

  await store.server.post('/checkout', { code, product: 'yearly' }, from(CLIENT));
  await waitUntil("Stripe's refusal is logged", () => store.server.log().includes('success_url'));

  expect(store.server.log()).not.toMatch(new RegExp(`${code}|${CLIENT}`));
});
