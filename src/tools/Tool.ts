import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { Link } from '../net/link';
import { Run } from '../scan/Run';
import type { Job, ToolDependencies } from './Job';
import { failureOf, type ToolFailure } from './ToolError';

export type ToolState =
  | { status: 'idle' | 'running' | 'completed' | 'stopped' }
  | { status: 'failed'; cause: ToolFailure };

export type Work<Request, Report> = (job: Job<Report>, request: Request) => Promise<void>;

export interface Stoppable {
  stop(): void;
}

/** One open tool. It runs one request at a time, and keeps the latest report. */
export class Tool<Request, Report> implements Stoppable {
  state: ToolState = { status: 'idle' };
  report: Report | undefined = undefined;
  private controller: AbortController | undefined;

  constructor(
    private readonly deps: ToolDependencies,
    private readonly work: Work<Request, Report>,
    /** The tool is in this set for as long as it runs. */
    private readonly running: Set<Stoppable>,
  ) {
    makeObservable<this, 'end'>(this, {
      state: observableRef,
      report: observableRef,
      start: action,
      reset: action,
      end: action,
    });
  }

  get isRunning(): boolean {
    return this.state.status === 'running';
  }

  /** Why the last run failed. A permission that has since been granted no longer counts. */
  get failure(): ToolFailure | undefined {
    if (this.state.status !== 'failed') return undefined;
    const isGranted = this.deps.network.permission === 'granted';
    return this.state.cause === 'permissionDenied' && isGranted ? undefined : this.state.cause;
  }

  /** Takes the place of any run that is under way, and resolves when it has ended. */
  async start(request: Request): Promise<void> {
    this.reset();
    this.controller = new AbortController();
    this.state = { status: 'running' };
    this.running.add(this);

    const { signal } = this.controller;
    const run = new Run(this.deps, signal);
    const show = action((report: Report) => {
      if (!run.isOver) this.report = report;
    });
    const end = (state: ToolState): void => {
      if (!run.isOver) this.end(state);
    };
    // Probes that follow the phone onto another network would pass for loss.
    run.onEnd(
      reaction(
        () => identityOf(this.deps.network.link),
        () => end({ status: 'failed', cause: 'networkChanged' }),
      ),
    );
    this.work({ ...this.deps, run, signal, show }, request).then(
      () => end({ status: 'completed' }),
      error => end({ status: 'failed', cause: failureOf(error) }),
    );
    await run.outcome;
  }

  stop(): void {
    if (this.isRunning) this.end({ status: 'stopped' });
  }

  reset(): void {
    this.stop();
    this.state = { status: 'idle' };
    this.report = undefined;
  }

  private end(state: ToolState): void {
    this.state = state;
    this.running.delete(this);
    this.controller?.abort();
  }
}

function identityOf(link: Link | undefined): string | undefined {
  return link && [link.name, link.handle, link.ipv4.address].join(' ');
}
