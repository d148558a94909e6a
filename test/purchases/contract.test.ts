import { createDemoPurchases, DEMO_CODE } from '../../dev/purchases/createDemoPurchases';
import { FakePurchases, LIFETIME_CODE } from '../fakes/FakePurchases';
import { phoneOn } from './phoneOn';
import { storeForTests } from './storeForTests';

const store = storeForTests();

const PROVIDERS = {
  demo: () => ({
    provider: createDemoPurchases(),
    pay: () => undefined,
    lifetimeCode: async () => DEMO_CODE,
  }),
  fake() {
    const provider = new FakePurchases();
    return { provider, pay: () => provider.pay(), lifetimeCode: async () => LIFETIME_CODE };
  },
  real() {
    const { purchases, links } = phoneOn(store.server.url);
    return {
      provider: purchases,
      pay: () => store.orderAt(links.opened.at(-1)).pay(),
      lifetimeCode: async () => (await store.buy('lifetime')).code,
    };
  },
};

function setUp(name) {
  const subject = PROVIDERS[name]();
  const updates = [];
  const stopListening = subject.provider.onUpdate(update => updates.push(update));
  async function buy(product) {
    await subject.provider.purchase(product);
    subject.pay();
    await subject.provider.restore();
    return updates.at(-1);
  }
  return { ...subject, updates, stopListening, buy };
}

describe.each(['demo', 'fake', 'real'])('the %s provider', name => {
  test('offers three plans, of which the yearly one has a trial', async () => {
    expect(await setUp(name).provider.loadProducts()).toEqual([
      { id: 'yearly', price: '$19.99', amount: 1999, trialDays: 7 },
      { id: 'monthly', price: '$2.99', amount: 299, trialDays: 0 },
      { id: 'lifetime', price: '$49.99', amount: 4999, trialDays: 0 },
    ]);
  });

  test.each([
    ['monthly', 'monthly', 30],
    ['yearly', 'trial', 7],
  ])('turns buying %s into %s, to renew in %i days', async (product, source, days) => {
    const entitlement = await setUp(name).buy(product);

    expect(entitlement).toMatchObject({ source, subscription: 'renewing', payment: 'settled' });
    expect((Date.parse(entitlement.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(days);
  });

  test('gives a lifetime purchase no expiry', async () => {
    const { source, expiresAt } = await setUp(name).buy('lifetime');

    expect([source, expiresAt]).toEqual(['lifetime', undefined]);
  });

  test('refuses a second subscription', async () => {
    const { provider, buy } = setUp(name);
    await buy('monthly');

    expect(await provider.purchase('yearly')).toBe('alreadyBought');
  });

  test('moves a subscriber up to lifetime under the same code', async () => {
    const { provider, buy } = setUp(name);
    await buy('monthly');
    const code = await provider.keptCode();

    expect((await buy('lifetime')).source).toBe('lifetime');
    expect(await provider.keptCode()).toBe(code);
  });

  test('has nothing to restore on a new phone', async () => {
    const { provider, updates } = setUp(name);

    expect(await provider.restore()).toBe('noCode');
    expect(updates).toEqual([]);
  });

  test("restores another phone's purchase, and keeps its code", async () => {
    const { provider, updates, lifetimeCode } = setUp(name);
    const code = await lifetimeCode();

    expect(await provider.restore(code)).toBe('restored');
    expect(updates.at(-1).source).toBe('lifetime');
    expect(await provider.keptCode()).toBe(code);
  });

  test('grants nothing for a code that nobody bought', async () => {
    const { provider, updates } = setUp(name);

    expect(await provider.restore('X'.repeat(28))).toBe('unknownCode');
    expect(updates).toEqual([]);
  });

  test('tells a listener nothing once it has stopped listening', async () => {
    const { buy, updates, stopListening } = setUp(name);

    stopListening();
    await buy('lifetime');

    expect(updates).toEqual([]);
  });
});

// The demo has no checkout page: its purchases succeed at once.
describe.each(['fake', 'real'])('the checkout of the %s provider', name => {
  test('grants nothing before it is paid', async () => {
    const { provider, updates } = setUp(name);

    expect(await provider.purchase('lifetime')).toBe('started');
    await provider.restore();

    expect(updates.at(-1)).toMatchObject({ source: 'none', payment: 'atCheckout' });
  });

  test('can be cancelled', async () => {
    const { provider, updates } = setUp(name);
    await provider.purchase('lifetime');

    await provider.cancelCheckout();

    expect(updates.at(-1)).toMatchObject({ source: 'none', payment: 'settled' });
  });

  test('keeps a payment that was made just before it was cancelled', async () => {
    const { provider, pay, updates } = setUp(name);
    await provider.purchase('lifetime');

    pay();
    await provider.cancelCheckout();

    expect(updates.at(-1).source).toBe('lifetime');
  });
});
