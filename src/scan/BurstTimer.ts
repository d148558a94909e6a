import type { Run } from './Run';

// A phone's timers fire once a frame. Any longer gap is a stall, which is not made up for.
const MAX_GAP_MS = 20;

/** Keeps a rate of `size` packets every `gapMs`, also where timers fire late. */
export class BurstTimer {
  private lastBurstAtMs: number;

  constructor(
    private readonly run: Run,
    private readonly rate: { size: number; gapMs: number },
  ) {
    this.lastBurstAtMs = run.uptimeMs();
  }

  /** Waits for the next burst, and gives its size. */
  async next(): Promise<number> {
    const { size, gapMs } = this.rate;
    await this.run.sleep(gapMs);
    const passedMs = this.run.uptimeMs() - this.lastBurstAtMs;
    this.lastBurstAtMs += passedMs;
    return Math.ceil((size * Math.min(passedMs, MAX_GAP_MS)) / gapMs);
  }
}
