import type { Run } from '../Run';
import type { Pace } from './Pace';

const PORTS_PER_MS = 8;
const GAP_MS = 4;
// A phone's timers fire once a frame. Any longer gap is a stall, which is not made up for.
const MAX_GAP_MS = 20;

/** Lets probes leave in short bursts, since Wi-Fi queues and small routers cut long ones off. */
export class Bursts {
  private readonly waitingToGoLast: (() => void)[] = [];
  private underWay = 0;
  private answers = 0;
  private lastBurstAtMs = 0;

  constructor(
    private readonly run: Run,
    private readonly pace: Pace,
  ) {}

  /** Probes each port, and resolves when all have ended. `probe` tells whether it was answered. */
  async send(ports: readonly number[], probe: (port: number) => Promise<boolean>): Promise<void> {
    const bursts: Promise<unknown>[] = [];
    const start = (port: number) => probe(port).then(answered => this.noteEnd(answered));
    this.lastBurstAtMs = this.run.uptimeMs();
    for (let sent = 0; sent < ports.length;) {
      const gapMs = await this.gap();
      const next = ports.slice(sent, sent + this.sizeAfter(gapMs));
      if (next.length === 0) continue;
      sent += next.length;
      this.underWay += next.length;
      this.answers = 0;
      const burst = Promise.all(next.map(start));
      this.run.inBackground(burst);
      bursts.push(burst);
      this.waitingToGoLast.splice(0).forEach(go => go());
    }
    await Promise.all(bursts);
  }

  /** The end of the next burst, which is where a packet is likeliest to be dropped. */
  lastTurn(): Promise<void> {
    return new Promise(resolve => this.waitingToGoLast.push(resolve));
  }

  /** Waits for the next burst, and tells how long ago the last one really was. */
  private async gap(): Promise<number> {
    await this.run.sleep(GAP_MS);
    const previousAtMs = this.lastBurstAtMs;
    this.lastBurstAtMs = this.run.uptimeMs();
    return Math.min(this.lastBurstAtMs - previousAtMs, MAX_GAP_MS);
  }

  /** An answer shows that the host keeps up, so each makes the next burst one longer. */
  private sizeAfter(gapMs: number): number {
    const room = Math.max(0, this.pace.portsAtOnce - this.underWay);
    return Math.min(Math.ceil(gapMs * PORTS_PER_MS) + this.answers, room);
  }

  private noteEnd(answered: boolean): void {
    this.underWay -= 1;
    if (answered) this.answers += 1;
  }
}
