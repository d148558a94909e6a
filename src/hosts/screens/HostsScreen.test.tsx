import { act, fireEvent } from '@testing-library/react-native';
import { launchApp } from '../../../test/launchApp';
import { launchOnHosts } from '../../../test/login/launchOnHosts';
import { fill, onScreen, openTab, see, tap } from '../../../test/user';

const NAS = { label: 'NAS', host: '::1', port: 2222, password: 'secret' };
const row = () => onScreen().queryByLabelText(/^NAS, /);

async function launchAfterLapse() {
  const { platform } = await launchOnHosts([NAS]);
  await act(async () => platform.purchases.lapse());
}

test('a free user sees an offer that leads to the paywall, and no way to add a host', async () => {
  await launchApp();
  await openTab('Hosts');
  expect(onScreen().queryByLabelText('Add host')).toBeNull();

  await tap('See Pro plans');

  expect(await see(/with Pro/)).toBeVisible();
});

test('a row shows the label, the address and how the host logs in', async () => {
  await launchOnHosts([NAS]);

  expect(row()).toHaveAccessibleName('NAS, demo@[::1]:2222, Password');
});

test('the button behind a row deletes its host once the user confirms', async () => {
  const { platform } = await launchOnHosts([NAS]);

  await tap('Delete NAS');

  expect(platform.dialogs.asked).toMatchObject([{ title: 'Delete NAS?' }]);
  expect(await see('No hosts yet.')).toBeVisible();
});

test('a host stays when the user does not confirm', async () => {
  const { platform } = await launchOnHosts([NAS]);
  platform.dialogs.userAgrees = false;

  await tap('Delete NAS');

  expect(row()).toBeVisible();
});

test('a screen reader deletes a host without the swipe', async () => {
  await launchOnHosts([NAS]);

  fireEvent(row(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(await see('No hosts yet.')).toBeVisible();
});

test('a long list can be searched', async () => {
  const others = Array.from({ length: 6 }, (_, index) => ({ label: `Pi ${index}` }));
  await launchOnHosts([...others, NAS]);

  await fill('Search hosts', ' nas');

  expect(onScreen().getAllByLabelText(/Password$/)).toHaveLength(1);
  expect(row()).toBeVisible();
});

test('after a lapse hosts are listed under the offer, and cannot be edited', async () => {
  await launchAfterLapse();

  expect(await see('SSH is part of Pro')).toBeVisible();
  expect(row()).toBeVisible();
  expect(onScreen().queryByLabelText('Edit NAS')).toBeNull();
});

test('after a lapse a tap on a host leads to the paywall', async () => {
  await launchAfterLapse();

  await tap(/^NAS, /);

  expect(await see(/with Pro/)).toBeVisible();
});
