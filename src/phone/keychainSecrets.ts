import type * as Keychain from 'react-native-keychain';
import type { SecretFailure, SecretOptions, Secrets } from '../platform/Secrets';

type Library = typeof Keychain;
type KeychainError = Error & { code?: Keychain.ERROR_CODE };

const ACCOUNT = 'lanterm';

/**
 * iOS lists a locked item only after a prompt. So each one gets an unlocked marker,
 * which is written before the item and removed after it.
 */
const MARKER_PREFIX = 'marker:';

/** The system keychain, with one item for each name. */
export function keychainSecrets(keychain: Library): Secrets {
  async function store(service: string, value: string, options: SecretOptions): Promise<void> {
    // As JSON, a value is never empty, which Android would refuse.
    await keychain.setGenericPassword(ACCOUNT, JSON.stringify(value), {
      service,
      accessible: keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      authenticationPrompt: { title: options.reason },
      ...protection(keychain, options.locked),
    });
  }

  async function remove(name: string): Promise<void> {
    await keychain.resetGenericPassword({ service: name });
    await keychain.resetGenericPassword({ service: MARKER_PREFIX + name });
  }

  return {
    async read(name, reason) {
      try {
        const item = await keychain.getGenericPassword({
          service: name,
          authenticationPrompt: { title: reason },
        });
        return item ? { kind: 'found', value: JSON.parse(item.password) } : { kind: 'missing' };
      } catch (error) {
        return hasLostItsKey(keychain, error) ? { kind: 'missing' } : failureOf(keychain, error);
      }
    },
    async write(name, value, options) {
      try {
        // Without a passcode, Android fails as it makes the item's key, and names no cause.
        if (options.locked && !(await keychain.isPasscodeAuthAvailable())) {
          return { kind: 'noPasscode' };
        }
        // Android would otherwise reuse the old item's key, and with it the old lock.
        await remove(name);
        if (options.locked) await store(MARKER_PREFIX + name, '', { ...options, locked: false });
        await store(name, value, options);
        return { kind: 'saved' };
      } catch (error) {
        return failureOf(keychain, error);
      }
    },
    remove,
    async names() {
      const listed = await keychain.getAllGenericPasswordServices({ skipUIAuth: true });
      const candidates = [...new Set(listed.map(withoutMarkerPrefix))];
      // A write that failed has left its marker behind.
      const exists = await Promise.all(
        candidates.map(service => keychain.hasGenericPassword({ service })),
      );
      return candidates.filter((_, index) => exists[index]);
    },
  };
}

function protection(keychain: Library, locked: boolean): Keychain.SetOptions {
  if (!locked) return { storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };
  return {
    accessControl: keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    storage: keychain.STORAGE_TYPE.AES_GCM,
  };
}

function withoutMarkerPrefix(service: string): string {
  return service.startsWith(MARKER_PREFIX) ? service.slice(MARKER_PREFIX.length) : service;
}

/**
 * Android destroys a locked item's key when the user removes the screen lock. The library may then
 * make a new key and fail to decrypt with it, for which it has a message but no code.
 */
function hasLostItsKey(keychain: Library, error: unknown): boolean {
  const { code, message } = error as KeychainError;
  return (
    code === keychain.ERROR_CODE.AUTH_INVALIDATED ||
    message.includes('Authentication tag verification failed')
  );
}

function failureOf(keychain: Library, error: unknown): SecretFailure {
  const { code, message } = error as KeychainError;
  if (code === keychain.ERROR_CODE.AUTH_CANCELED) return { kind: 'cancelled' };
  if (code === keychain.ERROR_CODE.PASSCODE_NOT_SET) return { kind: 'noPasscode' };
  return { kind: 'failed', message };
}
