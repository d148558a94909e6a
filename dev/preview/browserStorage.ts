import type { Secrets } from '../../src/platform/Secrets';
import type { Database, Storage } from '../../src/platform/Storage';
import { dialogs } from './browserServices';

/** A database is one item of `localStorage`, which makes each write all or nothing. */
function openDatabase(name: string): Database {
  const item = `lanterm/${name}`;
  const load = (): Record<string, string> => JSON.parse(localStorage.getItem(item) ?? '{}');
  const save = (all: Record<string, string>) => localStorage.setItem(item, JSON.stringify(all));
  return {
    getAllKeys: async () => Object.keys(load()),
    async getMany(keys) {
      const all = load();
      return Object.fromEntries(keys.map(key => [key, all[key] ?? null]));
    },
    setMany: async entries => save({ ...load(), ...entries }),
    async removeMany(keys) {
      const all = load();
      keys.forEach(key => delete all[key]);
      save(all);
    },
    clear: async () => localStorage.removeItem(item),
  };
}

export const storage: Storage = { open: openDatabase };

const keychain = openDatabase('keychain');

/** It protects nothing: secrets are plain text, and a dialog stands in for biometrics. */
export const secrets: Secrets = {
  async read(name, reason) {
    const { [name]: item } = await keychain.getMany([name]);
    if (!item) return { kind: 'missing' };
    const { value, locked } = JSON.parse(item);
    const message = 'A phone asks for your face or fingerprint here.';
    const mayRead =
      !locked || (await dialogs.confirm({ title: reason, message, action: 'Unlock' }));
    return mayRead ? { kind: 'found', value } : { kind: 'cancelled' };
  },
  async write(name, value, { locked }) {
    await keychain.setMany({ [name]: JSON.stringify({ value, locked }) });
    return { kind: 'saved' };
  },
  remove: name => keychain.removeMany([name]),
  names: () => keychain.getAllKeys(),
};
