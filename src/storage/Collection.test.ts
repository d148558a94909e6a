import { z } from 'zod';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { Records } from './Records';

const NOTES = { name: 'notes', label: 'notes', schema: z.object({ text: z.string() }) };

function openNotes(storage = new FakeStorage()) {
  const records = new Records(storage);
  return { storage, notes: records.collection(NOTES), problems: records.problems };
}

async function withDamagedNote(text = '{"version":1,"da') {
  const opened = openNotes();
  await opened.notes.write('whole', { text: 'kept' });
  await opened.storage.open('notes').setMany({ broken: text });
  return opened;
}

test('a record is stored under its own key with the format version', async () => {
  const { storage, notes } = openNotes();

  await notes.write('a', { text: 'hello' });

  expect(storage.contents('notes')).toEqual({ a: '{"version":1,"data":{"text":"hello"}}' });
});

test('records come back in the order asked for', async () => {
  const { notes } = openNotes();
  await notes.write('a', { text: 'first' });
  await notes.write('b', { text: 'second' });

  expect(await notes.readMany(['b', 'gone', 'a'])).toEqual([{ text: 'second' }, { text: 'first' }]);
});

test.each([
  ['cut short', '{"version":1,"da'],
  ['of the wrong shape', '{"version":1,"data":{"text":7}}'],
  ['of an unknown version', '{"version":99,"data":{"text":"x"}}'],
])('a record that is %s leaves the others readable', async (_fault, text) => {
  const { notes } = await withDamagedNote(text);

  expect(await notes.readAll()).toEqual([{ text: 'kept' }]);
});

test('the user is told of a damaged record', async () => {
  const { notes, problems } = await withDamagedNote();

  await notes.readAll();

  expect(problems.messages).toEqual(['Part of your notes is damaged and has been set aside.']);
});

test('a damaged record outlives a new record with its id', async () => {
  const { storage, notes } = await withDamagedNote('garbled');
  await notes.readAll();

  await notes.write('broken', { text: 'new' });

  expect(storage.contents('notes')['damaged/broken']).toBe('garbled');
});

test('a damaged record that there was no room to set aside is not overwritten', async () => {
  const { storage, notes } = await withDamagedNote('garbled');
  storage.writesLeft = 0;
  await notes.readAll();
  storage.writesLeft = Infinity;

  await notes.write('broken', { text: 'new' });

  expect(storage.contents('notes').broken).toBe('garbled');
});

test('a write to full storage says that it failed', async () => {
  const { storage, notes, problems } = openNotes();
  storage.writesLeft = 0;

  expect(await notes.write('a', { text: 'hello' })).toBe(false);
  expect(problems.messages).toEqual([
    'A change to your notes could not be saved. Free some space on this phone.',
  ]);
});

test('records that could not be read are not overwritten', async () => {
  const { storage, notes } = openNotes();
  await notes.write('a', { text: 'old' });
  storage.readable = false;
  await notes.readAll();
  storage.readable = true;

  await notes.write('a', { text: 'default' });

  expect(await openNotes(storage).notes.read('a')).toEqual({ text: 'old' });
});

test('storage that cannot be read is not taken for empty', async () => {
  const { storage, notes } = openNotes();
  storage.readable = false;

  expect(await notes.isSurelyEmpty()).toBe(false);
});
