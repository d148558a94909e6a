import type { Size, Snapshot } from '../../terminal-page/messages';
import type { Clock } from '../platform/Clock';
import type { PageChannel } from './PageChannel';

/** The page is given about this much work. Less would leave it idle; more would delay a Ctrl-C. */
const WORK_AHEAD_MS = 150;
/** A batch is up to 32 KB. */
const MIN_BATCHES_AHEAD = 2;
const MAX_BATCHES_AHEAD = 48;
/** One message is being drawn, one is on its way and one is being gathered. */
const MESSAGES_AHEAD = 3;

/**
 * A session's output on its way to the page, in base64 that is never decoded here.
 * What the page has drawn is kept until a snapshot covers it, in case the page is killed.
 */
export class Output {
  private snapshot: Snapshot | undefined = undefined;
  private drawn: string[] = [];
  private readonly inFlight: string[][] = [];
  private gathered: string[] = [];
  private lastDrawnAt: number[] = [];
  private onRoom: (() => void) | undefined = undefined;

  constructor(
    private readonly id: string,
    private readonly page: Pick<PageChannel, 'post' | 'lastOutputId'>,
    private readonly clock: Pick<Clock, 'uptimeMs'>,
  ) {}

  /** Gives the page this session's terminal, with all that it has shown so far. */
  openInPage(size: Size): void {
    const { id, page } = this;
    const snapshot = this.snapshot ?? { size, screen: '' };
    page.post({ kind: 'open', id, past: { ...snapshot, output: this.drawn } });
    for (const batches of this.inFlight) page.post({ kind: 'output', id, batches });
  }

  /** Waits while the page is behind. */
  async room(): Promise<void> {
    while (this.inFlight.flat().length + this.gathered.length >= this.batchesAllowed()) {
      await new Promise<void>(resolve => (this.onRoom = resolve));
    }
  }

  send(data: string): void {
    this.gathered.push(data);
    this.postIfDue();
  }

  markDrawn(): void {
    const batches = this.inFlight.shift() ?? [];
    const now = this.clock.uptimeMs();
    this.drawn.push(...batches);
    this.lastDrawnAt = [...this.lastDrawnAt, ...batches.map(() => now)].slice(-MAX_BATCHES_AHEAD);
    this.postIfDue();
    this.onRoom?.();
  }

  keep(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.drawn = [];
  }

  closeInPage(): void {
    this.page.post({ kind: 'close', id: this.id });
  }

  /**
   * Each message costs the page a repaint, so a session that keeps it busy sends few large ones.
   * Sessions that take turns send small ones, since a switch has to wait for the one being drawn.
   */
  private postIfDue(): void {
    const batches = this.gathered;
    const keepsPageBusy = this.inFlight.length > 0 && this.page.lastOutputId === this.id;
    const wanted = keepsPageBusy ? this.batchesAllowed() / MESSAGES_AHEAD : 1;
    if (batches.length < wanted) return;
    this.gathered = [];
    this.inFlight.push(batches);
    this.page.post({ kind: 'output', id: this.id, batches });
  }

  private batchesAllowed(): number {
    const since = this.clock.uptimeMs() - WORK_AHEAD_MS;
    return Math.max(this.lastDrawnAt.filter(time => time > since).length, MIN_BATCHES_AHEAD);
  }
}
