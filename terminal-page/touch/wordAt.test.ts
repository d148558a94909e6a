import { wordAt } from './wordAt';

const COLS = 20;

/** The word at a cell of a screen that shows these lines, wrapping those that are too long. */
function wordIn(lines, cell) {
  const padded = lines.map(line => line.padEnd(Math.ceil(line.length / COLS) * COLS));
  const text = padded.join('');
  const lineStarts = padded.map((_, index) => padded.slice(0, index).join('').length);
  const cells = {
    cols: COLS,
    textAt: each => text[each] ?? ' ',
    isOnWrappedRow: each => !lineStarts.includes(each - (each % COLS)),
  };
  const { start, end, url } = wordAt(cells, cell);
  return { text: text.slice(start, end), url };
}

test.each([
  ['See http://a.test/b.', 'http://a.test/b'],
  ['(at http://a.test/b)', 'http://a.test/b'],
  ['url="http://a.test"', 'http://a.test'],
  ['http://a.test/b_(c)', 'http://a.test/b_(c)'],
  ['http://[fd00::1]:8080/', 'http://[fd00::1]:8080/'],
  ['│http://a.test/b│', 'http://a.test/b'],
])('the link in %s is %s', (line, url) => {
  expect(wordIn([line], 10)).toEqual({ text: url, url });
});

test('a link that a program has broken into full rows is joined', () => {
  const lines = ['http://a.test/aaaaaa', 'bbbbbbbbbbbbbbbbbbbb', 'cc'];

  expect(wordIn(lines, 25).url).toBe(lines.join(''));
});

test('a wrapped link that just fills its last row does not swallow the prompt', () => {
  const url = 'http://a.test/'.padEnd(2 * COLS, 'a');

  expect(wordIn([url, 'pi@nas:~$'], 3).url).toBe(url);
});

test('a word that is no link ends with its line', () => {
  expect(wordIn(['a'.repeat(COLS), 'next'], 3).text).toBe('a'.repeat(COLS));
});
