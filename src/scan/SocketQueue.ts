import { failureCause } from './outcome';

const PAUSE_MS = 100;
// Together longer than any probe, so that sockets which another scan holds come free in time.
const MAX_PAUSES = 50;

/**
 * Runs engine calls at once while the phone has sockets for them, and in turn when it runs out.
 * Every probe passes here, and p-limit would cost each more than the rest of its way.
 */
export class SocketQueue {
  private readonly waiting: (() => void)[] = [];
  private capacity = Infinity;
  private inUse = 0;
  private pauses = 0;

  constructor(private readonly sleep: (delayMs: number) => Promise<void>) {}

  async run<Result>(call: () => Promise<Result>): Promise<Result> {
    for (;;) {
      if (this.inUse < this.capacity) this.inUse += 1;
      else await new Promise<void>(resolve => this.waiting.push(resolve));
      try {
        const result = await call();
        this.recover();
        return result;
      } catch (error) {
        if (failureCause(error) !== 'outOfSockets' || this.pauses >= MAX_PAUSES) throw error;
        const othersInUse = this.inUse - 1;
        this.capacity = Math.max(1, othersInUse);
        if (othersInUse === 0) await this.pause();
      } finally {
        this.release();
      }
    }
  }

  private pause(): Promise<void> {
    this.pauses += 1;
    return this.sleep(PAUSE_MS);
  }

  /** The shortage may have passed, so each success makes room for one more call. */
  private recover(): void {
    this.pauses = 0;
    if (this.waiting.length > 0) this.capacity += 1;
  }

  private release(): void {
    this.inUse -= 1;
    while (this.waiting.length > 0 && this.inUse < this.capacity) {
      this.inUse += 1;
      this.waiting.shift()?.();
    }
  }
}
