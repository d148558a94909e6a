import { hostAddresses } from './addresses';
import { startDnsmasq } from './dnsmasq';
import { Host } from './Host';
import type { HostSpec } from './HostSpec';
import type { Phone } from './Phone';
import type { Switch } from './Switch';

/** The phone and its hosts. Whatever a method sets up is ready when its promise resolves. */
export class Lan {
  private readonly hosts: Host[] = [];

  constructor(
    readonly phone: Phone,
    private readonly lanSwitch: Switch,
  ) {}

  async addHost(spec: HostSpec): Promise<Host> {
    const host = await this.boot(spec);
    await this.phone.forgetNeighbours();
    return host;
  }

  /** Starts the hosts side by side. */
  async addHosts(specs: HostSpec[]): Promise<Host[]> {
    const hosts = await Promise.all(specs.map(spec => this.boot(spec)));
    await this.phone.forgetNeighbours();
    return hosts;
  }

  /**
   * Adds a box that answers for every address that is still free, so add it last.
   * It drops whatever the spec does not name, pings too.
   */
  async addMiddlebox(spec: Omit<HostSpec, 'ip' | 'aliases'>): Promise<Host> {
    const { phone, hosts } = this;
    const taken = [phone.ip, ...hosts.flatMap(host => [host.ip, ...(host.spec.aliases ?? [])])];
    const [ip, ...aliases] = hostAddresses(`${phone.ip}/${phone.prefixLength}`).filter(
      address => !taken.includes(address),
    );
    if (ip === undefined) throw new Error('No address is free for a middlebox.');
    return this.addHost({ otherPorts: 'drop', ping: false, ...spec, ip, aliases });
  }

  async stop(): Promise<void> {
    await Promise.all(this.hosts.map(host => host.stopPrograms()));
    await this.phone.stop();
    await this.lanSwitch.stop();
  }

  private async boot(spec: HostSpec): Promise<Host> {
    const host = new Host(spec, await this.lanSwitch.addSocket(spec.delay), this.phone);
    this.hosts.push(host);
    await host.waitUntilBooted();
    if (spec.dns) await startDnsmasq(host, spec.dns);
    if (spec.mdns) await host.announce(spec.mdns);
    return host;
  }
}
