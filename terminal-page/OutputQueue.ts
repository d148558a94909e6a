interface Writer {
  write(data: string, onDrawn: () => void): void;
}

/**
 * Lets hidden sessions take in one batch at a time between them.
 * However many of them are flooded, the session in front waits for one batch at most.
 */
export class OutputQueue {
  private waiting: { writer: Writer; data: string }[] = [];
  private busyWith: { writer: Writer } | undefined;

  add(writer: Writer, data: string): void {
    this.waiting.push({ writer, data });
    if (!this.busyWith) this.writeNext();
  }

  /** Takes a session out of the queue, and gives back the batches that waited for it. */
  release(writer: Writer): string[] {
    const released = this.waiting.filter(batch => batch.writer === writer);
    this.waiting = this.waiting.filter(batch => batch.writer !== writer);
    if (this.busyWith?.writer === writer) this.writeNext();
    return released.map(batch => batch.data);
  }

  private writeNext(): void {
    const batch = this.waiting.shift();
    this.busyWith = batch;
    batch?.writer.write(batch.data, () => {
      if (this.busyWith === batch) this.writeNext();
    });
  }
}
