import type { Database } from '../platform/Storage';

/** async-storage binds one SQL variable for each key, and Android 11's SQLite takes no more. */
const MAX_KEYS = 999;

/** Splits large calls. A write of more than 999 entries is all-or-none only within each batch. */
export function inBatches(database: Database): Database {
  return {
    getAllKeys: () => database.getAllKeys(),
    clear: () => database.clear(),
    async getMany(keys) {
      const parts = await Promise.all(batches(keys).map(batch => database.getMany(batch)));
      return Object.assign({}, ...parts);
    },
    async setMany(entries) {
      const parts = batches(Object.entries(entries)).map(batch => Object.fromEntries(batch));
      await Promise.all(parts.map(part => database.setMany(part)));
    },
    async removeMany(keys) {
      await Promise.all(batches(keys).map(batch => database.removeMany(batch)));
    },
  };
}

function batches<Item>(items: Item[]): Item[][] {
  const count = Math.ceil(items.length / MAX_KEYS);
  return Array.from({ length: count }, (_, index) =>
    items.slice(index * MAX_KEYS, (index + 1) * MAX_KEYS),
  );
}
