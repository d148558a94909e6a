import { BurstTimer } from '../BurstTimer';
import type { Run } from '../Run';
import type { Pace } from './Pace';

const BURST = { size: 32, gapMs: 4 };

/** Lets probes leave in short bursts, since Wi-Fi queues and small routers cut long ones off. */
export class Bursts {
  private readonly waitingToGoLast: (() => void)[] = [];
  private underWay = 0;
  private answers = 0;

  constructor(
    private readonly run: Run,
    private readonly pace: Pace,
  ) {}

  /** Probes each port, and resolves when all have ended. `probe` tells whether it was answered. */
  async send(ports: readonly number[], probe: (port: number) => Promise<boolean>): Promise<void> {
    const bursts: Promise<unknown>[] = [];
    const start = (port: number) => probe(port).then(answered => this.noteEnd(answered));
    const timer = new BurstTimer(this.run, BURST);
    for (let sent = 0; sent < ports.length;) {
      const size = this.fitted(await timer.next());
      const next = ports.slice(sent, sent + size);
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

  /** An answer shows that the host keeps up, so each makes the next burst one longer. */
  private fitted(size: number): number {
    const room = Math.max(0, this.pace.portsAtOnce - this.underWay);
    return Math.min(size + this.answers, room);
  }

  private noteEnd(answered: boolean): void {
    this.underWay -= 1;
    if (answered) this.answers += 1;
  }
}
