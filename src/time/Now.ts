import { action, makeObservable, observable } from 'mobx';
import type { AppState } from '../platform/AppState';
import type { Cancel } from '../platform/Cancel';
import type { Clock } from '../platform/Clock';

const TICK_MS = 30_000;

/** The time as an observable, so that "5 minutes ago" and "new" age while a screen shows them. */
export class Now {
  ms = 0;
  private cancelTick: Cancel | undefined = undefined;
  private readonly stopWatching: Cancel;

  constructor(
    private readonly clock: Clock,
    appState: AppState,
  ) {
    makeObservable<Now, 'tick'>(this, { ms: observable, tick: action });
    this.stopWatching = appState.onChange(() => this.tick());
    this.tick();
  }

  dispose(): void {
    this.cancelTick?.();
    this.stopWatching();
  }

  private tick(): void {
    this.cancelTick?.();
    this.ms = this.clock.now();
    this.cancelTick = this.clock.after(TICK_MS, () => this.tick());
  }
}
