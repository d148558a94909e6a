import type { HostKey } from 'lanterm-engine/client/Engine';
import { computed, makeObservable } from 'mobx';
import type { Cancel } from '../platform/Cancel';
import type { Clock } from '../platform/Clock';
import type { ProStatus } from '../pro/ProStatus';
import { newId } from '../storage/newId';
import { isoDate } from '../time/timeText';
import type { Host } from './Host';
import type { HostDraft } from './hostForm';
import type { Outcome } from './Outcome';
import type { SavedList } from './SavedList';
import type { Unlocked, Vault } from './Vault';

interface Dependencies {
  hostList: SavedList<Host>;
  vault: Vault;
  entitlement: ProStatus;
  clock: Clock;
}

export class HostStore {
  private readonly editListeners = new Set<(hostId: string) => void>();

  constructor(private readonly deps: Dependencies) {
    makeObservable(this, { all: computed });
  }

  /** By label. */
  get all(): Host[] {
    return [...this.deps.hostList.all].sort((a, b) => a.label.localeCompare(b.label));
  }

  /** Without Pro, hosts can be seen and deleted, but not changed or connected to. */
  get readOnly(): boolean {
    return !this.deps.entitlement.isPro;
  }

  find(id: string | undefined): Host | undefined {
    return this.deps.hostList.find(id);
  }

  /** Tells of each host that the user saves or deletes, and not of what a login changes. */
  onEdit(listener: (hostId: string) => void): Cancel {
    this.editListeners.add(listener);
    return () => void this.editListeners.delete(listener);
  }

  /** Saves a new host, or changes the one with this id. Gives its id. */
  async save(draft: HostDraft, id: string = newId()): Promise<Outcome<string>> {
    if (this.readOnly) return { kind: 'needsPro' };
    const oldPasswordId = this.find(id)?.passwordId;
    const usesPassword = draft.authType === 'password';
    const add =
      usesPassword && draft.password ? { id: newId(), secret: draft.password } : undefined;
    const keepsOld = usesPassword && draft.keepsPassword && !add;

    const outcome = await this.deps.vault.change({
      reason: `Save ${draft.label || draft.host}`,
      add,
      dropId: keepsOld ? undefined : oldPasswordId,
      saveRecord: () => this.write(id, draft, keepsOld ? oldPasswordId : add?.id),
    });
    if (outcome.kind !== 'done') return outcome;
    this.announceEdit(id);
    return { kind: 'done', value: id };
  }

  async remove(host: Host): Promise<Outcome> {
    const outcome = await this.deps.vault.change({
      reason: `Delete ${host.label}`,
      dropId: this.find(host.id)?.passwordId,
      saveRecord: () => this.deps.hostList.remove(host.id),
    });
    if (outcome.kind === 'done') this.announceEdit(host.id);
    return outcome;
  }

  async trustHostKey(id: string, { fingerprint, algorithm }: HostKey): Promise<void> {
    const pin = { knownHostKey: fingerprint, knownHostKeyAlgorithm: algorithm };
    await this.deps.hostList.update(id, pin);
  }

  async allowOldAlgorithms(id: string): Promise<void> {
    await this.deps.hostList.update(id, { allowOldAlgorithms: true });
  }

  replacePassword(id: string, password: string, unlocked: Unlocked): Promise<Outcome> {
    const passwordId = newId();
    return this.deps.vault.change({
      reason: 'Update the saved password',
      add: { id: passwordId, secret: password },
      dropId: this.find(id)?.passwordId,
      saveRecord: () => this.deps.hostList.update(id, { passwordId }),
      unlocked,
    });
  }

  /** The host logs in with this key from now on, and its saved password is forgotten. */
  switchToKey(id: string, keyId: string, unlocked: Unlocked): Promise<Outcome> {
    const changes = { authType: 'key', keyId, passwordId: undefined } as const;
    return this.deps.vault.change({
      reason: 'Replace the saved password with the key',
      dropId: this.find(id)?.passwordId,
      saveRecord: () => this.deps.hostList.update(id, changes),
      unlocked,
    });
  }

  private announceEdit(hostId: string): void {
    this.editListeners.forEach(listener => listener(hostId));
  }

  /** Leaves the pinned host key alone: a machine at a new address has to prove that it is the same. */
  private write(id: string, draft: HostDraft, passwordId: string | undefined): Promise<boolean> {
    const { hostList, clock } = this.deps;
    const fields = {
      label: draft.label || draft.host,
      host: draft.host,
      port: draft.port,
      username: draft.username,
      authType: draft.authType,
      keyId: draft.authType === 'key' ? draft.keyId : undefined,
      passwordId,
      startCommand: draft.startCommand || undefined,
      allowOldAlgorithms: draft.allowOldAlgorithms,
    };
    if (hostList.find(id)) return hostList.update(id, fields);
    return hostList.add({ id, ...fields, createdAt: isoDate(clock.now()) });
  }
}
