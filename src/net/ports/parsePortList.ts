import { oneLine } from '../networkText';
import { accept, refuse, type Parsed } from '../Parsed';
import { parsePort } from '../typedHost';
import { tidy } from '../typedText';
import { portRange } from './portRange';

export const MAX_PORTS_PER_SCAN = 10_000;

const MAX_QUOTED_LENGTH = 20;

type Range = { first: number; last: number };

/** Reads a list such as `22, 80, 8000-8100`. Each port comes once, in numeric order. */
export function parsePortList(typed: string): Parsed<number[]> {
  const items = tidy(typed)
    .replace(/\s+/g, ' ')
    .replace(/ ?(-|\.\.|\bto\b) ?/gi, '-')
    .split(/[ ,;、]/)
    .filter(item => item !== '');
  if (items.length === 0) return refuse('Enter ports or ranges, such as 22, 80, 8000-8100.');

  const ranges: Range[] = [];
  for (const item of items) {
    const range = parseRange(item);
    if (!range.ok) return range;
    ranges.push(range.value);
  }
  return portsOf(ranges);
}

function parseRange(item: string): Parsed<Range> {
  const quoted = `“${oneLine(item, MAX_QUOTED_LENGTH)}”`;
  const [from = '', to = from, ...rest] = item.replace(/\/tcp$/i, '').split('-');
  if (from === '' || to === '' || rest.length > 0) {
    return refuse(`${quoted} is not a range. Write it like 8000-8100.`);
  }
  // Left alone, 8,080 would be scanned as the two ports 8 and 80.
  if (/^0\d\d$/.test(from)) return refuse('Write ports with digits only, like 8080, not 8,080.');

  const [first, last] = [parsePort(from), parsePort(to)];
  if (!first.ok) return refuse(`Check ${quoted}. ${first.problem}`);
  if (!last.ok) return refuse(`Check ${quoted}. ${last.problem}`);
  if (first.value > last.value) return refuse(`${quoted} runs backwards. Write ${to}-${from}.`);
  return accept({ first: first.value, last: last.value });
}

function portsOf(ranges: Range[]): Parsed<number[]> {
  const ports: number[] = [];
  for (const { first, last } of ranges.sort((a, b) => a.first - b.first)) {
    const firstNew = Math.max(first, (ports.at(-1) ?? 0) + 1);
    if (ports.length + last - firstNew + 1 > MAX_PORTS_PER_SCAN) {
      return refuse('One scan takes at most 10,000 ports. Choose fewer.');
    }
    ports.push(...portRange(firstNew, last));
  }
  return accept(ports);
}
