import { LIFETIME_CODE } from '../../../test/fakes/FakePurchases';
import { launchApp } from '../../../test/launchApp';
import { fill, onScreen, see, tap, tapBarButton } from '../../../test/user';
import { codeText } from '../purchaseCode';

async function openRestore() {
  await tapBarButton('Settings');
  await tap('Restore purchases');
}

async function restoreWith(typed) {
  await openRestore();
  await fill('Purchase code', typed);
  await tap('Restore');
}

test('the kept code restores Pro without a question', async () => {
  const { platform } = await launchApp();
  platform.purchases.record({ source: 'lifetime' });

  await openRestore();

  expect(await see('Pro is on')).toBeOnTheScreen();
});

test('a pasted code restores Pro', async () => {
  const { app, platform } = await launchApp();
  platform.clipboard.text = ` ${codeText(LIFETIME_CODE).toLowerCase()}\n`;
  await openRestore();

  await tap('Paste');
  await tap('Restore');

  expect(app.pro.entitlement.isPro).toBe(true);
});

test('a wrong code stays in the field to be corrected', async () => {
  await launchApp();

  await restoreWith('X'.repeat(28));

  await see('No purchase has this code.');
  expect(onScreen().getByLabelText('Purchase code')).toHaveDisplayValue('X'.repeat(28));
});

test('a code that is too short is not sent', async () => {
  const { platform } = await launchApp();

  await restoreWith('ABCD');

  await see('A purchase code has 28 letters and digits, not 4.');
  expect(platform.purchases.requests).toBe(0);
});

test('an unavailable store is not mistaken for a missing purchase', async () => {
  const { platform } = await launchApp({ pro: true });
  platform.purchases.available = false;

  await openRestore();

  expect(await see('Store unavailable, try again')).toBeOnTheScreen();
});

test('a checkout that was left open does not stand in the way of a code', async () => {
  const { app, platform } = await launchApp();
  platform.purchases.record({ payment: 'atCheckout' });

  await restoreWith(LIFETIME_CODE);

  expect(app.pro.entitlement.isPro).toBe(true);
});
