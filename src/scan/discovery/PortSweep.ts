import type { PortState } from 'lanterm-engine/client/Engine';
import pLimit from 'p-limit';
import { probePort } from '../probes';
import type { Run } from '../Run';
import { HOSTS_AT_ONCE, PROBE_TIMEOUT_MS, QUICK_PORTS } from '../sweep';

type PortListener = (ip: string, port: number, state: PortState) => void;

interface Listeners {
  /** The first try of a quick port, which every address gets alike. */
  onQuickProbe: PortListener;
  /** The settled state of a port of a device that `examine` was given. */
  onDevicePort: PortListener;
  onAddressProbed(): void;
}

type Tries = Map<number, Promise<PortState>>;
type Turn = { examination?: Promise<void> };

/** Tries the quick ports of every address. Devices that are known to be there go first. */
export class PortSweep {
  private readonly limit = pLimit(HOSTS_AT_ONCE);
  private readonly waitingDevices: string[] = [];
  private readonly waitingAddresses: string[] = [];
  private readonly quickTries = new Map<string, Tries>();
  private readonly addressesInTurn = new Map<string, Turn>();
  private readonly devicePorts: number[];

  constructor(
    private readonly run: Run,
    extraPorts: readonly number[],
    private readonly listeners: Listeners,
  ) {
    this.devicePorts = [...new Set([...QUICK_PORTS, ...extraPorts])];
  }

  sweep(ip: string): void {
    this.waitingAddresses.push(ip);
    this.addTurn();
  }

  /** Also tries the extra ports, and gives each port that times out one more try. */
  examine(ip: string): void {
    const turn = this.addressesInTurn.get(ip);
    if (turn) {
      turn.examination = this.settlePorts(ip);
      this.run.waitFor(turn.examination);
    } else {
      this.waitingDevices.push(ip);
      this.addTurn();
    }
  }

  /** Whose turn it is gets decided only when the turn comes. */
  private addTurn(): void {
    this.run.waitFor(this.limit(() => this.takeTurn()));
  }

  private async takeTurn(): Promise<void> {
    const device = this.waitingDevices.shift();
    if (device) return this.settlePorts(device);
    const ip = this.waitingAddresses.shift();
    if (ip && !this.quickTries.has(ip)) return this.probeAddress(ip);
  }

  /** An address that proves to be a device keeps its turn until it has been examined. */
  private async probeAddress(ip: string): Promise<void> {
    const turn: Turn = {};
    this.addressesInTurn.set(ip, turn);
    await Promise.all(this.tryQuickPorts(ip).values());
    this.addressesInTurn.delete(ip);
    await turn.examination;
  }

  private async settlePorts(ip: string): Promise<void> {
    await Promise.all(this.devicePorts.map(port => this.settle(ip, port)));
  }

  private async settle(ip: string, port: number): Promise<void> {
    const quickTries = this.quickTries.get(ip) ?? this.tryQuickPorts(ip);
    let state = await (quickTries.get(port) ?? this.tryPort(ip, port));
    if (state === 'filtered') state = await this.tryPort(ip, port);
    this.listeners.onDevicePort(ip, port, state);
  }

  private tryQuickPorts(ip: string): Tries {
    const tries: Tries = new Map(QUICK_PORTS.map(port => [port, this.tryQuickPort(ip, port)]));
    this.quickTries.set(ip, tries);
    this.run.waitFor(Promise.all(tries.values()).then(() => this.listeners.onAddressProbed()));
    return tries;
  }

  private async tryQuickPort(ip: string, port: number): Promise<PortState> {
    const state = await this.tryPort(ip, port);
    this.listeners.onQuickProbe(ip, port, state);
    return state;
  }

  private async tryPort(ip: string, port: number): Promise<PortState> {
    return (await probePort(this.run, ip, port, PROBE_TIMEOUT_MS)).state;
  }
}
