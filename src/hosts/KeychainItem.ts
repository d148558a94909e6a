import { makeObservable, observableRef, runInAction } from 'mobx';
import type { SecretOptions, Secrets, SecretWrite } from '../platform/Secrets';
import { itemAfter, vaultItems, type VaultItem } from './vaultFormat';

/**
 * The vault's item in the keychain. The keychain loses an item whose overwriting fails, so each
 * version is written under a new name before the last is removed.
 */
export class KeychainItem {
  /** Newest first. */
  versions: VaultItem[] = [];

  constructor(
    private readonly secrets: Secrets,
    private readonly onLeftBehind: () => void,
  ) {
    makeObservable(this, { versions: observableRef });
  }

  get name(): string | undefined {
    return this.versions[0]?.name;
  }

  /** Answers whether the keychain could be listed. */
  async refresh(): Promise<boolean> {
    const names = await this.secrets.names().catch(() => undefined);
    if (names) this.setVersions(vaultItems(names));
    return names !== undefined;
  }

  async write(text: string, options: SecretOptions): Promise<SecretWrite> {
    const older = this.versions;
    const next = itemAfter(older[0], options.locked);
    const written = await this.secrets.write(next.name, text, options);
    if (written.kind !== 'saved') return written;
    this.setVersions([next, ...older]);
    await this.remove(older);
    return written;
  }

  /** Oldest first, so that an interruption never leaves an old version as the newest. */
  async remove(versions: VaultItem[]): Promise<void> {
    try {
      for (const version of [...versions].reverse()) {
        await this.secrets.remove(version.name);
        this.setVersions(this.versions.filter(each => each !== version));
      }
    } catch {
      this.onLeftBehind();
    }
  }

  private setVersions(versions: VaultItem[]): void {
    runInAction(() => (this.versions = versions));
  }
}
