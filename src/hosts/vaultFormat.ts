import { z } from 'zod';
import { decodeRecord, encodeRecord } from '../storage/recordFormat';

/** Passwords and private keys by id. */
export type SecretsById = Record<string, string>;

/** A keychain item. Its name says whether it is locked, since names can be read without a prompt. */
export interface VaultItem {
  name: string;
  serial: number;
  locked: boolean;
}

const ITEM_NAME = /^ssh\.(\d+)\.(locked|open)$/;
const contentSchema = z.record(z.string(), z.string());

/** The vault's items among the keychain's, newest first. */
export function vaultItems(names: string[]): VaultItem[] {
  return names
    .flatMap(name => {
      const [, serial, state] = ITEM_NAME.exec(name) ?? [];
      return serial ? [{ name, serial: Number(serial), locked: state === 'locked' }] : [];
    })
    .sort((a, b) => b.serial - a.serial);
}

export function itemAfter(newest: VaultItem | undefined, locked: boolean): VaultItem {
  const serial = (newest?.serial ?? 0) + 1;
  return { name: `ssh.${serial}.${locked ? 'locked' : 'open'}`, serial, locked };
}

export function encodeSecrets(secrets: SecretsById): string {
  return encodeRecord(secrets);
}

export function decodeSecrets(text: string): SecretsById | undefined {
  return decodeRecord(text, contentSchema);
}
