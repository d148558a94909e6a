import type { Grid, Span } from './Grid';

export interface Word extends Span {
  /** Present when the word is a web address. */
  url?: string;
}

type Cells = Pick<Grid, 'cols' | 'textAt' | 'isOnWrappedRow'>;

// Spaces, quotes, and the lines that programs draw boxes with.
const SEPARATOR = /[\s"'`<>\u2500-\u259f]/;
// Brackets count only in pairs, and a sentence's punctuation is no part of an address.
const WEB_ADDRESS = /https?:\/\/(?:[^()[\]]|\([^()]*\)|\[[^[\]]*\])+/i;
const CLOSING_PUNCTUATION = /[.,:;!?]+$/;
const MAX_REACH = 4096;

/** The word or web address at a cell, across rows. On a separator it is that cell alone. */
export function wordAt(cells: Cells, cell: number): Word {
  if (SEPARATOR.test(cells.textAt(cell))) return { start: cell, end: cell + 1 };
  const startsLine = (each: number): boolean =>
    each % cells.cols === 0 && !cells.isOnWrappedRow(each);
  const onLine = runAround(cells, cell, startsLine);
  // Programs that lay out text themselves break a long address into lines that fill their rows.
  const fitsOneRow = (onLine.start % cells.cols) + onLine.end - onLine.start <= cells.cols;
  const acrossLines = fitsOneRow ? runAround(cells, cell, () => false) : onLine;
  const link = linkIn(cells, acrossLines);
  return link && link.start <= cell && cell < link.end ? link : onLine;
}

function runAround(cells: Cells, cell: number, breaksBefore: (cell: number) => boolean): Span {
  const belongs = (each: number): boolean =>
    Math.abs(each - cell) < MAX_REACH && !SEPARATOR.test(cells.textAt(each));
  let [start, end] = [cell, cell + 1];
  while (!breaksBefore(start) && belongs(start - 1)) start--;
  while (!breaksBefore(end) && belongs(end)) end++;
  return { start, end };
}

function linkIn(cells: Cells, { start, end }: Span): Word | undefined {
  let text = '';
  const cellOfCharacter: number[] = [];
  for (let cell = start; cell < end; cell++) {
    text += cells.textAt(cell);
    while (cellOfCharacter.length < text.length) cellOfCharacter.push(cell);
  }
  const match = WEB_ADDRESS.exec(text);
  if (!match) return undefined;
  const url = match[0].replace(CLOSING_PUNCTUATION, '');
  return {
    url,
    start: cellOfCharacter[match.index] ?? start,
    end: cellOfCharacter[match.index + url.length] ?? end,
  };
}
