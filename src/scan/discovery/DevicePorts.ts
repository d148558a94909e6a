import pLimit from 'p-limit';
import { probePort } from '../probes';
import type { Run } from '../Run';
import { HOSTS_AT_ONCE, PROBE_TIMEOUT_MS, QUICK_PORTS } from '../sweep';
import type { PortFinding } from './Finding';

const TRIES = 2;
// With a tenth of the packets lost, two tries would miss one open port in a hundred.
const TRIES_IF_LOSSY = 4;
// Most devices answer at the start, and thousands of probes would keep their rows waiting.
const EXTRA_PORTS_FROM_MS = 250;

interface Listeners {
  /** Called as soon as the port has accepted. */
  onOpenPort(ip: string, port: number): void;
  /** Closed and filtered ports come in batches, since nobody is waiting to see them. */
  onOtherPorts(ip: string, ports: PortFinding[]): void;
}

/** Settles the ports of devices that are known to be there, without holding up the sweep. */
export class DevicePorts {
  private readonly limit = pLimit(HOSTS_AT_ONCE);
  private readonly lossyDevices = new Set<string>();
  private readonly extraPorts: number[];
  private readonly extraPortsDue: Promise<void>;

  constructor(
    private readonly run: Run,
    extraPorts: readonly number[],
    private readonly listeners: Listeners,
  ) {
    this.extraPorts = extraPorts.filter(port => !QUICK_PORTS.includes(port));
    this.extraPortsDue = run.sleep(EXTRA_PORTS_FROM_MS);
  }

  tryExtraPorts(ip: string): void {
    const turn = this.limit(async () => {
      await this.extraPortsDue;
      const tries = this.extraPorts.map(port => this.tryPort(ip, port));
      this.settle(ip, tries);
      return Promise.all(tries);
    });
    this.run.waitFor(turn);
  }

  /** Reports the state of each port, and tries the silent ones again first. */
  settle(ip: string, firstTries: Promise<PortFinding>[]): void {
    this.run.waitFor(this.settlePorts(ip, firstTries));
  }

  private async settlePorts(ip: string, firstTries: Promise<PortFinding>[]): Promise<void> {
    const ports = await Promise.all(firstTries.map(firstTry => this.settlePort(ip, firstTry)));
    const others = ports.filter(({ state }) => state !== 'open');
    if (others.length > 0) this.listeners.onOtherPorts(ip, others);
  }

  private async settlePort(ip: string, firstTry: Promise<PortFinding>): Promise<PortFinding> {
    let found = await firstTry;
    for (let tries = 1; found.state === 'filtered' && tries < this.triesFor(ip); tries++) {
      found = await this.tryPort(ip, found.port);
      if (found.state !== 'filtered') this.lossyDevices.add(ip);
    }
    if (found.state === 'open') this.listeners.onOpenPort(ip, found.port);
    return found;
  }

  private triesFor(ip: string): number {
    return this.lossyDevices.has(ip) ? TRIES_IF_LOSSY : TRIES;
  }

  private async tryPort(ip: string, port: number): Promise<PortFinding> {
    const { state } = await probePort(this.run, ip, port, PROBE_TIMEOUT_MS);
    return { port, state };
  }
}
