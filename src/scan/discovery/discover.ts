import type { MdnsService } from 'lanterm-engine/client/Engine';
import type { Link } from '../../net/link';
import { givesBanner } from '../../net/ports/portRoles';
import { ECHO_ANSWER, portAnswer } from '../answer';
import { readBanner } from '../banners/readBanner';
import { failureCause, type Outcome } from '../outcome';
import { browseServices, sendEcho } from '../probes';
import { Run, type ScanDependencies } from '../Run';
import { ECHO_TIMEOUTS_MS, MDNS_LISTEN_MS, QUICK_ECHO_MS, startPaced } from '../sweep';
import { DevicePorts } from './DevicePorts';
import type { Finding } from './Finding';
import { Findings } from './Findings';
import { GhostFilter } from './GhostFilter';
import { PortSweep } from './PortSweep';
import { reverseName } from './reverseName';
import { scanRange } from './scanRange';

// A name or a banner that takes longer is kept only if the scan is still running when it comes.
const DETAIL_WAIT_MS = 350;
const MDNS_PORT = 5353;

export interface DiscoveryOptions {
  link: Link;
  serviceTypes: readonly string[];
  /** Ports beyond the quick ones, tried only on devices that are known to be there. */
  extraPorts: readonly number[];
  /** Asks only these addresses, which are known to hold devices, instead of the whole range. */
  only?: readonly string[];
  signal: AbortSignal;
  /** Called when a device first answers, and again as more is learnt of it. */
  onFinding(finding: Finding): void;
  onProgress(progress: { probed: number; total: number }): void;
}

export type DiscoveryResult = Outcome & {
  /** The network is larger than the /22 that was scanned. */
  partial: boolean;
  /** What a middlebox answers for nearly every address. Only a completed scan can tell. */
  middleboxAnswers: string[];
};

/** Finds the devices on the link's subnet. */
export async function discover(
  deps: ScanDependencies,
  options: DiscoveryOptions,
): Promise<DiscoveryResult> {
  const { addresses, partial } = scanRange(options.link);
  const run = new Run(deps, options.signal);
  const discovery = new Discovery(run, new Set(options.only ?? addresses), options);
  return { ...(await discovery.scan()), partial };
}

class Discovery {
  private readonly findings: Findings;
  private readonly ghosts: GhostFilter;
  private readonly sweep: PortSweep;
  private readonly devicePorts: DevicePorts;
  private probed = 0;
  private browseFailure: Outcome | undefined;

  constructor(
    private readonly run: Run,
    private readonly addresses: Set<string>,
    private readonly options: DiscoveryOptions,
  ) {
    // That chosen addresses all answer is no sign of a middlebox.
    const addressCount = options.only ? 0 : addresses.size;
    const network = { addressCount, gateway: options.link.gateway };
    this.findings = new Findings(options.onFinding);
    this.ghosts = new GhostFilter(run, network, ip => this.onAnswer(ip));
    this.devicePorts = new DevicePorts(run, options.extraPorts, {
      onOpenPort: (ip, port) => this.onOpenPort(ip, port),
      onOtherPorts: (ip, ports) => this.findings.notePorts(ip, ports),
    });
    this.sweep = new PortSweep(run, {
      onProbe: (ip, port, state) => this.ghosts.record(ip, port, portAnswer(port, state)),
      onAddressProbed: () => this.countProbed(1),
      onDeviceTries: (ip, tries) => this.devicePorts.settle(ip, tries),
    });
  }

  async scan(): Promise<Outcome & { middleboxAnswers: string[] }> {
    if (!this.run.isOver) this.run.waitFor(this.start());
    const outcome = await this.run.outcome;
    if (outcome.status !== 'completed') return { ...outcome, middleboxAnswers: [] };
    return { ...(this.browseFailure ?? outcome), middleboxAnswers: this.ghosts.middleboxAnswers() };
  }

  private async start(): Promise<void> {
    const phone = this.options.link.ipv4.address;
    const others = [...this.addresses].filter(ip => ip !== phone);
    this.findings.note(phone, { isPhone: true, onlyByMdns: false });
    this.countProbed(this.addresses.size - others.length);

    // The browse opens its sockets first, since the probes may take every one that is left.
    await this.browse();
    this.addDetail(this.lookUpName(phone));
    this.run.waitFor(startPaced(this.run, others, ip => this.echo(ip)));
    others.forEach(ip => this.sweep.addAddress(ip));
  }

  private async browse(): Promise<void> {
    try {
      await browseServices(this.run, this.options.serviceTypes, each => this.onService(each));
      this.run.waitFor(this.run.sleep(MDNS_LISTEN_MS));
    } catch (error) {
      // The probes still find most devices, but such a scan must not pass for a whole one.
      this.browseFailure = { status: 'failed', cause: failureCause(error) };
    }
  }

  private async echo(ip: string): Promise<void> {
    for (const timeoutMs of ECHO_TIMEOUTS_MS) {
      const { rttMs, hasLeft } = await sendEcho(this.run, ip, timeoutMs);
      const answer = rttMs === undefined ? undefined : ECHO_ANSWER;
      // A busy engine reads a reply late, and then reports more than the time-out.
      const wasQuick = Math.min(rttMs ?? timeoutMs, timeoutMs) <= QUICK_ECHO_MS;
      if (wasQuick) this.ghosts.record(ip, 'quickEcho', answer);
      if (answer || !wasQuick) this.ghosts.record(ip, 'echo', answer);
      if (answer) return;
      // Something answered ARP. That may be an extender or a router, so it lists no device.
      if (hasLeft) this.sweep.prefer(ip);
    }
  }

  private onAnswer(ip: string): void {
    if (!this.findings.has(ip)) this.examine(ip);
    this.findings.note(ip, { onlyByMdns: false });
  }

  /** A service belongs to the addresses in its records, whoever passed them on. */
  private onService(service: MdnsService): void {
    for (const ip of service.addresses.filter(each => this.addresses.has(each))) {
      if (!this.findings.has(ip)) this.examine(ip);
      this.findings.noteService(ip, service);
    }
  }

  private onOpenPort(ip: string, port: number): void {
    this.findings.notePorts(ip, [{ port, state: 'open' }]);
    if (givesBanner(port)) this.addDetail(this.fetchBanner(ip, port));
  }

  private examine(ip: string): void {
    this.sweep.noteDevice(ip);
    this.devicePorts.tryExtraPorts(ip);
    this.addDetail(this.lookUpName(ip));
    this.addDetail(this.askOwnName(ip));
  }

  private addDetail(task: Promise<void>): void {
    this.run.waitFor(Promise.race([task, this.run.sleep(DETAIL_WAIT_MS)]));
  }

  private async lookUpName(ip: string): Promise<void> {
    const dnsName = await reverseName(this.run, ip, this.options.link.dnsServers);
    if (dnsName) this.findings.note(ip, { dnsName });
  }

  /** A Raspberry Pi or an iPhone announces no service, but tells its name when asked directly. */
  private async askOwnName(ip: string): Promise<void> {
    const mdnsName = await reverseName(this.run, ip, [`${ip}:${MDNS_PORT}`]);
    if (mdnsName) this.findings.note(ip, { mdnsName });
  }

  private async fetchBanner(ip: string, port: number): Promise<void> {
    const result = await readBanner(this.run, { ip, port });
    if (result.status !== 'read' || result.banner.text === '') return;
    this.findings.notePorts(ip, [{ port, state: 'open', banner: result.banner.text }]);
  }

  private countProbed(count: number): void {
    this.probed += count;
    this.options.onProgress({ probed: this.probed, total: this.addresses.size });
  }
}
