import pLimit from 'p-limit';
import { failureCause } from './outcome';

const PAUSE_MS = 100;
// Together longer than any probe, so that sockets which another scan holds come free in time.
const MAX_PAUSES = 50;

/** Runs engine calls at once while the phone has sockets for them, and in turn when it runs out. */
export class SocketQueue {
  private readonly limit = pLimit(Infinity);
  private inUse = 0;
  private pauses = 0;

  constructor(private readonly sleep: (delayMs: number) => Promise<void>) {}

  async run<Result>(call: () => Promise<Result>): Promise<Result> {
    for (;;) {
      const attempt = await this.limit(() => this.attempt(call));
      if (attempt) return attempt.result;
    }
  }

  private async attempt<Result>(call: () => Promise<Result>) {
    this.inUse += 1;
    try {
      const result = await call();
      this.recover();
      return { result };
    } catch (error) {
      if (failureCause(error) !== 'outOfSockets' || this.pauses >= MAX_PAUSES) throw error;
    } finally {
      this.inUse -= 1;
    }
    await this.backOff();
    return undefined;
  }

  private async backOff(): Promise<void> {
    this.limit.concurrency = Math.max(1, this.inUse);
    if (this.inUse > 0) return;
    this.pauses += 1;
    await this.sleep(PAUSE_MS);
  }

  /** The shortage may have passed, so each success makes room for one more call. */
  private recover(): void {
    this.pauses = 0;
    if (this.limit.pendingCount > 0) this.limit.concurrency += 1;
  }
}
