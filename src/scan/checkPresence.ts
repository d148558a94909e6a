import pLimit from 'p-limit';
import type { Link } from '../net/link';
import { SSH_PORT } from '../net/ports/portRoles';
import { ECHO_ANSWER, portAnswer } from './answer';
import type { Outcome } from './outcome';
import { browseServices, probePort, sendEcho } from './probes';
import { Run, type ScanDependencies } from './Run';
import {
  ECHO_TIMEOUTS_MS,
  HOSTS_AT_ONCE,
  MDNS_LISTEN_MS,
  PROBE_TIMEOUT_MS,
  QUICK_PORTS,
  startPaced,
} from './sweep';

const PORT_TRIES = 2;
const MAX_OPEN_PORTS_TRIED = 4;

export interface KnownDevice {
  ip: string;
  openPorts: readonly number[];
  serviceTypes: readonly string[];
  /** As in the device's last finding. */
  onlyByMdns: boolean;
}

export interface PresenceOptions<Device extends KnownDevice> {
  link: Link;
  /** They are asked in this order. */
  devices: readonly Device[];
  /** From the network's last completed scan. */
  middleboxAnswers: readonly string[];
  signal: AbortSignal;
  /** Not called for the devices that are left when the round is stopped or fails. */
  onResult(device: Device, answered: boolean): void;
}

/** One round of monitoring: asks each device whether it is still there. */
export function checkPresence<Device extends KnownDevice>(
  deps: ScanDependencies,
  options: PresenceOptions<Device>,
): Promise<Outcome> {
  const { devices, signal, onResult } = options;
  const run = new Run(deps, signal);
  const round = new Round(run, options);
  run.waitFor(startPaced(run, devices, async device => onResult(device, await round.ask(device))));
  return run.outcome;
}

class Round<Device extends KnownDevice> {
  private readonly hostLimit = pLimit(HOSTS_AT_ONCE);
  private mdnsAddresses: Promise<Set<string>> | undefined;

  constructor(
    private readonly run: Run,
    private readonly options: PresenceOptions<Device>,
  ) {}

  async ask({ ip, openPorts, onlyByMdns }: Device): Promise<boolean> {
    if (ip === this.options.link.ipv4.address) return true;
    if (await this.answersEcho(ip)) return true;

    const ports = new Set([...openPorts.slice(0, MAX_OPEN_PORTS_TRIED), ...QUICK_PORTS]);
    ports.delete(SSH_PORT);
    if (await this.hostLimit(() => this.answersOnAny(ip, [...ports]))) return true;

    // iOS answers from its cache for minutes, so mDNS decides only where nothing else can.
    if (onlyByMdns && (await this.answersMdns(ip))) return true;

    // SSH comes last, since its servers ban clients that connect and hang up.
    return this.answersOnAny(ip, [SSH_PORT]);
  }

  private async answersEcho(ip: string): Promise<boolean> {
    if (!this.isEvidence(ip, ECHO_ANSWER)) return false;
    for (const timeoutMs of ECHO_TIMEOUTS_MS) {
      const { rttMs } = await sendEcho(this.run, ip, timeoutMs);
      if (rttMs !== undefined) return true;
    }
    return false;
  }

  private async answersOnAny(ip: string, ports: number[]): Promise<boolean> {
    for (let tries = 0; tries < PORT_TRIES; tries++) {
      const answered = await Promise.all(ports.map(port => this.answersOn(ip, port)));
      if (answered.includes(true)) return true;
    }
    return false;
  }

  private async answersOn(ip: string, port: number): Promise<boolean> {
    const { state } = await probePort(this.run, ip, port, PROBE_TIMEOUT_MS);
    const answer = portAnswer(port, state);
    return answer !== undefined && this.isEvidence(ip, answer);
  }

  /** One browse serves the whole round, and starts when the first device needs it. */
  private async answersMdns(ip: string): Promise<boolean> {
    this.mdnsAddresses ??= this.browse();
    return (await this.mdnsAddresses).has(ip);
  }

  private async browse(): Promise<Set<string>> {
    const devices = this.options.devices.filter(device => device.onlyByMdns);
    const types = new Set(devices.flatMap(device => device.serviceTypes));
    const heard = new Set<string>();
    await browseServices(this.run, [...types], ({ addresses }) => {
      addresses.forEach(ip => heard.add(ip));
    });
    await this.run.sleep(MDNS_LISTEN_MS);
    return heard;
  }

  private isEvidence(ip: string, answer: string): boolean {
    return ip === this.options.link.gateway || !this.options.middleboxAnswers.includes(answer);
  }
}
