import { when } from 'mobx';
import { loadApp } from '../loadApp';
import { phoneOn } from './phoneOn';
import { storeForTests } from './storeForTests';

const store = storeForTests();

async function openApp(parts = {}) {
  const { app, platform } = await loadApp(phoneOn(store.server.url, parts));
  await when(() => app.pro.entitlement.check !== 'running');
  const lastOrder = () => store.orderAt(platform.links.opened.at(-1));
  async function comeBack() {
    platform.appState.set('active');
    await when(() => app.pro.entitlement.check !== 'running');
  }
  return { ...app.pro, app, platform, lastOrder, comeBack };
}

async function appThatBought(product) {
  const opened = await openApp();
  await opened.purchase.buy(product);
  const order = opened.lastOrder().pay();
  await opened.comeBack();
  return { ...opened, order };
}

test('coming back from a paid checkout turns Pro on', async () => {
  const { entitlement, purchase, lastOrder, comeBack } = await openApp();
  await purchase.buy('yearly');
  lastOrder().pay();

  await comeBack();

  expect(entitlement.isPro).toBe(true);
});

test('a double tap on Buy opens one checkout', async () => {
  const { purchase, platform } = await openApp();

  await Promise.all([purchase.buy('lifetime'), purchase.buy('lifetime')]);

  expect(platform.links.opened).toHaveLength(1);
});

test('an abandoned checkout leaves Pro off', async () => {
  const { entitlement, purchase } = await openApp();

  await purchase.buy('yearly');
  await entitlement.verify();

  expect([entitlement.check, entitlement.isPro]).toEqual(['idle', false]);
});

test('a refused payment leaves Pro off', async () => {
  const { entitlement, purchase, lastOrder } = await openApp();
  await purchase.buy('monthly');

  lastOrder().startBankDebit().bankDebitFails();
  await entitlement.verify();

  expect([entitlement.current.payment, entitlement.isPro]).toEqual(['failed', false]);
});

test('an app that is killed as the checkout opens finds the payment at its next launch', async () => {
  const { app, purchase, platform } = await openApp();
  const checkoutUrl = await new Promise(resolve => {
    platform.links.open = url => new Promise(() => resolve(url));
    void purchase.buy('lifetime');
  });
  app.dispose();
  store.orderAt(checkoutUrl).pay();

  const { entitlement } = await openApp({ secrets: platform.secrets });

  expect(entitlement.isPro).toBe(true);
});

test('no checkout opens when the keychain cannot keep the code', async () => {
  const { purchase, platform } = await openApp();
  platform.secrets.writesLeft = 0;

  await purchase.buy('lifetime');

  expect(purchase.state).toEqual({ kind: 'failed', problem: 'keychainFailed' });
  expect(platform.links.opened).toEqual([]);
});

test('a keychain that cannot be read keeps the code that it has', async () => {
  const { purchase, platform } = await appThatBought('monthly');
  const before = new Map(platform.secrets.items);
  platform.secrets.read = async () => ({ kind: 'failed', message: 'The phone is locked.' });

  await purchase.buy('lifetime');

  expect(platform.secrets.items).toEqual(before);
});

test('the code is outside the biometric lock', async () => {
  const { platform } = await appThatBought('lifetime');

  expect(platform.secrets.items.get('purchase-code').locked).toBe(false);
});

test('the purchase outlives clearing all data', async () => {
  const { app, platform } = await appThatBought('lifetime');

  await app.clearAllData();

  expect((await openApp({ secrets: platform.secrets })).entitlement.isPro).toBe(true);
});

test('a typed code does not replace one whose payment is on its way', async () => {
  const { code } = await store.buy('monthly');
  const { purchase, platform, lastOrder } = await openApp();
  await purchase.buy('lifetime');
  lastOrder().startBankDebit();

  expect(await platform.purchases.restore(code)).toBe('holdsAnother');
  expect(await platform.purchases.keptCode()).not.toBe(code);
});

test('a typed code replaces one whose subscription was refunded', async () => {
  const { code } = await store.buy('lifetime');
  const { platform, order } = await appThatBought('monthly');

  order.refund();

  expect(await platform.purchases.restore(code)).toBe('restored');
});

test('a failed renewal that has since been paid is found on the next return to the app', async () => {
  const { entitlement, order, comeBack } = await appThatBought('monthly');
  order.renewalFails();
  await store.deliverEvents();
  await entitlement.verify();
  order.paymentArrives();

  await comeBack();

  expect(entitlement.isPro).toBe(true);
});

test('a typed code closes the checkout of the code that it replaces', async () => {
  const { code } = await store.buy('monthly');
  const { purchase, platform, lastOrder } = await openApp();
  await purchase.buy('lifetime');

  expect(await platform.purchases.restore(code)).toBe('restored');
  expect(lastOrder().session.status).toBe('expired');
});

test('the code of a plan that has ended restores nothing', async () => {
  const { code, order } = await store.buy('monthly');
  order.end();
  await store.deliverEvents();
  const { platform } = await openApp();

  expect(await platform.purchases.restore(code)).toBe('ended');
});

test('a subscriber is sent to their own page to manage or cancel', async () => {
  const { purchase, platform, order } = await appThatBought('monthly');

  await purchase.manageSubscription();

  expect(platform.links.opened.at(-1)).toBe(`https://billing.invalid/${order.session.customer}`);
});

test('a paying user keeps Pro while the database is down', async () => {
  const { entitlement } = await appThatBought('monthly');
  store.relay.goDown();

  await entitlement.verify();

  expect([entitlement.check, entitlement.isPro]).toEqual(['failed', true]);
});
