interface Writer {
  write(batches: string[], onDrawn: () => void): void;
}

interface Message {
  writer: Writer;
  batches: string[];
}

/** xterm.js needs one frame to notice that it is in view, and one more to paint. */
const SWITCH_PAUSE_MS = 50;

/**
 * Lets the page take in one message at a time, so that a key or a switch waits for one at most.
 * The session in front has every other turn, however many hidden ones are flooded.
 */
export class OutputQueue {
  private waiting: Message[] = [];
  private busyWith: Message | undefined;
  private front: Writer | undefined;
  private frontIsNext = true;
  private paused = false;

  add(writer: Writer, batches: string[]): void {
    this.waiting.push({ writer, batches });
    this.writeNext();
  }

  putInFront(writer: Writer | undefined): void {
    if (writer !== this.front && this.busyWith) this.pauseForPainting();
    this.front = writer;
  }

  drop(writer: Writer): void {
    this.waiting = this.waiting.filter(message => message.writer !== writer);
    this.finish(writer);
  }

  private pauseForPainting(): void {
    this.paused = true;
    setTimeout(() => {
      this.paused = false;
      this.writeNext();
    }, SWITCH_PAUSE_MS);
  }

  private writeNext(): void {
    if (this.busyWith || this.paused) return;
    const inTurn = this.waiting.find(({ writer }) => (writer === this.front) === this.frontIsNext);
    const next = inTurn ?? this.waiting[0];
    if (!next) return;
    this.waiting = this.waiting.filter(message => message !== next);
    this.busyWith = next;
    this.frontIsNext = next.writer !== this.front;
    next.writer.write(next.batches, () => this.finish(next.writer));
  }

  private finish(writer: Writer): void {
    if (this.busyWith?.writer === writer) this.busyWith = undefined;
    this.writeNext();
  }
}
