const MAX_PORTS_AT_ONCE = 384;
const GROWTH = 1.1;

// One loss is ordinary on Wi-Fi.
const LOSSES_UNTIL_OVERLOADED = 2;
// Chance alone hardly ever loses this many.
const LOSSES_UNTIL_RATIONED = 4;
// By then the scan has been at its slowest for a while, so its speed is not the cause.
const LOSSES_UNTIL_GONE = 14;

/**
 * How many ports of a host may be tried at once. It follows the checks: repeats, during the scan,
 * of a probe that the host is known to answer.
 */
export class Pace {
  /** The host has shown that it takes only so many connections in a given time. */
  isRationed = false;
  private window = MAX_PORTS_AT_ONCE;
  private lossesInARow = 0;

  get portsAtOnce(): number {
    return Math.floor(this.window);
  }

  get isOverloaded(): boolean {
    return this.lossesInARow >= LOSSES_UNTIL_OVERLOADED && this.lossesInARow < LOSSES_UNTIL_GONE;
  }

  noteCheck(answered: boolean): void {
    if (answered && this.lossesInARow >= LOSSES_UNTIL_RATIONED) this.isRationed = true;
    this.lossesInARow = answered ? 0 : this.lossesInARow + 1;
    if (answered) this.window = Math.min(this.window * GROWTH, MAX_PORTS_AT_ONCE);
    else if (this.isOverloaded) this.window = Math.max(this.window / 2, 1);
    else if (this.lossesInARow === LOSSES_UNTIL_GONE) this.window = MAX_PORTS_AT_ONCE;
  }
}
