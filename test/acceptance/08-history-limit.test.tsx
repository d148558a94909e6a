import { act, waitFor } from '@testing-library/react-native';
import { HOUSEHOLD } from '../devices/hosts';
import { launchHome } from '../devices/launchHome';
import { onScreen, openTab, see } from '../user';

async function openHistoryAfterSixScans() {
  const home = await launchHome(HOUSEHOLD);
  for (let count = 0; count < 6; count++) await home.scan();
  await openTab('History');
  return home;
}

const scanRows = () => onScreen().getAllByText('Wi-Fi · Completed');

test('a free user with six scans sees five, and a note about Pro', async () => {
  await openHistoryAfterSixScans();

  expect(scanRows()).toHaveLength(5);
  await see('This phone keeps 1 older scan. Pro shows your full history.');
});

test('the sixth scan appears when the user gets Pro', async () => {
  const home = await openHistoryAfterSixScans();

  await act(async () => home.platform.purchases.grantPro());

  await waitFor(() => expect(scanRows()).toHaveLength(6));
});
