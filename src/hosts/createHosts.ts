import type { Platform } from '../platform/Platform';
import type { ProStatus } from '../pro/ProStatus';
import type { Records } from '../storage/Records';
import { hostSchema } from './Host';
import { HostStore } from './HostStore';
import { KeyStore } from './KeyStore';
import { SavedList } from './SavedList';
import { sshKeySchema } from './SshKey';
import { Vault, type LockSetting } from './Vault';

export interface Hosts {
  saved: HostStore;
  keys: KeyStore;
  vault: Vault;
  load(): Promise<void>;
  clear(): Promise<void>;
}

interface Dependencies extends Pick<Platform, 'clock' | 'dialogs' | 'engine' | 'secrets'> {
  records: Records;
  settings: LockSetting & { readonly onboarded: boolean };
  entitlement: ProStatus;
}

const HOSTS = { name: 'hosts', label: 'saved hosts', schema: hostSchema };
const KEYS = { name: 'keys', label: 'SSH keys', schema: sshKeySchema };

export function createHosts(deps: Dependencies): Hosts {
  const hostList = new SavedList(deps.records.collection(HOSTS));
  const keyList = new SavedList(deps.records.collection(KEYS));
  const expectsSecrets = (): boolean =>
    keyList.all.length > 0 || hostList.all.some(host => host.passwordId !== undefined);
  const vault = new Vault({ ...deps, expectsSecrets });
  const parts = { ...deps, hostList, keyList, vault };

  /** Unreadable settings look like a first launch too, so storage must also say that it is empty. */
  async function isFreshInstall(): Promise<boolean> {
    if (deps.settings.onboarded) return false;
    return (await hostList.isSurelyEmpty()) && keyList.isSurelyEmpty();
  }

  return {
    saved: new HostStore(parts),
    keys: new KeyStore(parts),
    vault,
    async load() {
      await Promise.all([hostList.load(), keyList.load()]);
      // The keychain of iOS outlives an uninstall.
      if (await isFreshInstall()) await vault.clear();
      else await vault.load();
    },
    async clear() {
      await vault.clear();
      await Promise.all([hostList.clear(), keyList.clear()]);
    },
  };
}
