import { HOUSEHOLD } from '../devices/hosts';
import { launchHome } from '../devices/launchHome';
import { FakeNetworkStatus, MOBILE_DATA } from '../fakes/FakeNetworkStatus';
import { see } from '../user';

test('on mobile data alone, Scan asks for Wi-Fi and sends nothing', async () => {
  const home = await launchHome(HOUSEHOLD, { networkStatus: new FakeNetworkStatus([MOBILE_DATA]) });

  await home.scan();

  await see('Connect to Wi-Fi to scan.');
  expect(home.engine.sent).toEqual([]);
});
