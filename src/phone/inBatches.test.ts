import { inBatches } from './inBatches';

const KEYS = Array.from({ length: 2500 }, (_, index) => `key${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

function oldSqlite(rows) {
  const bound = keys => {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return keys;
  };
  return {
    getMany: async keys => Object.fromEntries(bound(keys).map(key => [key, rows[key]])),
    setMany: async entries =>
      bound(Object.keys(entries)).forEach(key => (rows[key] = entries[key])),
    removeMany: async keys => bound(keys).forEach(key => delete rows[key]),
  };
}

test('more records are read than one query can name', async () => {
  const database = inBatches(oldSqlite(ENTRIES));

  expect(await database.getMany(KEYS)).toEqual(ENTRIES);
});

test('more records are written than one query can name', async () => {
  const rows = {};

  await inBatches(oldSqlite(rows)).setMany(ENTRIES);

  expect(rows).toEqual(ENTRIES);
});

test('more records are removed than one query can name', async () => {
  const rows = { ...ENTRIES, other: 'kept' };

  await inBatches(oldSqlite(rows)).removeMany(KEYS);

  expect(rows).toEqual({ other: 'kept' });
});
