import type { Run } from '../Run';

const BURST_SIZE = 32;
const GAP_MS = 4;

/** Lets probes leave in short bursts, since Wi-Fi queues and small routers cut long ones off. */
export class Bursts {
  private readonly waiting: (() => void)[] = [];
  private readonly waitingToGoLast: (() => void)[] = [];
  private answers = 0;
  private isSending = false;

  constructor(private readonly run: Run) {}

  turn(): Promise<void> {
    return this.join(this.waiting);
  }

  /** The end of the next burst, which is where a packet is likeliest to be dropped. */
  lastTurn(): Promise<void> {
    return this.join(this.waitingToGoLast);
  }

  /** An answer shows that the host keeps up, so the next burst may be one longer. */
  noteAnswer(): void {
    this.answers += 1;
  }

  private join(queue: (() => void)[]): Promise<void> {
    const turn = new Promise<void>(resolve => queue.push(resolve));
    if (!this.isSending) this.run.inBackground(this.send());
    return turn;
  }

  private async send(): Promise<void> {
    this.isSending = true;
    while (this.waiting.length + this.waitingToGoLast.length > 0) {
      const burst = this.waiting.splice(0, BURST_SIZE + this.answers);
      this.answers = 0;
      [...burst, ...this.waitingToGoLast.splice(0)].forEach(go => go());
      await this.run.sleep(GAP_MS);
    }
    this.isSending = false;
  }
}
