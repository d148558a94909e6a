import type { Certificate, DnsRecord, MdnsService } from 'lanterm-engine/client/Engine';
import { EngineError, type ErrorKind } from 'lanterm-engine/client/EngineError';
import type { Clock } from '../../src/platform/Clock';
import { Random } from '../lan/harness/Random';

/** With nothing set, a host answers ping and refuses every port within a millisecond. */
export interface FakeHost {
  open?: number[];
  closed?: number[];
  otherPorts?: 'open' | 'closed' | 'filtered';
  echo?: boolean;
  /** The round trip, give or take `jitterMs`. */
  delayMs?: number;
  jitterMs?: number;
  /** The share of round trips that are lost, from 0 to 1. */
  loss?: number;
  /** Sees every packet, also those that would get no answer, and picks out the ones to drop. */
  drops?: (packet: Packet) => boolean;
  dnsName?: string;
  mdnsName?: string;
  services?: (Partial<MdnsService> & { type: string })[];
  /** What a port sends: text, or a Buffer. */
  banners?: Record<number, string | Buffer>;
  certificates?: Record<number, Certificate>;
}

export interface Packet {
  kind: 'tcp' | 'echo' | 'dns' | 'banner' | 'mdns';
  ip?: string;
  port?: number;
  text?: string;
  atMs: number;
}

/** An engine whose network is in memory. It has no SSH. */
export class FakeNetwork {
  readonly hosts: Map<string, FakeHost>;
  /** Answers for every address that has no host. */
  middlebox: FakeHost | undefined;
  dnsRecords: DnsRecord[] = [];
  dnsDown = false;
  /** A silent echo tells whether it got past ARP, as on Android. */
  tellsOfArp = false;
  /** Every call rejects with this, or every echo, or every browse. */
  failure: ErrorKind | undefined;
  echoFailure: ErrorKind | undefined;
  browseFailure: ErrorKind | undefined;
  socketLimit = Infinity;
  openSockets = 0;
  readonly sent: Packet[] = [];
  private readonly random = new Random(1);

  constructor(
    private readonly clock: Clock,
    hosts: Record<string, FakeHost> = {},
  ) {
    this.hosts = new Map(Object.entries(hosts));
  }

  reset = async () => undefined;

  setLocalNetwork = async () => undefined;

  tcpProbe = (ip, port, timeoutMs) =>
    this.send({ kind: 'tcp', ip, port }, async packet => {
      const state = stateOf(this.hostAt(ip), port);
      const rttMs = await this.reply(packet, state !== 'filtered', timeoutMs);
      return rttMs === undefined ? { state: 'filtered', rttMs: timeoutMs } : { state, rttMs };
    });

  icmpPing = (ip, timeoutMs) =>
    this.send({ kind: 'echo', ip }, async packet => {
      if (this.echoFailure) throw new EngineError(this.echoFailure);
      const rttMs = await this.reply(packet, this.hostAt(ip)?.echo !== false, timeoutMs);
      if (rttMs !== undefined) return { rttMs };
      return this.tellsOfArp ? { hasLeft: this.hostAt(ip) !== undefined } : {};
    });

  readBanner = (ip, port, { send, tls, timeoutMs, maxBytes }) =>
    this.send({ kind: 'banner', ip, port, text: send }, async packet => {
      const host = this.hostAt(ip);
      const state = stateOf(host, port);
      const rttMs = await this.reply(packet, state !== 'filtered', timeoutMs);
      if (rttMs === undefined) throw new EngineError('timedOut');
      if (state === 'closed') throw new EngineError('refused');
      const certificate = tls ? host?.certificates?.[port] : undefined;
      if (tls && !certificate) throw new EngineError('tlsFailed');
      const bytes = Buffer.from(host?.banners?.[port] ?? '').subarray(0, maxBytes);
      if (bytes.length === 0) await this.clock.sleep(timeoutMs - rttMs);
      return { data: bytes.toString('base64'), certificate };
    });

  dnsLookup = (name, type, { servers, timeoutMs }) =>
    this.send({ kind: 'dns', ip: servers[0], text: `${name} ${type}` }, async () => {
      const host = this.hosts.get(name);
      const asksHostItself = servers[0] === `${name}:5353`;
      const isSilent = asksHostItself ? !host?.mdnsName : this.dnsDown;
      await this.clock.sleep(isSilent ? timeoutMs : 1);
      if (isSilent) throw new EngineError('noAnswer');
      const hostName = asksHostItself ? host?.mdnsName : host?.dnsName;
      if (type === 'PTR' && hostName) return [{ name, type, ttl: 60, text: `${hostName}.` }];
      return this.recordsOf(name, type);
    });

  resolveHost = async name => {
    const named = [...this.hosts].filter(([, host]) =>
      [host.dnsName, host.mdnsName].includes(name),
    );
    if (named.length === 0) throw new EngineError('noSuchName');
    return named.map(([ip]) => ip);
  };

  mdnsBrowse = async (types, onService) => {
    if (this.browseFailure) throw new EngineError(this.browseFailure);
    this.openSocket({ kind: 'mdns', text: types.join(' ') });
    const announcements = [...this.hosts].flatMap(([ip, { services = [], mdnsName, delayMs }]) =>
      services
        .filter(service => types.includes(service.type))
        .map(service => ({ name: ip, hostname: mdnsName, addresses: [ip], txt: {}, ...service }))
        .map(service => this.clock.after(delayMs ?? 1, () => onService(service))),
    );
    const stop = async () => {
      announcements.forEach(cancel => cancel());
      this.openSockets -= 1;
    };
    return { stop };
  };

  private hostAt(ip) {
    return this.hosts.get(ip) ?? this.middlebox;
  }

  private recordsOf(name, type) {
    const named = this.dnsRecords.filter(record => [name, `${name}.`].includes(record.name));
    if (named.length === 0) throw new EngineError('noSuchName');
    const records = named.filter(record => record.type === type);
    if (records.length === 0) throw new EngineError('noRecords');
    return records;
  }

  private openSocket(fields): Packet {
    if (this.failure) throw new EngineError(this.failure);
    if (this.openSockets >= this.socketLimit) throw new EngineError('noDescriptors');
    this.openSockets += 1;
    const packet = { ...fields, atMs: this.clock.uptimeMs() };
    this.sent.push(packet);
    return packet;
  }

  private async send(fields, exchange) {
    const packet = this.openSocket(fields);
    try {
      return await exchange(packet);
    } finally {
      this.openSockets -= 1;
    }
  }

  /** Waits for the reply and gives its round trip, or waits out the time and gives nothing. */
  private async reply(packet: Packet, wouldAnswer: boolean, timeoutMs: number) {
    const host = this.hostAt(packet.ip);
    const answers = host && !host.drops?.(packet) && wouldAnswer;
    const rttMs = answers ? this.roundTripMs(host) : Infinity;
    await this.clock.sleep(Math.min(rttMs, timeoutMs));
    return rttMs <= timeoutMs ? rttMs : undefined;
  }

  private roundTripMs({ delayMs = 1, jitterMs, loss }: FakeHost) {
    if (loss && this.random.integer(0, 999) < loss * 1000) return Infinity;
    return delayMs + (jitterMs ? this.random.integer(-jitterMs, jitterMs) : 0);
  }
}

function stateOf(host: FakeHost | undefined, port: number) {
  if (!host) return 'filtered';
  if (host.open?.includes(port)) return 'open';
  if (host.closed?.includes(port)) return 'closed';
  return host.otherPorts ?? 'closed';
}
