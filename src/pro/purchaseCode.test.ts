import fc from 'fast-check';
import { CODE_ALPHABET, CODE_LENGTH, codeText, parseCode } from './purchaseCode';

test('a code has at least 128 bits', () => {
  expect(CODE_LENGTH * Math.log2(new Set(CODE_ALPHABET).size)).toBeGreaterThanOrEqual(128);
});

test('a code is read whatever its capitals, spaces or dashes', () => {
  const unit = fc.constantFrom(...CODE_ALPHABET);
  const codes = fc.string({ unit, minLength: CODE_LENGTH, maxLength: CODE_LENGTH });
  const gaps = fc.constantFrom('', '-', ' ', ' – ', '\n', '\u00a0', '\u200b');

  fc.assert(
    fc.property(codes, gaps, (code, gap) => {
      const typed = ` ${codeText(code).toLowerCase().replaceAll('-', gap)}\n`;
      expect(parseCode(typed)).toEqual({ ok: true, value: code });
    }),
    { seed: 1 },
  );
});

test('letters that look like digits are read as those digits', () => {
  expect(parseCode('OoIl'.repeat(7))).toEqual({ ok: true, value: '0011'.repeat(7) });
});

test.each([
  ['  ', 'Enter your purchase code.'],
  ['ABCD-1234', 'A purchase code has 28 letters and digits, not 8.'],
  ['me@example.com', 'A purchase code has no “@” in it.'],
])('"%s" is refused with its cause', (typed, problem) => {
  expect(parseCode(typed)).toEqual({ ok: false, problem });
});
