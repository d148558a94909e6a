import type { Engine } from 'lanterm-engine/client/Engine';
import type { Platform } from '../platform/Platform';
import { failureCause, type Outcome } from './outcome';
import { SocketQueue } from './SocketQueue';

export type ScanDependencies = Pick<Platform, 'engine' | 'clock'>;

/**
 * One piece of work on the network, made of tasks. It completes when all of them have, fails with
 * the first that fails, and stops on the signal. From then on its `call` and `sleep` never settle,
 * so each task halts where it waits and none has to check for the end.
 */
export class Run {
  readonly outcome: Promise<Outcome>;
  isOver = false;
  private unfinishedTasks = 0;
  private report: (outcome: Outcome) => void = () => {};
  private readonly cleanUps = new Set<() => unknown>();
  private readonly sockets = new SocketQueue(delayMs => this.sleep(delayMs));

  constructor(
    private readonly deps: ScanDependencies,
    signal: AbortSignal,
  ) {
    this.outcome = new Promise(resolve => (this.report = resolve));
    const stop = () => this.end({ status: 'stopped' });
    signal.addEventListener('abort', stop);
    this.onEnd(() => signal.removeEventListener('abort', stop));
    if (signal.aborted) stop();
  }

  waitFor(task: Promise<unknown>): void {
    this.unfinishedTasks += 1;
    this.inBackground(
      task.then(() => {
        this.unfinishedTasks -= 1;
        if (this.unfinishedTasks === 0) this.end({ status: 'completed' });
      }),
    );
  }

  /** Adds a task that can fail the run, but that the run does not wait for. */
  inBackground(task: Promise<unknown>): void {
    task.catch(error => this.end({ status: 'failed', cause: failureCause(error) }));
  }

  /** Makes an engine call that takes a socket, and repeats it if the phone has none to give. */
  async call<Result>(request: (engine: Engine) => Promise<Result>): Promise<Result> {
    try {
      return await this.sockets.run(() => (this.isOver ? halt() : request(this.deps.engine)));
    } finally {
      if (this.isOver) await halt();
    }
  }

  sleep(delayMs: number): Promise<void> {
    if (this.isOver) return halt();
    return new Promise(resolve => {
      const cancel = this.deps.clock.after(delayMs, () => {
        this.cleanUps.delete(cancel);
        resolve();
      });
      this.onEnd(cancel);
    });
  }

  uptimeMs(): number {
    return this.deps.clock.uptimeMs();
  }

  /** The outcome is reported only after `cleanUp`, which may be async, has finished. */
  onEnd(cleanUp: () => unknown): void {
    this.cleanUps.add(cleanUp);
  }

  private end(outcome: Outcome): void {
    if (this.isOver) return;
    this.isOver = true;
    const cleaning = [...this.cleanUps].map(async cleanUp => cleanUp());
    void Promise.allSettled(cleaning).then(() => this.report(outcome));
  }
}

function halt(): Promise<never> {
  return new Promise(() => {});
}
