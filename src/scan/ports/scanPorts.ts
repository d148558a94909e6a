import type { PortState } from 'lanterm-engine/client/Engine';
import { TOP_1000_PORTS } from '../../net/ports/commonPorts';
import type { Outcome } from '../outcome';
import { Run, type ScanDependencies } from '../Run';
import { ScannedHost } from './ScannedHost';

// With a fifth of the round trips lost, five tries miss one open port in three thousand.
const FRUITLESS_PASSES_IF_LOSSY = 4;
// The pace keeps testing the limit of a host that rations connections, which loses more tries.
const FRUITLESS_PASSES_IF_RATIONED = 8;
// A short scan may be over before any loss shows, and more tries cost it little.
const MIN_FRUITLESS_MS = 400;
// Five passes in a row then start in five different fifths of the list.
const ROTATION = 2 / 5;

/** How much of a port's work counts as done after no, one, two… tries without an answer. */
const PROGRESS_BY_TRIES = [0, 0.5, 0.9, 0.93, 0.96];
const PROGRESS_AFTER_MORE_TRIES = 0.99;

export interface PortScanOptions {
  ip: string;
  ports: readonly number[];
  signal: AbortSignal;
  /** Called once for each port. Filtered ports come last, when every try has been made. */
  onPort(result: { port: number; state: PortState }): void;
  /** Rises from 0 to 1 in steps of at least a hundredth. */
  onProgress?(fraction: number): void;
}

/** Finds the state of each port. Silent ports are tried again for as long as that brings news. */
export function scanPorts(deps: ScanDependencies, options: PortScanOptions): Promise<Outcome> {
  const run = new Run(deps, options.signal);
  run.waitFor(new PortScan(run, options).scan());
  return run.outcome;
}

class PortScan {
  private readonly host: ScannedHost;
  private readonly silentPorts: number[];
  private readonly portCount: number;
  private passes = 0;
  private portsDone = 0;
  private reportedPercent = 0;

  constructor(
    private readonly run: Run,
    private readonly options: PortScanOptions,
  ) {
    this.host = new ScannedHost(run, options.ip);
    this.silentPorts = likeliestFirst(options.ports);
    this.portCount = this.silentPorts.length;
  }

  async scan(): Promise<void> {
    await this.pass();
    let lastNews = this.now();
    while (this.silentPorts.length > 0 && !this.hasWaitedEnoughSince(lastNews)) {
      const silentBefore = this.silentPorts.length;
      await this.pass();
      // The silence of an overloaded host says nothing about its ports.
      if (this.silentPorts.length < silentBefore || this.host.pace.isOverloaded) {
        lastNews = this.now();
      }
    }
    this.silentPorts.forEach(port => this.options.onPort({ port, state: 'filtered' }));
    this.reportProgress(100);
  }

  private async pass(): Promise<void> {
    const silent = this.silentPorts.splice(0);
    const isRetry = this.passes > 0;
    const ports = isRetry ? rotated(silent) : silent;
    await this.host.tryPorts(ports, isRetry, (port, state) => this.noteTry(port, state));
    this.passes += 1;
  }

  private noteTry(port: number, state: PortState): void {
    if (state === 'filtered') this.silentPorts.push(port);
    else this.options.onPort({ port, state });
    const done = state === 'filtered' ? progressAfter(this.passes + 1) : 1;
    this.portsDone += done - progressAfter(this.passes);
    this.reportProgress(Math.floor((100 * this.portsDone) / this.portCount));
  }

  private now() {
    return { passes: this.passes, atMs: this.run.uptimeMs() };
  }

  private hasWaitedEnoughSince({ passes, atMs }: { passes: number; atMs: number }): boolean {
    const passesNeeded = this.fruitlessPassesNeeded();
    return this.passes - passes >= passesNeeded && this.run.uptimeMs() - atMs >= MIN_FRUITLESS_MS;
  }

  private fruitlessPassesNeeded(): number {
    if (this.host.pace.isRationed) return FRUITLESS_PASSES_IF_RATIONED;
    return this.host.isLossy ? FRUITLESS_PASSES_IF_LOSSY : 1;
  }

  private reportProgress(percent: number): void {
    if (percent <= this.reportedPercent) return;
    this.reportedPercent = percent;
    this.options.onProgress?.(percent / 100);
  }
}

/** A host that cuts bursts off drops the same places of every pass, so the ports change places. */
function rotated(ports: number[]): number[] {
  const start = Math.ceil(ports.length * ROTATION);
  return [...ports.slice(start), ...ports.slice(0, start)];
}

function progressAfter(silentTries: number): number {
  return PROGRESS_BY_TRIES[silentTries] ?? PROGRESS_AFTER_MORE_TRIES;
}

/** An early answer fills the list sooner, and shortens the time-out for all the ports after it. */
function likeliestFirst(ports: readonly number[]): number[] {
  const wanted = new Set(ports);
  return [...new Set([...TOP_1000_PORTS.filter(port => wanted.has(port)), ...ports])];
}
