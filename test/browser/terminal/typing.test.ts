import { openPageAlone } from '../../terminal/pageAlone';

/** Composes a word as Android's keyboards do. `replacing` counts characters before the caret. */
async function compose(page, text, replacing = 0) {
  const caret = await page.tab.evaluate('document.activeElement.selectionEnd');
  await page.cdp.send('Input.imeSetComposition', {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
    ...(replacing > 0 && { replacementStart: caret - replacing, replacementEnd: caret }),
  });
}

const commit = (page, text) => page.tab.keyboard.insertText(text);

test('dashes, quotes, capitals and double spaces arrive as typed', async () => {
  const { page, app } = await openPageAlone();

  await page.tab.keyboard.type('ls --all "a  B"\n');

  expect((await app.writes()).join('')).toBe('ls --all "a  B"\r');
});

test('the keyboard is asked to correct nothing', async () => {
  const { page } = await openPageAlone();
  const names = ['autocorrect', 'autocapitalize', 'autocomplete', 'spellcheck'];

  const values = await Promise.all(names.map(name => page.tab.getAttribute(':focus', name)));

  expect(values).toEqual(['off', 'off', 'off', 'false']);
});

test('a correction that the system makes by itself is refused', async () => {
  const { page } = await openPageAlone();

  const allowed = await page.tab.evaluate(`document.activeElement.dispatchEvent(
    new InputEvent('beforeinput', { inputType: 'insertReplacementText', cancelable: true }),
  )`);

  expect(allowed).toBe(false);
});

test.each([
  ['a space', page => commit(page, ' ')],
  ['a key of the bar', page => page.tap('Left')],
])('after %s the keyboard has no word left to rewrite', async (_key, press) => {
  const { page } = await openPageAlone();
  await commit(page, 'ls');

  await press(page);

  expect(await page.tab.inputValue(':focus')).not.toContain('ls');
});

test('a letter acts while its word is still being composed', async () => {
  const { page, app } = await openPageAlone();

  await compose(page, 'q');

  expect(await app.writes()).toEqual(['q']);
});

test('a composed word is not sent again when it is committed', async () => {
  const { page, app } = await openPageAlone();

  await compose(page, 'l');
  await compose(page, 'ls');
  await commit(page, 'ls');

  expect(await app.writes()).toEqual(['l', 's']);
});

test('a word that the user corrects on the keyboard is corrected on the line', async () => {
  const { page, app } = await openPageAlone();
  await compose(page, 'gti');
  await commit(page, 'gti');

  await compose(page, 'git', 3);
  await commit(page, 'git');

  expect(await app.writes()).toEqual(['gti', '\x7f\x7fit']);
});

test('a Chinese word takes the place of the letters that it was typed with', async () => {
  const { page, app } = await openPageAlone();

  await compose(page, 'ni');
  await commit(page, '你');

  expect(await app.writes()).toEqual(['ni', '\x7f\x7f你']);
});

test('Backspace goes on deleting past what was typed here', async () => {
  const { page, app } = await openPageAlone();
  await commit(page, 'é');

  for (let press = 0; press < 3; press++) await page.tab.keyboard.press('Backspace');

  expect(await app.writes()).toEqual(['é', '\x7f', '\x7f', '\x7f']);
});

test('sticky Ctrl applies to a composed letter, and the next word starts afresh', async () => {
  const { page, app } = await openPageAlone();
  await compose(page, 'a');
  await page.tap('Ctrl');

  await compose(page, 'ac');
  await compose(page, 'x');

  expect(await app.writes()).toEqual(['a', '\x03', 'x']);
});

test("a real keyboard sends each of an agent's chords in one write", async () => {
  const { page, app } = await openPageAlone();

  for (const chord of ['Shift+Tab', 'Shift+Enter', 'Alt+ArrowUp']) {
    await page.tab.keyboard.press(chord);
  }

  expect(await app.writes()).toEqual(['\x1b[Z', '\n', '\x1b[1;3A']);
});

test("Ctrl-C interrupts although an iPad gives it Enter's key code", async () => {
  const { page, app } = await openPageAlone();
  const CTRL = 2;

  await page.cdp.send('Input.dispatchKeyEvent', {
    type: 'keyDown',
    key: 'c',
    modifiers: CTRL,
    windowsVirtualKeyCode: 13,
  });

  expect(await app.writes()).toEqual(['\x03']);
});

test('typing follows a switch of session', async () => {
  const { page, app } = await openPageAlone();
  await app.open('b');
  await app.print('$ ', 'b');
  await app.show('b');

  await page.tab.keyboard.type('x');

  expect(await app.heard('input')).toMatchObject([{ id: 'b' }]);
});

describe('a paste', () => {
  const MARK_PASTES = '\x1b[?2004h';

  test('keeps its line breaks, dashes and quotes', async () => {
    const { app } = await openPageAlone();
    await app.print(MARK_PASTES);

    await app.post({ kind: 'paste', id: 'a', text: 'a — “b”\r\nc\nd' });

    expect(await app.writes()).toEqual(['\x1b[200~a — “b”\rc\rd\x1b[201~']);
  });

  test('cannot end itself early', async () => {
    const { app } = await openPageAlone();
    await app.print(MARK_PASTES);

    await app.post({ kind: 'paste', id: 'a', text: 'a\x1b[201~reboot\n' });

    expect(await app.writes()).toEqual(['\x1b[200~a␛[201~reboot\r\x1b[201~']);
  });

  test("by the system's shortcut arrives once", async () => {
    const { page, app } = await openPageAlone();
    await page.tab.evaluate(`document.addEventListener('copy', event => {
      event.clipboardData.setData('text/plain', 'pasted');
      event.preventDefault();
    })`);

    await page.cdp.send('Input.dispatchKeyEvent', { type: 'keyDown', commands: ['copy', 'paste'] });

    expect(await app.writes()).toEqual(['pasted']);
  });
});
