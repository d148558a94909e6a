import { FakeKeychain } from '../../test/native/FakeKeychain';
import { keychainSecrets } from './keychainSecrets';

const LOCKED = { locked: true, reason: 'Save the password' };
const UNLOCKED = { ...LOCKED, locked: false };

let keychain;
let secrets;

beforeEach(() => {
  keychain = new FakeKeychain();
  secrets = keychainSecrets(keychain);
});

test.each(['hunter2', '', 'two\nlines "quoted" ü'])(
  'the secret %j is read back unchanged',
  async value => {
    await secrets.write('pi', value, LOCKED);

    expect(await secrets.read('pi', 'Connect')).toEqual({ kind: 'found', value });
  },
);

test('an unknown name is missing', async () => {
  expect(await secrets.read('pi', 'Connect')).toEqual({ kind: 'missing' });
});

test('the keychain itself guards a locked secret on both phones', async () => {
  await secrets.write('pi', 'hunter2', LOCKED);

  expect(keychain.items.get('pi')).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
  });
});

test('an unlocked secret is read without a prompt', async () => {
  await secrets.write('pi', 'hunter2', UNLOCKED);
  keychain.promptFailure = 'E_AUTH_CANCELED';

  expect(await secrets.read('pi', 'Connect')).toMatchObject({ kind: 'found' });
});

test('a secret never moves to another device', async () => {
  await secrets.write('pi', 'hunter2', UNLOCKED);

  expect(keychain.items.get('pi').accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
});

test('a cancelled prompt is told apart from a failure', async () => {
  await secrets.write('pi', 'hunter2', LOCKED);
  keychain.promptFailure = 'E_AUTH_CANCELED';

  expect(await secrets.read('pi', 'Connect')).toEqual({ kind: 'cancelled' });
});

test("a failure carries the system's message", async () => {
  keychain.promptFailure = 'E_BIOMETRIC_LOCKOUT';

  expect(await secrets.write('pi', 'hunter2', LOCKED)).toEqual({
    kind: 'failed',
    message: 'The keychain says E_BIOMETRIC_LOCKOUT.',
  });
});

test.each([
  ['E_AUTH_INVALIDATED', 'Key permanently invalidated'],
  ['E_INTERNAL_ERROR', 'Decryption failed: Authentication tag verification failed.'],
])('a secret whose key Android has destroyed is missing (%s)', async (code, message) => {
  keychain.getGenericPassword = () => Promise.reject({ code, message });

  expect(await secrets.read('pi', 'Connect')).toEqual({ kind: 'missing' });
});

test('a secret that cannot be read just now is not missing', async () => {
  await secrets.write('pi', 'hunter2', LOCKED);
  keychain.promptFailure = 'E_AUTH_INTERACTION_NOT_ALLOWED';

  expect(await secrets.read('pi', 'Connect')).toMatchObject({ kind: 'failed' });
});

test('a phone without a passcode says why it cannot lock a secret', async () => {
  keychain.hasPasscode = false;

  expect(await secrets.write('pi', 'hunter2', LOCKED)).toEqual({ kind: 'noPasscode' });
});

test('locked secrets are listed without a prompt', async () => {
  await secrets.write('pi', 'hunter2', LOCKED);
  await secrets.write('purchase', 'code', UNLOCKED);
  keychain.promptFailure = 'E_AUTH_CANCELED';

  expect(await secrets.names()).toEqual(['pi', 'purchase']);
});

test('a secret whose write was cancelled is not listed', async () => {
  keychain.promptFailure = 'E_AUTH_CANCELED';

  await secrets.write('pi', 'hunter2', LOCKED);

  expect(await secrets.names()).toEqual([]);
});

test('removing a locked secret leaves nothing in the keychain', async () => {
  await secrets.write('pi', 'hunter2', LOCKED);

  await secrets.remove('pi');

  expect(keychain.items.size).toBe(0);
});
