import { makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { Secrets } from '../platform/Secrets';
import type { Records } from '../storage/Records';
import { DONE, type Outcome } from './Outcome';
import {
  decodeSecrets,
  encodeSecrets,
  itemAfter,
  vaultItems,
  type SecretsById,
  type VaultItem,
} from './vaultFormat';

export interface LockSetting {
  readonly biometricLock: boolean;
  update(changes: { biometricLock: boolean }): Promise<boolean>;
}

interface Dependencies {
  secrets: Secrets;
  settings: LockSetting;
  records: Pick<Records, 'problems'>;
}

/** What one unlock gave. Hold it no longer than the task that the user unlocked for. */
export interface Unlocked {
  itemName: string | undefined;
  secrets: SecretsById;
}

export interface VaultChange {
  /** Shown in the system's prompt. */
  reason: string;
  add?: { id: string; secret: string };
  dropId?: string;
  /** Changes the record that refers to these secrets, and answers whether that was saved. */
  saveRecord(): Promise<boolean>;
  /** Spares the user a second prompt within one task. */
  unlocked?: Unlocked;
}

const LEFT_BEHIND = 'An old password or key could not be removed from the keychain.';

/**
 * Every password and private key, in one keychain item, so that any task costs one prompt.
 * The keychain loses an item whose overwriting fails, so each version is written under a new name
 * before the last is removed.
 */
export class Vault {
  private items: VaultItem[] = [];
  private readonly inTurn = pLimit(1);

  constructor(private readonly deps: Dependencies) {
    makeObservable<Vault, 'items'>(this, { items: observableRef });
  }

  /** The keychain has the last word, so the lock never shows as on beside an unlocked copy. */
  get locked(): boolean {
    if (this.items.length === 0) return this.deps.settings.biometricLock;
    return this.items.every(item => item.locked);
  }

  /** Finishes a rewrite that the app's last run did not live to finish. */
  async load(): Promise<void> {
    await this.withKeychain(async () => {
      await this.removeItems(this.items.slice(1));
      await this.rememberLock();
      return DONE;
    });
  }

  /** Prompts whenever the lock is on. Only an item can raise the prompt, so one is made if need be. */
  unlock(reason: string): Promise<Outcome<Unlocked>> {
    return this.withKeychain(async () => {
      const read = await this.read(reason);
      if (read.kind !== 'done' || read.value.itemName || !this.locked) return read;
      const made = await this.write({}, reason);
      return made.kind === 'done' ? this.read(reason) : made;
    });
  }

  /** Adds before the record is saved and drops after, so no record ever lacks its secret. */
  async change(change: VaultChange): Promise<Outcome> {
    const { reason, add, dropId, saveRecord } = change;
    if (!add && !dropId) return (await saveRecord()) ? DONE : { kind: 'notSaved' };

    return this.withKeychain(async () => {
      const read = await this.read(reason, change.unlocked);
      if (read.kind !== 'done') return read;
      const secrets = { ...read.value.secrets, ...(add && { [add.id]: add.secret }) };
      const added = add ? await this.write(secrets, reason) : DONE;
      if (added.kind !== 'done') return added;

      const saved = await saveRecord();
      await this.drop(saved ? dropId : add?.id, secrets, reason);
      return saved ? DONE : { kind: 'notSaved' };
    });
  }

  setLocked(locked: boolean): Promise<Outcome> {
    const reason = `Turn ${locked ? 'on' : 'off'} the biometric lock`;
    return this.withKeychain(async () => {
      const read = await this.read(reason);
      if (read.kind !== 'done') return read;
      const written = await this.write(read.value.secrets, reason, locked);
      await this.rememberLock();
      return written;
    });
  }

  async clear(): Promise<void> {
    const outcome = await this.withKeychain(async () => {
      await this.removeItems(this.items);
      return DONE;
    });
    if (outcome.kind !== 'done') this.deps.records.problems.report(LEFT_BEHIND);
  }

  private withKeychain<T>(task: () => Promise<Outcome<T>>): Promise<Outcome<T>> {
    return this.inTurn(async (): Promise<Outcome<T>> => {
      const names = await this.deps.secrets.names().catch(() => undefined);
      if (!names) return { kind: 'failed', message: 'Unlock your phone and try again.' };
      this.setItems(vaultItems(names));
      return task();
    });
  }

  private async read(reason: string, known?: Unlocked): Promise<Outcome<Unlocked>> {
    const empty: Outcome<Unlocked> = { kind: 'done', value: { itemName: undefined, secrets: {} } };
    const itemName = this.items[0]?.name;
    if (itemName === undefined) return empty;
    if (itemName === known?.itemName) return { kind: 'done', value: known };

    const read = await this.deps.secrets.read(itemName, reason);
    if (read.kind === 'missing') return empty;
    if (read.kind !== 'found') return read;
    const secrets = decodeSecrets(read.value);
    if (secrets) return { kind: 'done', value: { itemName, secrets } };
    return { kind: 'failed', message: 'What it holds is damaged. Clear all data in Settings.' };
  }

  private async write(
    secrets: SecretsById,
    reason: string,
    locked = this.locked,
  ): Promise<Outcome> {
    const older = this.items;
    const item = itemAfter(older[0], locked);
    const text = encodeSecrets(secrets);
    const written = await this.deps.secrets.write(item.name, text, { locked, reason });
    if (written.kind !== 'saved') return written;
    this.setItems([item, ...older]);
    await this.removeItems(older);
    return DONE;
  }

  private async drop(id: string | undefined, secrets: SecretsById, reason: string): Promise<void> {
    if (id === undefined || !(id in secrets)) return;
    const { [id]: _dropped, ...rest } = secrets;
    const written = await this.write(rest, reason);
    if (written.kind !== 'done') this.deps.records.problems.report(LEFT_BEHIND);
  }

  /** Oldest first, so that an interruption never leaves an old version as the newest. */
  private async removeItems(items: VaultItem[]): Promise<void> {
    try {
      for (const item of [...items].reverse()) {
        await this.deps.secrets.remove(item.name);
        this.setItems(this.items.filter(each => each !== item));
      }
    } catch {
      this.deps.records.problems.report(LEFT_BEHIND);
    }
  }

  private async rememberLock(): Promise<void> {
    const { settings } = this.deps;
    const biometricLock = this.locked;
    if (settings.biometricLock !== biometricLock) await settings.update({ biometricLock });
  }

  private setItems(items: VaultItem[]): void {
    runInAction(() => (this.items = items));
  }
}
