import pLimit from 'p-limit';
import type { Confirmation } from '../platform/Dialogs';
import type { Platform } from '../platform/Platform';
import type { Records } from '../storage/Records';
import { KeychainItem } from './KeychainItem';
import { DONE, type Outcome } from './Outcome';
import { decodeSecrets, encodeSecrets, type SecretsById } from './vaultFormat';

export interface LockSetting {
  readonly biometricLock: boolean;
  update(changes: { biometricLock: boolean }): Promise<boolean>;
}

interface Dependencies extends Pick<Platform, 'dialogs' | 'secrets'> {
  settings: LockSetting;
  records: Pick<Records, 'problems'>;
  /** Whether a saved host or key counts on a secret. */
  expectsSecrets(): boolean;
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
const GIVE_UP_SECRETS: Confirmation = {
  title: 'Your saved passwords and keys are not in the keychain.',
  message:
    'They do not move to a new phone, and removing the screen lock erases them. If neither has happened, cancel and try again.',
  action: 'Go on without them',
  destructive: true,
};
const EMPTY: Outcome<Unlocked> = { kind: 'done', value: { itemName: undefined, secrets: {} } };

/** Every password and private key, in one keychain item, so that any task costs one prompt. */
export class Vault {
  private readonly item: KeychainItem;
  private readonly inTurn = pLimit(1);
  /** There only during `withOneUnlock`. */
  private shared: { unlocked?: Unlocked } | undefined = undefined;

  constructor(private readonly deps: Dependencies) {
    this.item = new KeychainItem(deps.secrets, () => this.reportLeftBehind());
  }

  /** The keychain has the last word, so the lock never shows as on beside an unlocked copy. */
  get locked(): boolean {
    const { versions } = this.item;
    if (versions.length === 0) return this.deps.settings.biometricLock;
    return versions.every(version => version.locked);
  }

  /** Finishes a rewrite that the app's last run did not live to finish. */
  async load(): Promise<void> {
    await this.withKeychain(async () => {
      await this.item.remove(this.item.versions.slice(1));
      await this.rememberLock();
      return DONE;
    });
  }

  /** Prompts whenever the lock is on. Only an item can raise the prompt, so one is made if need be. */
  unlock(reason: string): Promise<Outcome<Unlocked>> {
    return this.withKeychain(async () => {
      const read = await this.read(reason);
      if (read.kind !== 'done' || read.value.itemName) return read;
      const made = await this.write({}, reason);
      return made.kind === 'done' ? this.read(reason) : made;
    });
  }

  /** For a tap that does two things, such as saving and connecting. Its first prompt serves both. */
  async withOneUnlock(task: () => Promise<void>): Promise<void> {
    this.shared = {};
    try {
      await task();
    } finally {
      // In turn, because the task may have asked for an unlock and not waited for it.
      await this.inTurn(() => (this.shared = undefined));
    }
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
      await this.item.remove(this.item.versions);
      return DONE;
    });
    if (outcome.kind !== 'done') this.reportLeftBehind();
  }

  private withKeychain<T>(task: () => Promise<Outcome<T>>): Promise<Outcome<T>> {
    return this.inTurn(async (): Promise<Outcome<T>> => {
      if (await this.item.refresh()) return task();
      return { kind: 'failed', message: 'Unlock your phone and try again.' };
    });
  }

  private async read(reason: string, known = this.shared?.unlocked): Promise<Outcome<Unlocked>> {
    const itemName = this.item.name;
    if (itemName === undefined) return this.deps.expectsSecrets() ? this.giveUpSecrets() : EMPTY;
    if (itemName === known?.itemName) return { kind: 'done', value: known };

    const read = await this.deps.secrets.read(itemName, reason);
    if (read.kind === 'missing') return this.giveUpSecrets();
    if (read.kind !== 'found') return read;
    const secrets = decodeSecrets(read.value);
    if (!secrets) {
      return { kind: 'failed', message: 'What it holds is damaged. Clear all data in Settings.' };
    }
    if (this.shared) this.shared.unlocked = { itemName, secrets };
    return { kind: 'done', value: { itemName, secrets } };
  }

  /** An item that is gone looks like one that is away for a moment, and a write would end both. */
  private async giveUpSecrets(): Promise<Outcome<Unlocked>> {
    return (await this.deps.dialogs.confirm(GIVE_UP_SECRETS)) ? EMPTY : { kind: 'cancelled' };
  }

  private async write(
    secrets: SecretsById,
    reason: string,
    locked = this.locked,
  ): Promise<Outcome> {
    const written = await this.item.write(encodeSecrets(secrets), { locked, reason });
    if (written.kind !== 'saved') return written;
    if (this.shared?.unlocked) this.shared.unlocked = { itemName: this.item.name, secrets };
    return DONE;
  }

  private async drop(id: string | undefined, secrets: SecretsById, reason: string): Promise<void> {
    if (id === undefined || !(id in secrets)) return;
    const { [id]: _dropped, ...rest } = secrets;
    const written = await this.write(rest, reason);
    if (written.kind !== 'done') this.reportLeftBehind();
  }

  private async rememberLock(): Promise<void> {
    const { settings } = this.deps;
    const biometricLock = this.locked;
    if (settings.biometricLock !== biometricLock) await settings.update({ biometricLock });
  }

  private reportLeftBehind(): void {
    this.deps.records.problems.report(LEFT_BEHIND);
  }
}
