import type { Engine, KeyPair } from 'lanterm-engine/client/Engine';
import { EngineError, type ErrorKind } from 'lanterm-engine/client/EngineError';
import { oneLine } from '../net/networkText';
import type { Clock } from '../platform/Clock';
import type { ProStatus } from '../pro/ProStatus';
import { newId } from '../storage/newId';
import { isoDate } from '../time/timeText';
import type { Host } from './Host';
import type { KeyDraft } from './keyForm';
import { DONE, type Outcome } from './Outcome';
import type { SavedList } from './SavedList';
import { algorithmOf, type SshKey } from './SshKey';
import type { Vault } from './Vault';

interface Dependencies {
  keyList: SavedList<SshKey>;
  hostList: SavedList<Host>;
  vault: Vault;
  engine: Pick<Engine, 'keyGenerate' | 'keyImport'>;
  entitlement: ProStatus;
  clock: Clock;
}

/** What is wrong with a key that the user is importing, and in which field. */
export interface BadKey {
  kind: 'badKey';
  field: 'privateKey' | 'passphrase';
  problem: string;
}

const badKey = (field: BadKey['field'], problem: string): BadKey => ({
  kind: 'badKey',
  field,
  problem,
});

const DAMAGED = badKey('privateKey', 'This key is damaged. Copy all of it again.');
const IMPORT_PROBLEMS: Partial<Record<ErrorKind, BadKey>> = {
  passphraseNeeded: badKey('passphrase', 'This key has a passphrase. Enter it.'),
  wrongPassphrase: badKey('passphrase', 'That passphrase does not open this key.'),
  unsupportedKey: badKey(
    'privateKey',
    'Lanterm cannot use this kind of key. It takes Ed25519, ECDSA and RSA keys. If this is one, save it again with “ssh-keygen -p”.',
  ),
};

export class KeyStore {
  constructor(private readonly deps: Dependencies) {}

  get all(): SshKey[] {
    return this.deps.keyList.all;
  }

  find(id: string | undefined): SshKey | undefined {
    return this.deps.keyList.find(id);
  }

  hostsUsing(key: SshKey): Host[] {
    return this.deps.hostList.all.filter(host => host.keyId === key.id);
  }

  async generate(): Promise<Outcome<SshKey>> {
    if (!this.deps.entitlement.isPro) return { kind: 'needsPro' };
    const pair = await this.deps.engine.keyGenerate();
    return this.add(this.unusedName('Lanterm key'), pair);
  }

  /** The passphrase is needed only now: from here on the keychain guards the key. */
  async import({ name, privateKey, passphrase }: KeyDraft): Promise<Outcome<SshKey> | BadKey> {
    if (!this.deps.entitlement.isPro) return { kind: 'needsPro' };
    let pair: KeyPair;
    try {
      pair = await this.deps.engine.keyImport(privateKey, passphrase || undefined);
    } catch (error) {
      return (error instanceof EngineError && IMPORT_PROBLEMS[error.kind]) || DAMAGED;
    }
    const twin = this.all.find(key => key.fingerprint === pair.fingerprint);
    if (!twin) return this.add(oneLine(name) || this.unusedName('Imported key'), pair);
    // A backup brings a key's record to a new phone without its private half.
    return this.keep(twin, pair, async () => true);
  }

  /** A blank name leaves the key's name as it is. */
  async rename(key: SshKey, name: string): Promise<Outcome> {
    if (!this.deps.entitlement.isPro) return { kind: 'needsPro' };
    const saved = await this.deps.keyList.update(key.id, { name: oneLine(name) || key.name });
    return saved ? DONE : { kind: 'notSaved' };
  }

  /** Goes ahead only if `confirm` agrees, having been told which hosts would lose their key. */
  async remove(key: SshKey, confirm: (users: Host[]) => Promise<boolean>): Promise<Outcome> {
    if (!(await confirm(this.hostsUsing(key)))) return { kind: 'cancelled' };
    return this.deps.vault.change({
      reason: `Delete ${key.name}`,
      dropId: key.id,
      saveRecord: () => this.deps.keyList.remove(key.id),
    });
  }

  private add(name: string, pair: KeyPair): Promise<Outcome<SshKey>> {
    const key: SshKey = {
      id: newId(),
      name,
      algorithm: algorithmOf(pair.algorithm),
      publicKey: pair.publicKey,
      fingerprint: pair.fingerprint,
      createdAt: isoDate(this.deps.clock.now()),
    };
    return this.keep(key, pair, () => this.deps.keyList.add(key));
  }

  private async keep(
    key: SshKey,
    { privateKey }: KeyPair,
    saveRecord: () => Promise<boolean>,
  ): Promise<Outcome<SshKey>> {
    const add = { id: key.id, secret: privateKey };
    const outcome = await this.deps.vault.change({ reason: `Save ${key.name}`, add, saveRecord });
    return outcome.kind === 'done' ? { kind: 'done', value: key } : outcome;
  }

  private unusedName(base: string): string {
    const taken = new Set(this.all.map(key => key.name));
    let name = base;
    for (let number = 2; taken.has(name); number++) name = `${base} ${number}`;
    return name;
  }
}
