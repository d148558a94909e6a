import { linksIn, plainLines } from './serverText';

test('control bytes, colours and direction marks are dropped, and lines are kept', () => {
  expect(plainLines('\x1b[31mKeep\x1b[0m out\x07\r\n  of \u202ehere\r\n')).toBe(
    'Keep out\n  of here',
  );
});

test('of an endless text only the end is kept', () => {
  const kept = plainLines(`${'x'.repeat(1_000_000)} the end`);

  expect(kept).toHaveLength(8192);
  expect(kept).toMatch(/the end$/);
});

test('a link ends before the punctuation of its sentence', () => {
  expect(linksIn('Approve it (at https://login.example/a/1?b=2).')).toEqual([
    'https://login.example/a/1?b=2',
  ]);
});

test('only web addresses are links', () => {
  expect(linksIn('tel:123 javascript:alert(1) file:///etc/passwd')).toEqual([]);
});
