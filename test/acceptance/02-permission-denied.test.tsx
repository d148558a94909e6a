import { HOUSEHOLD } from '../devices/hosts';
import { launchHome } from '../devices/launchHome';
import { FakeNetworkStatus } from '../fakes/FakeNetworkStatus';
import { openTab, see, tap } from '../user';

function launchDenied() {
  const networkStatus = new FakeNetworkStatus();
  networkStatus.permission = 'denied';
  return launchHome(HOUSEHOLD, { networkStatus });
}

test('Devices shows a permission message whose button opens the system settings', async () => {
  const home = await launchDenied();

  await see('Local network access is off.');
  await tap('Open Settings');

  expect(home.platform.links.settingsOpened).toBe(true);
});

test('no scan starts without the permission', async () => {
  const home = await launchDenied();

  await home.scan();

  expect(home.engine.sent).toEqual([]);
  await openTab('History');
  await see('No scans yet.');
});
