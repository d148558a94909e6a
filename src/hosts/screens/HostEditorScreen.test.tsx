import { launchOnHosts } from '../../../test/login/launchOnHosts';
import { withEngine } from '../../../test/login/withEngine';
import { fill, onScreen, see, tap, tapBarButton } from '../../../test/user';

const engine = withEngine();
const field = label => onScreen().getByLabelText(label);

async function openEditor() {
  const launched = await launchOnHosts([], { engine: engine() });
  await tap('Add host');
  return launched;
}

async function editNas() {
  const launched = await launchOnHosts([{ label: 'NAS', password: 'secret' }]);
  await tap('Edit NAS');
  return launched;
}

test('a saved host shows in the list', async () => {
  await openEditor();
  await fill('Host', 'nas.local');
  await fill('Username', 'admin');

  await tap('Save');

  expect(await see('admin@nas.local:22')).toBeVisible();
});

test('a pasted ssh command fills the fields', async () => {
  await openEditor();

  await fill('Host', 'ssh pi@raspberrypi.local -p 2222');

  expect(field('Host')).toHaveDisplayValue('raspberrypi.local');
  expect(field('Username')).toHaveDisplayValue('pi');
  expect(field('Port')).toHaveDisplayValue('2222');
});

test('a user and a port typed into the host field are left alone until the save', async () => {
  await openEditor();
  for (const letter of 'pi@nas:2222') await fill('Host', field('Host').props.value + letter);

  await tap('Save');

  expect(await see('pi@nas:2222')).toBeVisible();
});

test('every wrong field says what is wrong', async () => {
  await openEditor();
  await fill('Host', '192.168.1.256');
  await fill('Port', '70000');

  await tap('Save');

  expect(await see('256 is too large. Each number is 0 to 255.')).toBeVisible();
  expect(await see('A port is a number from 1 to 65535.')).toBeVisible();
  expect(await see('Enter the username to log in with.')).toBeVisible();
});

test.each(['Host', 'Username', 'Password', 'Start command'])(
  'the %s field takes what is typed uncorrected',
  async label => {
    await openEditor();

    expect(field(label).props).toMatchObject({
      autoCapitalize: 'none',
      autoCorrect: false,
      keyboardType: 'ascii-capable',
      smartInsertDelete: false,
      spellCheck: false,
    });
  },
);

test('closing after typing asks first', async () => {
  const { platform } = await openEditor();
  platform.dialogs.userAgrees = false;
  await fill('Host', 'nas');

  await tapBarButton('Close');

  expect(platform.dialogs.asked).toMatchObject([{ title: 'Discard changes?' }]);
  expect(field('Host')).toHaveDisplayValue('nas');
});

test('closing an untouched host asks nothing', async () => {
  const { platform } = await editNas();

  await tapBarButton('Close');

  expect(platform.dialogs.asked).toEqual([]);
});

test('a saved password is never put back into its field', async () => {
  await editNas();

  expect(field('Password')).toHaveDisplayValue('');
});

test('a saved password can be forgotten', async () => {
  const { app } = await editNas();

  await tap('Forget the saved password');
  await tap('Save');

  expect(app.hosts.saved.all[0].passwordId).toBeUndefined();
});

test('a key generated here is chosen, and its public half can be copied', async () => {
  const { app, platform } = await openEditor();
  await fill('Host', 'pi@nas');

  await tap('With a key');
  await tap('Generate a key');
  await tap('Copy public key');
  await tap('Save');

  expect(platform.clipboard.text).toMatch(/^ssh-ed25519 \S+ Lanterm-key$/);
  expect(app.hosts.saved.all).toMatchObject([{ authType: 'key', keyId: app.hosts.keys.all[0].id }]);
});

test('a save that fails says so and keeps what was typed', async () => {
  const { platform } = await openEditor();
  await fill('Host', 'pi@nas');
  platform.storage.writesLeft = 0;

  await tap('Save');

  expect(await see('That could not be saved.')).toBeVisible();
  expect(field('Host')).toHaveDisplayValue('nas');
});

test('on a phone with no passcode the user can turn the lock off and save', async () => {
  const { platform } = await openEditor();
  platform.secrets.hasPasscode = false;
  await fill('Host', 'pi@nas');
  await fill('Password', 'secret');
  await tap('Save');
  await see('This phone has no passcode.');

  await tap('Turn off the lock');
  await tap('Save');

  expect(await see('pi@nas:22')).toBeVisible();
});
