import { computedStruct, makeObservable, observable, reaction, runInAction } from 'mobx';
import type { AppState } from '../../platform/AppState';
import type { Cancel } from '../../platform/Cancel';
import type { KnownNetworks } from '../networks/KnownNetworks';
import type { Scanner } from '../scanning/Scanner';
import { Rounds, type RoundDependencies, type Watch } from './Rounds';

export interface MonitorSettings {
  readonly monitoring: boolean;
  readonly monitorIntervalSec: number;
  update(changes: { monitoring: boolean }): Promise<boolean>;
}

interface Dependencies extends RoundDependencies {
  appState: AppState;
  networks: KnownNetworks;
  scanner: Scanner;
  settings: MonitorSettings;
}

type Plan = Omit<Watch, 'signal'> & { intervalSec: number };

/** Runs monitoring rounds while the app is in front, on a local network, and not scanning. */
export class Monitor {
  /** Why the last round did not count, in words for the user. */
  problem: string | undefined = undefined;
  private inBackground: boolean;
  private stopRounds: Cancel | undefined = undefined;
  private readonly rounds: Rounds;
  private readonly subscriptions: Cancel[];

  constructor(private readonly deps: Dependencies) {
    this.rounds = new Rounds(deps);
    this.inBackground = deps.appState.current() === 'background';
    makeObservable<Monitor, 'inBackground' | 'plan'>(this, {
      problem: observable,
      inBackground: observable,
      plan: computedStruct,
    });
    this.subscriptions = [
      deps.appState.onChange(visibility => {
        runInAction(() => (this.inBackground = visibility === 'background'));
      }),
      reaction(
        () => this.plan,
        plan => this.follow(plan),
      ),
      // A scan is newer evidence than any round before it.
      reaction(
        () => deps.scanner.draft,
        () => this.rounds.startAfresh(),
      ),
    ];
  }

  get isOn(): boolean {
    return this.deps.settings.monitoring;
  }

  get intervalSec(): number {
    return this.deps.settings.monitorIntervalSec;
  }

  setOn(monitoring: boolean): Promise<boolean> {
    this.rounds.startAfresh();
    return this.deps.settings.update({ monitoring });
  }

  dispose(): void {
    this.subscriptions.forEach(cancel => cancel());
    this.stopRounds?.();
  }

  private get plan(): Plan | undefined {
    const { link, permission } = this.deps.network;
    const network = this.deps.networks.current;
    if (!this.isOn || this.inBackground || this.deps.scanner.draft) return undefined;
    if (!link || permission !== 'granted' || !network?.lastScanAt) return undefined;
    return { link, network, intervalSec: this.intervalSec };
  }

  private follow(plan: Plan | undefined): void {
    this.stopRounds?.();
    this.problem = undefined;
    this.stopRounds = plan && this.startRounds(plan);
    // The system may end a background app without notice.
    if (!plan) void this.deps.inventory.saveSeen();
  }

  /** Rounds start at a fixed rate, however long each takes. One that overruns skips a turn. */
  private startRounds({ link, network, intervalSec }: Plan): Cancel {
    const stopper = new AbortController();
    const watch = { link, network, signal: stopper.signal };
    let cancelTimer: Cancel;
    let isBusy = false;

    const takeTurn = async (): Promise<void> => {
      cancelTimer = this.deps.clock.after(intervalSec * 1000, () => void takeTurn());
      if (isBusy) return;
      isBusy = true;
      const problem = await this.rounds.run(watch);
      runInAction(() => (this.problem = problem));
      isBusy = false;
    };

    void takeTurn();
    return () => {
      cancelTimer();
      stopper.abort();
    };
  }
}
