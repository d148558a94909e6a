import { oneLine } from './networkText';

test('a name in any script is left as it is', () => {
  expect(oneLine('v1.2 Küche 打印机 👨‍👩‍👧')).toBe('v1.2 Küche 打印机 👨‍👩‍👧');
});

test('line breaks and control characters become one space', () => {
  expect(oneLine('\0Lab\r\n\x1b\u2028Pi\x07')).toBe('Lab Pi');
});

test('direction marks are dropped', () => {
  expect(oneLine('cam\u202egpj.exe\u2066')).toBe('camgpj.exe');
});

test('a long name is cut with an ellipsis', () => {
  expect(oneLine('x'.repeat(10_000), 5)).toBe('xxxx…');
});

test('a cut leaves no half of an emoji', () => {
  expect(oneLine('abc🚀def', 5)).toBe('abc…');
});
