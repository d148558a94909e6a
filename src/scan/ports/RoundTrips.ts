export const MAX_TIMEOUT_MS = 1500;

const MARGIN_MS = 40;
const SAMPLES_KEPT = 64;
// With fewer than these, the slowest seen may be far from the slowest there is.
const ENOUGH_SAMPLES = 8;

/** A host's latest round trips, and how long to wait for its next answer. */
export class RoundTrips {
  private readonly samplesMs: number[] = [];
  private slowestMs: number | undefined;

  add(rttMs: number): void {
    this.samplesMs.push(rttMs);
    if (this.samplesMs.length > SAMPLES_KEPT) this.samplesMs.shift();
    this.slowestMs = undefined;
  }

  /** Unknown until the host has answered. */
  get timeoutMs(): number | undefined {
    if (this.samplesMs.length === 0) return undefined;
    const factor = this.samplesMs.length < ENOUGH_SAMPLES ? 5 : 2;
    this.slowestMs ??= Math.max(...this.samplesMs);
    return Math.min(Math.ceil(MARGIN_MS + factor * this.slowestMs), MAX_TIMEOUT_MS);
  }
}
