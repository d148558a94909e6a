import { centreOf } from '../../terminal/Finger';
import { openPageAlone } from '../../terminal/pageAlone';

const LONG_URL = 'https://login.example/?code='.padEnd(200, 'abcdefghij');

async function longPressOn(output, text) {
  const { page, app } = await openPageAlone();
  await app.print(output);
  await page.finger.longPress(await page.startOf(text));
  return { page, app };
}

test('a long press selects a word for copying', async () => {
  const { page, app } = await longPressOn('/etc/ssh/sshd_config is here', '/etc');

  await page.tap('Copy');

  expect(await app.heard('copy')).toMatchObject([{ text: '/etc/ssh/sshd_config' }]);
});

test('a wrapped link is copied whole from any of its rows', async () => {
  const { page, app } = await longPressOn(`Go to ${LONG_URL} now`, 'abcdefghij');

  await page.tap('Copy');

  expect(await app.heard('copy')).toMatchObject([{ text: LONG_URL }]);
});

test('a selected link can be opened', async () => {
  const { page, app } = await longPressOn(LONG_URL, 'https');

  await page.tap('Open');

  expect(await app.heard('linkTapped')).toMatchObject([{ url: LONG_URL }]);
});

test('dragging a handle widens the selection', async () => {
  const { page, app } = await longPressOn('\r\nfirst line\r\nsecond\r\nthird\r\nfourth', 'first');
  const handle = await centreOf(page.tab.locator('.handle.end'));
  const twoRows = (await page.startOf('third')).y - (await page.startOf('first')).y;

  await page.finger.drag(handle, { x: 300, y: handle.y + twoRows });
  await page.tap('Copy');

  expect(await app.heard('copy')).toMatchObject([{ text: 'first line\nsecond\nthird' }]);
});

test('a finger that moves on after a long press widens the selection', async () => {
  const { page, app } = await openPageAlone();
  await app.print('\r\nfirst line\r\nsecond\r\nthird');
  await page.finger.touch('touchStart', await page.startOf('first'));
  await page.button('Copy').waitFor();

  await page.finger.touch('touchMove', { ...(await page.startOf('second')), x: 300 });
  await page.finger.touch('touchEnd');
  await page.tap('Copy');

  expect(await app.heard('copy')).toMatchObject([{ text: 'first line\nsecond' }]);
});

test('Select all takes the history too', async () => {
  const lines = Array.from({ length: 200 }, (_, number) => `line${number}`);
  const { page, app } = await longPressOn(lines.join('\r\n'), 'line190');

  await page.tap('Select all', 'Copy');

  expect(await app.heard('copy')).toMatchObject([{ text: lines.join('\n') }]);
});

test('selecting sends nothing to a program that uses the mouse', async () => {
  const { page, app } = await longPressOn('\x1b[?1002h\x1b[?1006hword', 'word');

  await page.tap('Copy');

  expect(await app.writes()).toEqual([]);
});

test('a tap elsewhere ends the selection', async () => {
  const { page } = await longPressOn('word', 'word');

  await page.finger.tap({ x: 200, y: 400 });

  expect(await page.button('Copy').isVisible()).toBe(false);
});
