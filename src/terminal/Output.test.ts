import { setImmediate as nextTurn } from 'node:timers/promises';
import { onFakeShells } from '../../test/terminal/onFakeShells';

const textsSentTo = page => page.got('output').map(({ data }) => atob(data));

async function afterPrinting(...batches) {
  const world = await onFakeShells();
  const { id } = await world.open();
  world.server.last.print(...batches);
  await nextTurn();
  return { ...world, id };
}

test('reading stops while four batches wait to be drawn', async () => {
  const { server, page } = await afterPrinting(...'abcdef');

  expect(textsSentTo(page)).toEqual([...'abcd']);
  expect(server.last.unread).toHaveLength(2);
});

test('each batch that is drawn lets one more be read', async () => {
  const { page, id } = await afterPrinting(...'abcdef');

  page.say({ kind: 'drawn', id });
  await nextTurn();

  expect(textsSentTo(page)).toEqual([...'abcde']);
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
