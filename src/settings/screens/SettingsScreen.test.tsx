import { HOUSEHOLD } from '../../../test/devices/hosts';
import { launchHome } from '../../../test/devices/launchHome';
import { launchApp } from '../../../test/launchApp';
import { onScreen, openTab, see, tap, tapBarButton } from '../../../test/user';

test.each(['Devices', 'Tools', 'Hosts', 'History'])('Settings opens from %s', async tab => {
  await launchApp();
  await openTab(tab);

  await tapBarButton('Settings');

  expect(await see('Monitoring interval')).toBeOnTheScreen();
});

test('the monitoring interval starts at one minute', async () => {
  await launchApp();

  await tapBarButton('Settings');

  expect(onScreen().getByLabelText('1 min')).toBeChecked();
});

test('a chosen interval survives a restart', async () => {
  const { platform } = await launchApp();
  await tapBarButton('Settings');
  await tap('30 s');

  const { app } = await launchApp(platform);

  expect(app.settings.monitorIntervalSec).toBe(30);
});

test('a setting that could not be saved says so', async () => {
  const { platform } = await launchApp();
  await tapBarButton('Settings');
  platform.storage.writesLeft = 0;

  await tap('30 s');

  expect(await see(/A change to your settings could not be saved/)).toBeOnTheScreen();
});

test('after Clear all data, Devices is as on the first day', async () => {
  const home = await launchHome(HOUSEHOLD);
  await home.scan();
  await tapBarButton('Settings');

  await tap('Clear all data');
  await see('All data has been cleared.');
  await tapBarButton('Back');

  expect(await see('No scan yet — tap Scan.')).toBeOnTheScreen();
});

test('nothing is cleared unless the user confirms', async () => {
  const home = await launchHome(HOUSEHOLD);
  await home.scan();
  home.platform.dialogs.userAgrees = false;
  await tapBarButton('Settings');

  await tap('Clear all data');

  expect(home.listed).toHaveLength(4);
});
