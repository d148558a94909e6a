import type { PortState, Probe } from 'lanterm-engine/client/Engine';
import { mindsIdleConnections } from '../../net/ports/portRoles';
import { probePort, sendEcho } from '../probes';
import type { Run } from '../Run';
import { PROBE_TIMEOUT_MS } from '../sweep';
import { Bursts } from './Bursts';
import { Pace } from './Pace';
import { MAX_TIMEOUT_MS, RoundTrips } from './RoundTrips';

const CHECK_INTERVAL_MS = 100;
const MAX_CHECK_PATIENCE = 8;

type PortListener = (port: number, state: PortState) => void;

/** Tries the ports of one host as fast as it can answer. */
export class ScannedHost {
  /** A packet to or from this host is known to have been lost. */
  isLossy = false;
  readonly pace = new Pace();
  private readonly roundTrips = new RoundTrips();
  private readonly bursts: Bursts;
  private checkPort: number | undefined;
  private hasEchoed = false;

  constructor(
    private readonly run: Run,
    private readonly ip: string,
  ) {
    this.bursts = new Bursts(run, this.pace);
    run.inBackground(this.keepChecking());
  }

  /** Tries each port once. */
  tryPorts(ports: readonly number[], isRetry: boolean, onPort: PortListener): Promise<void> {
    const unmeasuredMs = isRetry ? MAX_TIMEOUT_MS : PROBE_TIMEOUT_MS;
    return this.bursts.send(ports, async port => {
      const timeoutMs = this.roundTrips.timeoutMs ?? unmeasuredMs;
      const probe = await probePort(this.run, this.ip, port, timeoutMs);
      const answered = probe.state !== 'filtered';
      if (answered) this.noteAnswer(port, probe);
      if (answered && isRetry) this.isLossy = true;
      onPort(port, probe.state);
      return answered;
    });
  }

  private noteAnswer(port: number, { state, rttMs }: Probe): void {
    this.roundTrips.add(rttMs);
    // A refusal costs the host least.
    if (state === 'closed') this.checkPort = port;
    if (state === 'open' && !mindsIdleConnections(port)) this.checkPort ??= port;
  }

  /** Only a question that the host is known to answer can tell loss from a firewall's silence. */
  private async keepChecking(): Promise<void> {
    let patience = 1;
    for (;;) {
      const usualMs = this.roundTrips.timeoutMs ?? PROBE_TIMEOUT_MS;
      const answered = await this.check(Math.min(usualMs * patience, MAX_TIMEOUT_MS));
      // The answer may only have been late, which a longer wait will measure.
      patience = answered ? 1 : Math.min(patience * 2, MAX_CHECK_PATIENCE);
      await this.run.sleep(CHECK_INTERVAL_MS);
    }
  }

  private check(timeoutMs: number): Promise<boolean> {
    const port = this.checkPort;
    return port === undefined ? this.checkByEcho(timeoutMs) : this.checkByPort(port, timeoutMs);
  }

  private async checkByPort(port: number, timeoutMs: number): Promise<boolean> {
    await this.bursts.lastTurn();
    const { state, rttMs } = await probePort(this.run, this.ip, port, timeoutMs);
    const answered = state !== 'filtered';
    if (answered) this.roundTrips.add(rttMs);
    else this.isLossy = true;
    this.pace.noteCheck(answered);
    return answered;
  }

  /** Many hosts ration their echo replies, so a lost one does not slow the scan. */
  private async checkByEcho(timeoutMs: number): Promise<boolean> {
    const { rttMs } = await sendEcho(this.run, this.ip, timeoutMs);
    const answered = rttMs !== undefined;
    if (answered) this.roundTrips.add(rttMs);
    else if (this.hasEchoed) this.isLossy = true;
    this.hasEchoed ||= answered;
    return answered;
  }
}
