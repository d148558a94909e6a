import { act } from '@testing-library/react-native';
import { addHost } from '../../../test/addHost';
import { launchApp } from '../../../test/launchApp';
import { encryptedKey } from '../../../test/login/encryptedKey';
import { withEngine } from '../../../test/login/withEngine';
import { fill, see, tap, tapBarButton } from '../../../test/user';

const engine = withEngine();
const pair = encryptedKey('open sesame');

async function openKeys({ pro = true } = {}) {
  const launched = await launchApp({ pro, engine: engine() });
  await tapBarButton('Settings');
  await tap('Keys');
  return launched;
}

test('a generated key opens with its public half', async () => {
  await openKeys();

  await tap('Generate a key');

  expect(await see(/^ssh-ed25519 /)).toBeVisible();
});

test('a key can be renamed', async () => {
  await openKeys();
  await tap('Generate a key');

  await fill('Name', 'Phone');
  await tapBarButton('Back');

  expect(await see('Phone')).toBeVisible();
});

test('a pasted key is imported once its passphrase is given', async () => {
  const { platform } = await openKeys();
  platform.clipboard.text = pair.private;
  await tap('Import a key');
  await tap('Paste');
  await tap('Import');
  await see('This key has a passphrase. Enter it.');

  await fill('Passphrase', 'open sesame');
  await tap('Import');

  expect(await see('Imported key')).toBeVisible();
});

test('a public key pasted by mistake is named as such', async () => {
  await openKeys();
  await tap('Import a key');

  await fill('Private key', pair.public);
  await tap('Import');

  expect(await see(/^That is a public key/)).toBeVisible();
});

test('deleting a key names the hosts that use it', async () => {
  const { app, platform } = await openKeys();
  await tap('Generate a key');
  await see('Public key');
  await act(() => addHost(app, { label: 'Attic NAS', keyId: app.hosts.keys.all[0].id }));

  await tap('Delete key');

  expect(platform.dialogs.asked[0].message).toContain('Attic NAS');
  expect(await see('No keys yet.')).toBeVisible();
});

test.each(['Generate a key', 'Import a key'])(
  '%s leads a free user to the paywall',
  async label => {
    await openKeys({ pro: false });

    await tap(label);

    expect(await see(/with Pro/)).toBeVisible();
  },
);
