import { createHash } from 'node:crypto';

/** Draws that are the same for the same seed. */
export class Random {
  private draws = 0;

  constructor(private readonly seed: number) {}

  /** From `min` to `max`, both included. */
  integer(min: number, max: number): number {
    return min + (this.next() % (max - min + 1));
  }

  /** That many different items, in random order. */
  sample<Item>(items: readonly Item[], count: number): Item[] {
    if (count > items.length) throw new Error(`Cannot draw ${count} out of ${items.length}.`);
    return items
      .map(item => ({ item, rank: this.next() }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, count)
      .map(({ item }) => item);
  }

  private next(): number {
    return createHash('sha256').update(`${this.seed}:${this.draws++}`).digest().readUInt32BE();
  }
}
