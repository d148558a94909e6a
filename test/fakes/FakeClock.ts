import { setImmediate as nextTurn } from 'node:timers/promises';

/** A clock that moves only when the test says so. */
export class FakeClock {
  private uptime = 0;
  private timers = new Set<{ dueAt: number; callback: () => void }>();

  constructor(private startedAt = Date.parse('2027-01-07T12:00:00Z')) {}

  now = () => this.startedAt + this.uptime;

  uptimeMs = () => this.uptime;

  after = (delayMs, callback) => {
    const timer = { dueAt: this.uptime + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  sleep = delayMs => new Promise<void>(resolve => this.after(delayMs, resolve));

  get pendingTimers() {
    return this.timers.size;
  }

  /** Lets time pass: fires each timer in turn, and lets the promises that follow from it settle. */
  async advance(durationMs) {
    const end = this.uptime + durationMs;
    await nextTurn();
    while (this.nextDueAt() <= end) await this.fireNext();
    this.uptime = end;
  }

  /** Lets as much time pass as `promise` needs, and gives its result. */
  async finish(promise) {
    let settled = false;
    const markSettled = () => (settled = true);
    promise.then(markSettled, markSettled);
    await nextTurn();
    while (!settled && this.timers.size > 0) await this.fireNext();
    return promise;
  }

  /** Moves the date and fires no timer, as when the user sets the clock or the phone sleeps. */
  jumpBy(durationMs) {
    this.startedAt += durationMs;
  }

  private nextDueAt() {
    return [...this.timers].reduce((soonest, timer) => Math.min(soonest, timer.dueAt), Infinity);
  }

  private async fireNext() {
    this.uptime = this.nextDueAt();
    for (const timer of [...this.timers]) {
      if (timer.dueAt <= this.uptime && this.timers.delete(timer)) timer.callback();
    }
    await nextTurn();
  }
}
