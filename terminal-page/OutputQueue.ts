interface Writer {
  write(batches: string[], onDrawn: () => void): void;
}

/** xterm.js needs one frame to notice that it is in view, and one more to paint. */
const SWITCH_PAUSE_MS = 50;

/**
 * Shares the page between sessions. The hidden ones take in one message at a time between them,
 * so however many of them are flooded, the session in front waits for one message at most.
 */
export class OutputQueue {
  private waiting: { writer: Writer; batches: string[] }[] = [];
  private readonly writing = new Set<Writer>();
  private front: Writer | undefined;
  private paused = false;

  add(writer: Writer, batches: string[]): void {
    this.waiting.push({ writer, batches });
    this.startWrites();
  }

  putInFront(writer: Writer | undefined): void {
    if (writer === this.front) return;
    this.front = writer;
    if (this.writing.size > 0) this.pauseForPainting();
  }

  drop(writer: Writer): void {
    this.waiting = this.waiting.filter(message => message.writer !== writer);
    this.finish(writer);
  }

  private pauseForPainting(): void {
    this.paused = true;
    setTimeout(() => {
      this.paused = false;
      this.startWrites();
    }, SWITCH_PAUSE_MS);
  }

  private startWrites(): void {
    const next = this.waiting.find(({ writer }) => this.hasTurn(writer));
    if (!next || this.paused) return;
    this.waiting = this.waiting.filter(message => message !== next);
    this.writing.add(next.writer);
    next.writer.write(next.batches, () => this.finish(next.writer));
    this.startWrites();
  }

  private hasTurn(writer: Writer): boolean {
    if (writer === this.front) return !this.writing.has(writer);
    return [...this.writing].every(other => other === this.front);
  }

  private finish(writer: Writer): void {
    this.writing.delete(writer);
    this.startWrites();
  }
}
