import type { Cancel } from '../../platform/Cancel';
import type { Clock } from '../../platform/Clock';

/** Does its work once for all the requests that come within a delay of the first. */
export class Throttle {
  private cancelTimer: Cancel | undefined = undefined;

  constructor(
    private readonly clock: Clock,
    private readonly delayMs: number,
    private readonly work: () => void,
  ) {}

  request(): void {
    this.cancelTimer ??= this.clock.after(this.delayMs, () => {
      this.cancelTimer = undefined;
      this.work();
    });
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }
}
