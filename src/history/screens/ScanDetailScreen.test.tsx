import { HOUSEHOLD } from '../../../test/devices/hosts';
import { deviceRows, launchHome } from '../../../test/devices/launchHome';
import { openTab, see, tap } from '../../../test/user';

const FIRST_SCAN = /Completed$/;

async function openHistoryAfterAMove(options) {
  const home = await launchHome(HOUSEHOLD, options);
  await home.scan();
  home.move('192.168.1.20', '192.168.1.35');
  await home.scan();
  await openTab('History');
  return home;
}

test('a scan shows what has changed since the one before', async () => {
  await openHistoryAfterAMove();

  await tap(/1 moved$/);

  await see('Moved from 192.168.1.20 to 192.168.1.35');
});

test('a scan shows its devices as they were', async () => {
  await openHistoryAfterAMove();

  await tap(FIRST_SCAN);

  expect(deviceRows()).toContainEqual(expect.stringContaining('pi-lab, 192.168.1.20'));
});

test('a Pro user exports a snapshot as it was', async () => {
  const home = await openHistoryAfterAMove({ pro: true });
  await tap(FIRST_SCAN);

  await tap('Export CSV');

  expect(home.platform.sharing.files[0].text).toContain('192.168.1.20,pi-lab');
});

test('the export leads a free user to the paywall', async () => {
  await openHistoryAfterAMove();
  await tap(FIRST_SCAN);

  await tap('Export CSV');

  await see('Lanterm Pro');
});
