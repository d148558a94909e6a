import { act } from '@testing-library/react-native';
import { FakePurchases } from '../../../test/fakes/FakePurchases';
import { launchApp } from '../../../test/launchApp';
import { onScreen, see, tap, tapBarButton } from '../../../test/user';

async function openSettingsAsSubscriber() {
  const purchases = new FakePurchases(() => Date.parse('2027-01-07T12:00:00Z'));
  const expiresAt = new Date(2028, 0, 7).toISOString();
  purchases.record({ source: 'yearly', subscription: 'renewing', expiresAt });
  const { platform } = await launchApp({ purchases });
  await tapBarButton('Settings');
  return platform;
}

test('a free user sees their plan without the store being contacted', async () => {
  const { platform } = await launchApp();

  await tapBarButton('Settings');

  await see('Free plan');
  expect(platform.purchases.requests).toBe(0);
});

test('a subscriber sees when their plan renews', async () => {
  await openSettingsAsSubscriber();

  expect(await see('Yearly, renews on 7 Jan 2028')).toBeOnTheScreen();
});

test('the purchase code can be copied', async () => {
  const { clipboard } = await openSettingsAsSubscriber();

  await tap('Copy code');

  expect(clipboard.text).toBe('ABCD-1234-EFGH-5678-JKMN-90PQ-RSTV');
});

test('a cancellation shows on the return from managing the subscription', async () => {
  const { purchases, appState } = await openSettingsAsSubscriber();
  await tap('Manage or cancel subscription');

  purchases.record({ subscription: 'ending' });
  await act(async () => appState.set('active'));

  expect(await see('Yearly, ends on 7 Jan 2028')).toBeOnTheScreen();
});

test('a subscriber is offered lifetime and no second subscription', async () => {
  await openSettingsAsSubscriber();

  await tap('Switch to lifetime');

  await see('Pay $49.99 once. Your subscription then stops renewing.');
  expect(onScreen().getAllByRole('radio')).toHaveLength(1);
});
