import { setImmediate as nextTurn } from 'node:timers/promises';
import { onFakeShells } from '../../test/terminal/onFakeShells';

const LINK = { kind: 'linkTapped', url: 'https://example.com/a' };

async function afterPageSays(event, prepare = () => undefined) {
  const world = await onFakeShells();
  const { id } = await world.open();
  prepare(world.platform);
  world.page.say({ ...event, id });
  await nextTurn();
  return world;
}

test('input goes to the session that it was typed in', async () => {
  const { server, page, open } = await onFakeShells();
  const { id } = await open();
  await open();

  page.say({ kind: 'input', id, data: btoa('ls') });

  expect(server.connections.map(connection => connection.written)).toEqual([['ls'], []]);
});

test("a host's password never reaches the page", async () => {
  const { page, open } = await onFakeShells({ host: { password: 'hunter2' } });

  await open();

  expect(JSON.stringify(page.messages)).not.toContain('hunter2');
});

test('a copy lands on the clipboard', async () => {
  const { platform } = await afterPageSays({ kind: 'copy', text: 'café' });

  expect(platform.clipboard.text).toBe('café');
});

test('a paste hands the page the clipboard', async () => {
  const { page } = await afterPageSays({ kind: 'pasteWanted' }, ({ clipboard }) =>
    clipboard.write('a\nb'),
  );

  expect(page.got('paste')).toMatchObject([{ text: 'a\nb' }]);
});

test('a new text size is kept and shown', async () => {
  const { app, page } = await afterPageSays({ kind: 'fontSizeWanted', fontSize: 17 });

  expect(app.settings.terminalFontSize).toBe(17);
  expect(page.got('view').at(-1).view.fontSize).toBe(17);
});

test('a link opens once the user has seen its address and agreed', async () => {
  const { platform } = await afterPageSays(LINK);

  expect(platform.dialogs.asked).toMatchObject([{ message: LINK.url }]);
  expect(platform.links.opened).toEqual([LINK.url]);
});

test('a link stays shut if the user declines', async () => {
  const { platform } = await afterPageSays(LINK, ({ dialogs }) => (dialogs.userAgrees = false));

  expect(platform.links.opened).toEqual([]);
});

test('only web addresses open', async () => {
  const { platform } = await afterPageSays({ ...LINK, url: 'tel:5550100' });

  expect(platform.links.opened).toEqual([]);
});

test('a link that no app opens can be copied', async () => {
  const { platform } = await afterPageSays(LINK, ({ links }) => {
    links.open = () => Promise.reject(new Error('No browser'));
  });

  expect(platform.clipboard.text).toBe(LINK.url);
});

test('the page is told when its session takes no more input', async () => {
  const { page, server, open } = await onFakeShells();
  await open();

  server.last.end();
  await nextTurn();

  expect(page.got('view').at(-1).view.live).toBe(false);
});

test("a link's host cannot hide behind a user name", async () => {
  const url = `https://bank.example:${'0'.repeat(400)}@other.example/a@b`;

  const { platform } = await afterPageSays({ ...LINK, url });

  expect(platform.dialogs.asked).toMatchObject([{ message: 'https://other.example/a@b' }]);
});
