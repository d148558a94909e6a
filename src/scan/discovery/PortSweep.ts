import type { PortState } from 'lanterm-engine/client/Engine';
import pLimit from 'p-limit';
import { probePort } from '../probes';
import type { Run } from '../Run';
import { HOSTS_AT_ONCE, PROBE_TIMEOUT_MS, QUICK_PORTS } from '../sweep';
import type { PortFinding } from './Finding';

interface Listeners {
  onProbe(ip: string, port: number, state: PortState): void;
  onAddressProbed(): void;
  /** Hands over the tries of each device that `noteDevice` was given, once they have begun. */
  onDeviceTries(ip: string, tries: Promise<PortFinding>[]): void;
}

/**
 * Gives every address a turn, in which each quick port is tried once. Devices that are known to be
 * there, and addresses that are likely to hold one, go before the rest.
 */
export class PortSweep {
  private readonly limit = pLimit(HOSTS_AT_ONCE);
  private readonly waiting = new Set<string>();
  private readonly waitingLikely = new Set<string>();
  private readonly waitingDevices = new Set<string>();
  private readonly tries = new Map<string, Promise<PortFinding>[]>();

  constructor(
    private readonly run: Run,
    private readonly listeners: Listeners,
  ) {}

  addAddress(ip: string): void {
    this.waiting.add(ip);
    this.run.waitFor(this.limit(() => this.takeTurn()));
  }

  prefer(ip: string): void {
    if (!this.tries.has(ip)) this.waitingLikely.add(ip);
  }

  noteDevice(ip: string): void {
    const tries = this.tries.get(ip);
    if (tries) this.listeners.onDeviceTries(ip, tries);
    else this.waitingDevices.add(ip);
  }

  /** Whose turn it is gets decided only when the turn comes. */
  private async takeTurn(): Promise<void> {
    const queues = this.queuesInOrder();
    const [ip] = queues.find(queue => queue.size > 0) ?? [];
    if (ip === undefined) return;

    const tries = QUICK_PORTS.map(port => this.tryPort(ip, port));
    this.tries.set(ip, tries);
    if (this.waitingDevices.has(ip)) this.listeners.onDeviceTries(ip, tries);
    queues.forEach(queue => queue.delete(ip));
    await Promise.all(tries);
    this.listeners.onAddressProbed();
  }

  /** A likely address is not listed yet, so it is the most urgent, unless there is a crowd. */
  private queuesInOrder(): Set<string>[] {
    return this.waitingLikely.size <= HOSTS_AT_ONCE
      ? [this.waitingLikely, this.waitingDevices, this.waiting]
      : [this.waitingDevices, this.waitingLikely, this.waiting];
  }

  private async tryPort(ip: string, port: number): Promise<PortFinding> {
    const { state } = await probePort(this.run, ip, port, PROBE_TIMEOUT_MS);
    this.listeners.onProbe(ip, port, state);
    return { port, state };
  }
}
