import { centreOf } from '../../terminal/Finger';
import { openPageAlone } from '../../terminal/pageAlone';

const hasKeyboard = page => page.tab.evaluate("document.activeElement.tagName === 'TEXTAREA'");

test('the bar types the keys that a phone hides or lacks', async () => {
  const { page, app } = await openPageAlone();

  await page.tap('Esc', 'Tab', 'Pipe', 'Tilde', 'Slash', 'Hyphen', 'Shift-Tab', 'New line', 'F12');

  expect(await app.writes()).toEqual([
    '\x1b',
    '\t',
    '|',
    '~',
    '/',
    '-',
    '\x1b[Z',
    '\n',
    '\x1b[24~',
  ]);
});

test('an arrow follows the mode that a full-screen program has set', async () => {
  const { page, app } = await openPageAlone();

  await page.tap('Up');
  await app.print('\x1b[?1h');
  await page.tap('Up');

  expect(await app.writes()).toEqual(['\x1b[A', '\x1bOA']);
});

test('Ctrl holds for one key', async () => {
  const { page, app } = await openPageAlone();

  await page.tap('Ctrl');
  await page.tab.keyboard.type('bc');

  expect(await app.writes()).toEqual(['\x02', 'c']);
});

test('Ctrl tapped twice holds until it is tapped again', async () => {
  const { page, app } = await openPageAlone();

  await page.tap('Ctrl', 'Ctrl');
  await page.tab.keyboard.type('xs');
  await page.tap('Ctrl');
  await page.tab.keyboard.type('y');

  expect(await app.writes()).toEqual(['\x18', '\x13', 'y']);
});

test('Alt and an arrow go out in one write', async () => {
  const { page, app } = await openPageAlone();

  await page.tap('Alt', 'Up');

  expect(await app.writes()).toEqual(['\x1b[1;3A']);
});

test('Ctrl does not carry over to another session', async () => {
  const { page, app } = await openPageAlone();
  await app.open('b');
  await page.tap('Ctrl');

  await app.show('b');

  expect(await page.button('Ctrl').getAttribute('aria-pressed')).toBe('false');
});

test('an arrow repeats until the finger lifts', async () => {
  const { page, app } = await openPageAlone();
  await page.tab.clock.install();
  await page.finger.touch('touchStart', await centreOf(page.button('Left')));
  await app.waitFor('input', 3);

  await page.finger.touch('touchEnd');
  const sent = await app.writes();
  await page.tab.clock.runFor(1000);

  expect(await app.writes()).toEqual(sent.map(() => '\x1b[D'));
});

test('scrolling the bar presses no key', async () => {
  const { page, app } = await openPageAlone();
  const from = await centreOf(page.button('Right'));

  await page.finger.drag(from, { ...from, x: from.x - 180 });

  expect(await app.writes()).toEqual([]);
});

test('the keyboard stays up while the bar is used', async () => {
  const { page } = await openPageAlone();

  await page.tap('Tab');

  expect(await hasKeyboard(page)).toBe(true);
});

test('the keyboard comes back after a tap on a tab has taken the focus', async () => {
  const { page, app } = await openPageAlone();
  await app.open('b');

  await page.tab.evaluate('document.activeElement.blur()');
  await app.show('b');

  expect(await hasKeyboard(page)).toBe(true);
});

test('a keyboard that was put away stays away in the next session', async () => {
  const { page, app } = await openPageAlone();
  await app.open('b');

  await page.tap('Show or hide the keyboard');
  await app.show('b');

  expect(await hasKeyboard(page)).toBe(false);
});

test.each([
  ['the narrowest phone', { width: 320, height: 240 }],
  ['a phone on its side', { width: 512, height: 170 }],
])('the main keys are in view and fit a thumb on %s', async (_name, size) => {
  const { page } = await openPageAlone(size);
  const edge = (await page.button('Paste').boundingBox()).x;

  for (const name of ['Esc', 'Ctrl', 'Tab', 'Left', 'Up', 'Down', 'Right']) {
    const { x, width, height } = await page.button(name).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThanOrEqual(edge);
  }
});
