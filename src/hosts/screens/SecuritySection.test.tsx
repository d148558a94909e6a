import { launchOnHosts } from '../../../test/login/launchOnHosts';
import { onScreen, tap, tapBarButton } from '../../../test/user';

const LOCK = /^Biometric lock/;

async function tapLock({ userUnlocks }) {
  const { platform } = await launchOnHosts([{ password: 'secret' }]);
  platform.secrets.userUnlocks = userUnlocks;
  await tapBarButton('Settings');
  await tap(LOCK);
}

test('the lock turns off once the user has unlocked', async () => {
  await tapLock({ userUnlocks: true });

  expect(onScreen().getByLabelText(LOCK)).not.toBeChecked();
});

test('the lock stays on when the user does not unlock', async () => {
  await tapLock({ userUnlocks: false });

  expect(onScreen().getByLabelText(LOCK)).toBeChecked();
});
