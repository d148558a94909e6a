import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:net';
import { dirname } from 'node:path';
import { startAvahi, type MdnsSpec } from './avahi';
import { firewallRules } from './firewall';
import type { HostSpec } from './HostSpec';
import { makeFolder } from './isolation';
import type { Machine } from './Machine';
import type { Phone } from './Phone';
import { Program } from './Program';
import { run, script, type Command } from './run';
import { addCable, plugIn, unplug, type Socket } from './Switch';
import {
  listenAddress,
  prepareTcpServer,
  receivedFile,
  SOCAT_READY,
  type TcpServer,
} from './tcpServers';

const BOOTED = 'booted';

/** A device on the test LAN, with its own network stack and its own /etc. */
export class Host implements Machine {
  ip: string;
  /** Its IPv6 address, without a zone. The phone reaches it with `%lab0` appended. */
  readonly linkLocal: string;
  /** For this host's files. It has the same path on the phone. */
  readonly folder = makeFolder('host');
  private readonly system: Program;
  private readonly programs: Program[] = [];
  private readonly servers: Server[] = [];
  private mdns?: Program;
  private announced?: MdnsSpec;

  constructor(
    readonly spec: HostSpec,
    private readonly socket: Socket,
    private readonly phone: Phone,
  ) {
    this.ip = spec.ip;
    this.linkLocal = `fe80::${socket.number}`;
    this.system = new Program(
      'unshare',
      '--net',
      '--uts',
      '--mount-proc',
      ...script(...this.bootLines()),
    );
  }

  async waitUntilBooted(): Promise<void> {
    await this.system.waitForLog(BOOTED);
    await this.system.waitForLog(SOCAT_READY, this.spec.tcp?.length ?? 0);
  }

  /** Runs a program on this host as root, and returns what it printed. Rejects if it fails. */
  run(...command: Command): Promise<string> {
    return run(...this.enter(), '--pid', ...command);
  }

  /** Starts a program on this host as root. It ends with the LAN at the latest. */
  spawn(...command: Command): Program {
    const program = new Program(...this.enter(), 'unshare', '--mount-proc', ...command);
    this.programs.push(program);
    return program;
  }

  /** Puts a Node server (net, http or tls) of the test's own process on one of this host's ports. */
  async serve(port: number, server: Server): Promise<void> {
    const path = `${this.folder}/${port}.socket`;
    this.servers.push(server);
    await once(server.listen(path), 'listening');
    const relay = this.spawn('socat', '-d', '-d', listenAddress(port), `UNIX-CONNECT:${path}`);
    await relay.waitForLog(SOCAT_READY);
  }

  /** Opens one more port. Stop the program to close it again. */
  async listen(server: TcpServer): Promise<Program> {
    const program = this.spawn(...script(prepareTcpServer(this.folder, server)));
    await program.waitForLog(SOCAT_READY);
    return program;
  }

  /** All that clients have sent to a port opened by `tcp` or `listen`. */
  received(port: number): Buffer {
    return readFileSync(receivedFile(this.folder, port));
  }

  /** Writes a file in this host's /etc, such as `pam.d/sshd`. */
  writeEtc(name: string, content: string): void {
    const path = `/proc/${this.system.pid}/root/etc/${name}`;
    mkdirSync(dirname(path), { recursive: true });
    // The old file may be a link to one outside /etc.
    rmSync(path, { force: true });
    writeFileSync(path, content);
  }

  /** Falls silent, even to ARP, with no goodbye. Its servers and connections are kept for later. */
  async powerOff(): Promise<void> {
    await run(...script(unplug(this.socket)));
  }

  async powerOn(): Promise<void> {
    await run(...script(...plugIn(this.socket)));
    await this.phone.forgetNeighbours();
  }

  /** Takes another address, as after a new DHCP lease. */
  async moveTo(ip: string): Promise<void> {
    const { prefixLength } = this.phone;
    await this.mdns?.stop();
    await this.run('ip', 'address', 'delete', `${this.ip}/${prefixLength}`, 'dev', 'eth0');
    await this.run('ip', 'address', 'add', `${ip}/${prefixLength}`, 'dev', 'eth0');
    this.ip = ip;
    if (this.announced) await this.announce(this.announced);
    await this.phone.forgetNeighbours();
  }

  /** Publishes a name and services over mDNS, in place of any earlier ones. */
  async announce(spec: MdnsSpec): Promise<void> {
    await this.mdns?.stop();
    this.announced = spec;
    this.mdns = await startAvahi(this, spec);
  }

  /** Leaves the LAN for good, which frees its address. */
  async stop(): Promise<void> {
    if (this.system.pid !== undefined) await this.powerOff();
    await this.stopPrograms();
  }

  async stopPrograms(): Promise<void> {
    await Promise.all([...this.programs, this.system].map(program => program.stop()));
    for (const server of this.servers) server.close();
  }

  private enter(): Command {
    return ['nsenter', `--target=${this.system.pid}`, '--net', '--mount', '--uts', '--wd'];
  }

  // One script does it all, since each process that Node starts costs far more than a shell's.
  private bootLines(): string[] {
    const { folder, socket, spec } = this;
    const addresses = [spec.ip, ...(spec.aliases ?? [])];
    const servers = (spec.tcp ?? []).map(tcp => (typeof tcp === 'number' ? { port: tcp } : tcp));
    const rules = firewallRules(spec);
    return [
      `echo host-${spec.ip.replaceAll('.', '-')} >/proc/sys/kernel/hostname`,
      'echo 0 >/proc/sys/net/ipv6/conf/default/router_solicitations',
      `mkdir ${folder}/etc ${folder}/overlay`,
      `mount -t overlay -o lowerdir=/etc,upperdir=${folder}/etc,workdir=${folder}/overlay etc /etc`,
      'ip -batch - <<END',
      addCable('eth0', socket),
      ...addresses.map(ip => `address add ${ip}/${this.phone.prefixLength} dev eth0`),
      `address add ${this.linkLocal}/64 dev eth0 nodad`,
      'link set eth0 addrgenmode none',
      'link set eth0 up',
      'link set lo up',
      'END',
      ...(rules ? [`nft '${rules}'`] : []),
      ...plugIn(socket),
      ...servers.map(server => `${prepareTcpServer(folder, server)} &`),
      `echo ${BOOTED}`,
      'sleep infinity',
    ];
  }
}
