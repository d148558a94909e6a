import { setImmediate as nextTurn } from 'node:timers/promises';
import { FakeClock } from '../../test/fakes/FakeClock';
import { onFakeShells } from '../../test/terminal/onFakeShells';

const textsSentTo = page => page.got('output').map(({ batches }) => batches.map(atob).join(''));

async function afterPrinting(...batches) {
  const world = await onFakeShells({ clock: new FakeClock() });
  const { id } = await world.open();
  world.server.last.print(...batches);
  await nextTurn();
  return { ...world, id };
}

/** Plays a page that takes `batchMs` over each batch. Gives the messages that it has yet to draw. */
async function draw({ page, platform, id }, { messages, batchMs }) {
  for (let drawn = 0; drawn < Math.min(messages, textsSentTo(page).length); drawn++) {
    await platform.clock.advance(batchMs * textsSentTo(page)[drawn].length);
    page.say({ kind: 'drawn', id });
    await nextTurn();
  }
  return textsSentTo(page).slice(messages);
}

test('reading stops while two batches wait for a page that has drawn nothing', async () => {
  const { server, page } = await afterPrinting(...'abcdef');

  expect(textsSentTo(page)).toEqual([...'ab']);
  expect(server.last.unread).toHaveLength(4);
});

test.each([
  { batchMs: 200, ahead: 2 },
  { batchMs: 25, ahead: 6 },
  { batchMs: 1, ahead: 48 },
])('a page that draws a batch in $batchMs ms is read $ahead ahead', async ({ batchMs, ahead }) => {
  const world = await afterPrinting(...'y'.repeat(1000));

  await draw(world, { messages: 30, batchMs });

  const drawn = textsSentTo(world.page).slice(0, 30).join('').length;
  expect(world.server.last.unread).toHaveLength(1000 - drawn - ahead);
});

test('a fast page gets a flood in messages of 16 batches', async () => {
  const world = await afterPrinting(...'y'.repeat(1000));

  const [next] = await draw(world, { messages: 30, batchMs: 1 });

  expect(next).toHaveLength(16);
});

test('a flood is not gathered right after another session has printed', async () => {
  const world = await afterPrinting(...'y'.repeat(100));
  const flooded = world.server.last;
  await draw(world, { messages: Infinity, batchMs: 1 });
  flooded.print('a');
  await world.open();
  world.server.last.print('other');
  await nextTurn();

  flooded.print('b');
  await nextTurn();

  expect(textsSentTo(world.page).slice(-3)).toEqual(['a', 'other', 'b']);
});

test('a flood arrives in order, down to a last message that is not full', async () => {
  const text = `${'0123456789'.repeat(30)}end`;
  const world = await afterPrinting(...text);

  await draw(world, { messages: Infinity, batchMs: 1 });

  expect(textsSentTo(world.page).join('')).toBe(text);
});

test('a new page replays what was drawn, and is sent the rest as new', async () => {
  const { page, loadPage, id } = await afterPrinting('drawn', 'not yet');
  page.say({ kind: 'drawn', id });

  await loadPage();

  expect(page.got('open')).toMatchObject([{ id, past: { output: [btoa('drawn')] } }]);
  expect(textsSentTo(page)).toEqual(['not yet']);
});

test('a snapshot takes the place of the output before it', async () => {
  const { page, loadPage, id } = await afterPrinting('before', 'after');
  const snapshot = { size: { cols: 47, rows: 21 }, screen: 'the screen' };
  page.say({ kind: 'drawn', id });
  page.say({ kind: 'snapshot', id, snapshot });
  page.say({ kind: 'drawn', id });

  await loadPage();

  expect(page.got('open')[0].past).toEqual({ ...snapshot, output: [btoa('after')] });
});
