import fc from 'fast-check';
import { editSequence, keySequence, textSequence } from './sequences';

const NONE = { ctrl: false, alt: false };
const CTRL = { ctrl: true, alt: false };
const BOTH = { ctrl: true, alt: true };

test.each([
  ['Home', NONE, '\x1b[H'],
  ['F1', NONE, '\x1bOP'],
  ['F10', NONE, '\x1b[21~'],
  ['Left', CTRL, '\x1b[1;5D'],
  ['Page up', BOTH, '\x1b[5;7~'],
])('%s with %j is sent as xterm sends it', (name, held, sequence) => {
  expect(keySequence(name, held, false)).toBe(sequence);
});

test.each([
  ['c', '\x03'],
  ['C', '\x03'],
  ['[', '\x1b'],
  [' ', '\x00'],
  ['/', '\x1f'],
  ['é', 'é'],
])('Ctrl with %j gives %j', (text, sequence) => {
  expect(textSequence(text, CTRL)).toBe(sequence);
});

test('Alt puts an escape before the character', () => {
  expect(textSequence('x', BOTH)).toBe('\x1b\x18');
});

test("an edit's keys turn any word into any other", () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', '漢', '🚀', '🚁') });
  const lineAfter = (before, keys) => {
    const line = [...before];
    for (const key of keys) {
      if (key === '\x7f') line.pop();
      else line.push(key);
    }
    return line.join('');
  };

  fc.assert(
    fc.property(word, word, (before, after) => {
      expect(lineAfter(before, editSequence(before, after))).toBe(after);
    }),
    { seed: 1 },
  );
});
