import type { Size, Snapshot } from '../../terminal-page/messages';
import type { PageChannel } from './PageChannel';

/** A batch is up to 32 KB. Fewer would leave the page idle; more would delay a Ctrl-C. */
const MAX_BATCHES_IN_FLIGHT = 4;

/**
 * A session's output on its way to the page, in base64 that is never decoded here.
 * What the page has drawn is kept until a snapshot covers it, in case the page is killed.
 */
export class Output {
  private snapshot: Snapshot | undefined = undefined;
  private drawn: string[] = [];
  private readonly inFlight: string[] = [];
  private onRoom: (() => void) | undefined = undefined;

  constructor(
    private readonly id: string,
    private readonly page: Pick<PageChannel, 'post'>,
  ) {}

  /** Gives the page this session's terminal, with all that it has shown so far. */
  openInPage(size: Size): void {
    const { id, page } = this;
    const snapshot = this.snapshot ?? { size, screen: '' };
    page.post({ kind: 'open', id, past: { ...snapshot, output: this.drawn } });
    for (const data of this.inFlight) page.post({ kind: 'output', id, data });
  }

  /** Waits while the page is behind. */
  async room(): Promise<void> {
    if (this.inFlight.length < MAX_BATCHES_IN_FLIGHT) return;
    await new Promise<void>(resolve => (this.onRoom = resolve));
  }

  send(data: string): void {
    this.inFlight.push(data);
    this.page.post({ kind: 'output', id: this.id, data });
  }

  markDrawn(): void {
    this.drawn.push(...this.inFlight.splice(0, 1));
    this.onRoom?.();
  }

  keep(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.drawn = [];
  }

  closeInPage(): void {
    this.page.post({ kind: 'close', id: this.id });
  }
}
