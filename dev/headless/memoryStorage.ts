import type { Storage } from '../../src/platform/Storage';

export const memoryStorage: Storage = {
  open() {
    const rows = new Map<string, string>();
    return {
      getAllKeys: async () => [...rows.keys()],
      getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
      setMany: async entries => Object.entries(entries).forEach(entry => rows.set(...entry)),
      removeMany: async keys => keys.forEach(key => rows.delete(key)),
      clear: async () => rows.clear(),
    };
  },
};
