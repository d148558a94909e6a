import { act } from '@testing-library/react-native';
import { launchApp } from '../../../test/launchApp';
import { onScreen, see, tap } from '../../../test/user';

async function denyPermission() {
  const { platform } = await launchApp({ firstLaunch: true });
  platform.networkStatus.permission = 'denied';
  await tap('Continue');
  return platform;
}

test('privacy is explained before the system asks for anything', async () => {
  const { platform } = await launchApp({ firstLaunch: true });

  await see('Everything stays on this phone');

  expect(platform.networkStatus.prompted).toBe(false);
});

test('granting the permission leads to the tabs', async () => {
  await launchApp({ firstLaunch: true });

  await tap('Continue');

  expect(onScreen().getByTestId('DevicesTab')).toBeOnTheScreen();
});

test('a refusal offers the system settings', async () => {
  const platform = await denyPermission();

  await tap('Open Settings');

  expect(platform.links.settingsOpened).toBe(true);
});

test('a user who refused can go on to the tabs', async () => {
  await denyPermission();

  await tap('Continue without it');

  expect(onScreen().getByTestId('DevicesTab')).toBeOnTheScreen();
});

test('coming back with the permission granted leads to the tabs', async () => {
  const platform = await denyPermission();

  platform.networkStatus.permission = 'granted';
  await act(async () => platform.appState.set('active'));

  expect(onScreen().getByTestId('DevicesTab')).toBeOnTheScreen();
});

test('the second launch starts on the tabs', async () => {
  const { platform } = await launchApp({ firstLaunch: true });
  await tap('Continue');

  await launchApp({ ...platform, firstLaunch: true });

  expect(onScreen().getByTestId('DevicesTab')).toBeOnTheScreen();
});
