import { makeFolder } from './isolation';
import { Program } from './Program';
import { run, script } from './run';
import { waitUntil } from './waitUntil';

/** Added to each round trip: `ms`, give or take up to `jitterMs`. Packets keep their order. */
export type Delay = { ms: number; jitterMs?: number };

/** Where a cable ends in the switch. */
export type Socket = { number: number; port: string; bridge: string };

const NAMESPACE = 'switch';
const IN_SWITCH = ['nsenter', `--net=/run/netns/${NAMESPACE}`] as const;
const IP = `${IN_SWITCH.join(' ')} ip`;
const BRIDGE = 'lan';

/** The bridge that joins the phone and the hosts, in a namespace where the phone cannot see it. */
export class Switch {
  private readonly programs: Program[] = [];
  private sockets = 0;

  async start(): Promise<void> {
    await run(
      ...script(
        `ip netns add ${NAMESPACE}`,
        `${IN_SWITCH.join(' ')} sysctl -qw net.ipv6.conf.default.disable_ipv6=1`,
        addBridge(BRIDGE),
      ),
    );
  }

  async addSocket(delay?: Delay): Promise<Socket> {
    const number = ++this.sockets;
    const port = `port${number}`;
    return { number, port, bridge: delay?.ms ? await this.addDelayedBridge(port, delay) : BRIDGE };
  }

  async stop(): Promise<void> {
    await Promise.all(this.programs.map(program => program.stop()));
    await run('ip', 'netns', 'delete', NAMESPACE);
  }

  // Not every kernel has netem, so wirefilter carries the frames between two taps.
  private async addDelayedBridge(port: string, { ms, jitterMs = 0 }: Delay): Promise<string> {
    const [bridge, hostTap, lanTap] = [`${port}-slow`, `${port}-host`, `${port}-lan`];
    const hub = `${makeFolder('delay')}/hub`;
    await run(...script(addBridge(bridge), ...addTap(hostTap, bridge), ...addTap(lanTap, BRIDGE)));
    this.spawn('vde_switch', '--hub', '--tap', hostTap, '--sock', hub);
    await waitUntil('the hub listens', async () =>
      (await run(...IN_SWITCH, 'ss', '--unix', '--listening')).includes(hub),
    );
    this.spawn('wirefilter', '-v', `${hub}:tap://${lanTap}`, '-d', `LR${ms}+${jitterMs}`);
    await run(...script(untilForwarding(hostTap), untilForwarding(lanTap)));
    return bridge;
  }

  private spawn(...command: string[]): void {
    this.programs.push(new Program(...IN_SWITCH, ...command));
  }
}

/** The `ip` command that gives the caller's namespace an interface, with a cable to the socket. */
export function addCable(name: string, { port }: Socket): string {
  return `link add ${name} type veth peer name ${port} netns ${NAMESPACE}`;
}

/** Shell lines that plug a cable in, and end once frames pass. */
export function plugIn({ port, bridge }: Socket): string[] {
  return [`${IP} link set ${port} master ${bridge} up`, untilForwarding(port)];
}

/** The shell line after which a cable leads nowhere, though its other end still has a carrier. */
export function unplug({ port }: Socket): string {
  return `${IP} link set ${port} nomaster up`;
}

// Without snooping, multicast reaches every host at once.
function addBridge(name: string): string {
  return `${IP} link add ${name} up type bridge mcast_snooping 0`;
}

function addTap(name: string, bridge: string): string[] {
  return [`${IP} tuntap add ${name} mode tap`, `${IP} link set ${name} master ${bridge} up`];
}

function untilForwarding(port: string): string {
  const isForwarding = `${IP} -details link show ${port} | grep -q "state forwarding"`;
  return `timeout 90 sh -c 'until ${isForwarding}; do sleep 0.02; done'`;
}
