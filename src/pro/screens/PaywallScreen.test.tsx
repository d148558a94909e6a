import { act } from '@testing-library/react-native';
import { FakePurchases } from '../../../test/fakes/FakePurchases';
import { launchApp } from '../../../test/launchApp';
import { onScreen, openTab, see, tap, tapBarButton } from '../../../test/user';

const TRIAL = 'Start 7-day free trial';

async function openPaywall(purchases = new FakePurchases()) {
  const { app, platform } = await launchApp({ purchases });
  await tapBarButton('Settings');
  await tap('Get Pro');
  const comeBack = () => act(async () => platform.appState.set('active'));
  return { app, purchases, comeBack };
}

test('the paywall offers three plans with their prices', async () => {
  await openPaywall();
  await see(TRIAL);

  const plans = onScreen().getAllByRole('radio');

  expect(plans.map(plan => plan.props.accessibilityLabel)).toEqual([
    'Yearly, $19.99 a year, First 7 days free',
    'Monthly, $2.99 a month, Cancel at any time',
    'Lifetime, $49.99 once, No subscription',
  ]);
});

test("the trial's terms are shown with its button", async () => {
  await openPaywall();

  expect(await see(/^Free for 7 days, then \$19.99 a year until you cancel/)).toBeOnTheScreen();
});

test('someone who has had their trial is not promised another', async () => {
  const purchases = new FakePurchases();
  purchases.record({ trialUsed: true });

  await openPaywall(purchases);

  expect(await see('Subscribe for $19.99 a year')).toBeOnTheScreen();
});

test('paying in the browser and coming back gives the chosen plan', async () => {
  const { app, purchases, comeBack } = await openPaywall();
  await tap(/^Lifetime/);
  await tap('Buy for $49.99');
  await see('Finish in your browser');

  purchases.pay();
  await comeBack();

  await see('Pro is on');
  expect(app.pro.entitlement.current.source).toBe('lifetime');
});

test('cancelling a checkout leads back to the plans, without Pro', async () => {
  const { app } = await openPaywall();
  await tap(TRIAL);

  await tap('Cancel checkout');

  await see(TRIAL);
  expect(app.pro.entitlement.isPro).toBe(false);
});

test.each([
  ['processing', 'Your payment is on its way'],
  ['failed', 'Your last payment did not go through'],
])('a payment that is %s is explained', async (payment, explanation) => {
  const { purchases, comeBack } = await openPaywall();
  await tap(TRIAL);

  purchases.record({ payment });
  await comeBack();

  expect(await see(explanation)).toBeOnTheScreen();
});

test('a declined renewal comes with the way to mend it', async () => {
  const purchases = new FakePurchases();
  purchases.record({ payment: 'failed', subscription: 'renewing' });

  await openPaywall(purchases);

  expect(await see('Update payment method')).toBeOnTheScreen();
});

test('an unavailable store can be tried again', async () => {
  const purchases = new FakePurchases();
  purchases.available = false;
  await openPaywall(purchases);
  await see('Store unavailable, try again');

  purchases.available = true;
  await tap('Try again');

  expect(await see(TRIAL)).toBeOnTheScreen();
});

test('a store that fails at the tap on Buy says so', async () => {
  const { purchases } = await openPaywall();
  await see(TRIAL);
  purchases.available = false;

  await tap(TRIAL);

  expect(await see('Store unavailable, try again')).toBeOnTheScreen();
});

test('a store that fails on the return from the browser says so', async () => {
  const { purchases, comeBack } = await openPaywall();
  await tap(TRIAL);
  purchases.available = false;

  await comeBack();

  expect(await see('Store unavailable, try again')).toBeOnTheScreen();
});

test('the paywall starts with the feature that led there', async () => {
  await launchApp();
  await openTab('Hosts');

  await tap('See Pro plans');

  expect(await see('Open a terminal with Pro')).toBeOnTheScreen();
});
