import { setImmediate as nextTurn } from 'node:timers/promises';
import { FakeClock } from '../../test/fakes/FakeClock';
import { onFakeShells } from '../../test/terminal/onFakeShells';

const textsSentTo = page => page.got('output').map(({ data }) => atob(data));

async function afterPrinting(...batches) {
  const world = await onFakeShells({ clock: new FakeClock() });
  const { id } = await world.open();
  world.server.last.print(...batches);
  await nextTurn();
  return { ...world, id };
}

async function draw({ page, platform, id }, { batches, everyMs }) {
  for (let drawn = 0; drawn < batches; drawn++) {
    page.say({ kind: 'drawn', id });
    await platform.clock.advance(everyMs);
  }
}

test('reading stops while two batches wait for a page that has drawn nothing', async () => {
  const { server, page } = await afterPrinting(...'abcdef');

  expect(textsSentTo(page)).toEqual([...'ab']);
  expect(server.last.unread).toHaveLength(4);
});

test.each([
  { everyMs: 200, ahead: 2 },
  { everyMs: 20, ahead: 5 },
  { everyMs: 1, ahead: 16 },
])('a page that draws a batch in $everyMs ms is kept $ahead ahead', async ({ everyMs, ahead }) => {
  const world = await afterPrinting(...'y'.repeat(100));

  await draw(world, { batches: 30, everyMs });

  expect(textsSentTo(world.page)).toHaveLength(30 + ahead);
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
