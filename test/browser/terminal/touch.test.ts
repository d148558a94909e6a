import { openPageAlone } from '../../terminal/pageAlone';

const FULL_SCREEN = '\x1b[?1049h';
const MOUSE_REPORTS = '\x1b[?1000h\x1b[?1006h';
const FIVE_HUNDRED_LINES = Array.from({ length: 500 }, (_, line) => line).join('\r\n');

const dragDown = page => page.finger.drag({ x: 15, y: 100 }, { x: 15, y: 400 });

test('a drag scrolls the history', async () => {
  const { page, app } = await openPageAlone();
  await app.print(FIVE_HUNDRED_LINES);
  await page.see('499');
  const [topBefore] = await page.rows();

  await dragDown(page);

  await page.row('499').waitFor({ state: 'detached' });
  expect(Number((await page.rows())[0])).toBeLessThan(Number(topBefore));
});

test('a drag gives a pager arrow keys', async () => {
  const { page, app } = await openPageAlone();
  await app.print(FULL_SCREEN);

  await dragDown(page);

  expect(new Set(await app.writes())).toEqual(new Set(['\x1b[A']));
});

test('a drag gives a program that uses the mouse turns of the wheel', async () => {
  const { page, app } = await openPageAlone();
  await app.print(FULL_SCREEN + MOUSE_REPORTS);

  await dragDown(page);

  expect((await app.writes())[0]).toContain('\x1b[<64;');
});

test('a tap brings the keyboard back', async () => {
  const { page, app } = await openPageAlone();
  await page.tap('Show or hide the keyboard');

  await page.finger.tap({ x: 100, y: 100 });
  await page.tab.keyboard.type('x');

  expect(await app.writes()).toEqual(['x']);
});

test('a tap is one click to a program that uses the mouse', async () => {
  const { page, app } = await openPageAlone();
  await app.print(MOUSE_REPORTS);

  await page.finger.tap({ x: 9, y: 9 });

  expect(await app.writes()).toEqual(['\x1b[<0;1;1M', '\x1b[<0;1;1m']);
});

test.each([
  ['an address', 'https://example.com/a.'],
  ['text that has an address behind it', '\x1b]8;;https://example.com/a\x07example\x1b]8;;\x07'],
])('a tap on %s reports the link', async (_name, output) => {
  const { page, app } = await openPageAlone();
  await app.print(output);

  await page.finger.tap(await page.startOf('example'));

  expect(await app.heard('linkTapped')).toMatchObject([{ url: 'https://example.com/a' }]);
});

test('spreading two fingers asks for larger text', async () => {
  const { page, app } = await openPageAlone();

  await page.finger.pinch(100, 200);

  expect(await app.heard('fontSizeWanted')).toMatchObject([{ fontSize: 26 }]);
});

test('a pinch cannot make the text vanish', async () => {
  const { page, app } = await openPageAlone();

  await page.finger.pinch(400, 20);

  expect(await app.heard('fontSizeWanted')).toMatchObject([{ fontSize: 7 }]);
});

test('a pinch gives a pager no keys', async () => {
  const { page, app } = await openPageAlone();
  await app.print(FULL_SCREEN);

  await page.finger.pinch(100, 300);

  expect(await app.writes()).toEqual([]);
});
