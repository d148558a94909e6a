import { act } from '@testing-library/react-native';
import { HOUSEHOLD } from '../devices/hosts';
import { deviceRows, launchHome } from '../devices/launchHome';
import { onScreen, tap } from '../user';

test('at a 30 s interval, a device that is powered off is offline within 70 s', async () => {
  const home = await launchHome(HOUSEHOLD);
  await home.scan();
  await act(() => home.app.settings.update({ monitorIntervalSec: 30 }));
  await tap(/^Monitoring/);
  // The worst moment: the device has only just answered a round.
  await home.wait(0.1);

  home.hosts.delete('192.168.1.20');
  await home.wait(70);

  expect(deviceRows().filter(row => row.includes('Offline'))).toEqual([
    expect.stringContaining('192.168.1.20'),
  ]);
  await tap('Activity');
  expect(await onScreen().findByLabelText(/^pi-lab, Went offline/)).toBeOnTheScreen();
});
