import { writeFileSync } from 'node:fs';
import { IPv4 } from 'ipaddr.js';
import { run, script } from './run';
import { addCable, plugIn, unplug, type Socket, type Switch } from './Switch';

export interface OtherInterface {
  name: string;
  /** With its prefix length, such as `10.6.6.1/32`. */
  address: string;
  /** Takes the default route from the LAN, as a VPN or mobile data does. */
  defaultRoute?: boolean;
}

const INTERFACE = 'lab0';
const COUNTERS = 'inet phone';

/** The test's own network namespace. Whatever the test starts runs on this phone. */
export class Phone {
  readonly interfaceName = INTERFACE;
  readonly linkLocal = 'fe80::ffff';
  readonly ip: string;
  readonly prefixLength: number;
  private readonly interfaces = [INTERFACE];
  private counters = 0;

  constructor(
    address: string,
    private readonly gateway: string,
    private readonly lanSwitch: Switch,
    private readonly socket: Socket,
  ) {
    const [ip, prefixLength] = IPv4.parseCIDR(address);
    this.ip = ip.toString();
    this.prefixLength = prefixLength;
  }

  async start(): Promise<void> {
    await run(
      ...script(
        // Phones let any app open an ICMP datagram socket.
        'sysctl -qw net.ipv4.ping_group_range="0 2147483647"',
        `nft add table ${COUNTERS}`,
        `ip ${addCable(INTERFACE, this.socket)}`,
        `ip link set ${INTERFACE} addrgenmode none`,
      ),
    );
    await this.linkUp();
  }

  async linkUp(): Promise<void> {
    await run(
      ...script(
        `ip address replace ${this.ip}/${this.prefixLength} broadcast + dev ${INTERFACE}`,
        `ip address replace ${this.linkLocal}/64 dev ${INTERFACE} nodad`,
        `ip link set ${INTERFACE} up`,
        ...plugIn(this.socket),
        `ip route replace default via ${this.gateway} dev ${INTERFACE} metric 100`,
      ),
    );
  }

  /** Loses the link with its addresses and routes, as when Wi-Fi is switched off. */
  async linkDown(): Promise<void> {
    await run(...script(`ip link set ${INTERFACE} down`, `ip address flush dev ${INTERFACE}`));
  }

  /** Adds an interface that leads nowhere. */
  async addInterface({ name, address, defaultRoute }: OtherInterface): Promise<void> {
    const socket = await this.lanSwitch.addSocket();
    await run(
      ...script(
        `ip ${addCable(name, socket)}`,
        `ip link set ${name} arp off addrgenmode none`,
        `ip address add ${address} dev ${name}`,
        `ip link set ${name} up`,
        unplug(socket),
      ),
    );
    this.interfaces.push(name);
    if (defaultRoute) await run('ip', 'route', 'replace', 'default', 'dev', name);
  }

  useDnsServers(servers: string[]): void {
    writeFileSync('/etc/resolv.conf', servers.map(ip => `nameserver ${ip}\n`).join(''));
  }

  /**
   * Starts to count the packets that the phone sends and that match an nftables expression,
   * such as `ip daddr 10.0.30.9` or `oifname tun0`. Returns the function that reads the count.
   */
  async countSent(match: string): Promise<() => Promise<number>> {
    const chain = `${COUNTERS} sent${++this.counters}`;
    await run('nft', `add chain ${chain} { type filter hook output priority 0; }`);
    await run('nft', `add rule ${chain} ${match} counter`);
    return async () => Number(/packets (\d+)/.exec(await run('nft', `list chain ${chain}`))?.[1]);
  }

  /** Empties the ARP cache, so that the next scan starts as cold as a first one. */
  async forgetNeighbours(): Promise<void> {
    await run('ip', 'neighbour', 'flush', 'dev', INTERFACE);
  }

  async stop(): Promise<void> {
    const deletions = this.interfaces.map(name => `ip link delete ${name}`);
    await run(...script(...deletions, `nft delete table ${COUNTERS}`));
  }
}
