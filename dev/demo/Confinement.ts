import { isIP } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { ErrorKind, MdnsService, Request } from 'lanterm-engine/client/generated/messages';
import type { Call } from 'lanterm-engine/client/send';
import { DEMO_DEVICES } from './demoDevices';
import { addressesOf } from './demoZone';
import { LOOPBACK } from './listenOnLoopback';
import type { RunningDevice } from './RunningDevice';

/** An mDNS responder waits about this long before it answers. */
const MDNS_DELAY_MS = 100;

type RequestFor<Op> = Extract<Request, { op: Op }>;

export interface DemoWorld {
  devices: RunningDevice[];
  dnsPort: number;
  stopped: AbortSignal;
}

/**
 * Keeps one engine inside the demo network. The engine is told of no address but those of the
 * demo's own servers. Every other request is answered here, as the network would answer it.
 */
export class Confinement {
  private readonly unreportedServices = new Map<number, MdnsService[]>();

  constructor(
    private readonly engineCall: Call,
    private readonly world: DemoWorld,
  ) {}

  readonly call: Call = async text => {
    // Once the servers have stopped, their ports may be anyone's.
    if (this.world.stopped.aborted) return failure('closed');
    try {
      return await this.answer(JSON.parse(text));
    } catch {
      return failure(this.world.stopped.aborted ? 'closed' : 'invalidRequest');
    }
  };

  private answer(request: Request): Promise<string> | string {
    switch (request.op) {
      case 'tcpProbe':
      case 'readBanner':
      case 'sshConnect':
        return this.connect(request);
      case 'icmpPing':
        return this.ping(request);
      case 'dnsLookup':
        return this.askDns(request);
      case 'resolveHost':
        return this.resolve(request);
      case 'mdnsStart':
        return this.startBrowse(request);
      case 'mdnsNext':
        return this.nextServices(request);
      case 'mdnsStop':
        this.unreportedServices.delete(request.id);
        return success();
      case 'setLocalNetwork':
        // An engine that knows of no local network sends no multicast.
        return success();
      // These name no address.
      case 'reset':
      case 'ssh':
      case 'sshClose':
      case 'keyGenerate':
      case 'keyImport':
        return this.forward(request);
      default:
        request satisfies never;
        return failure('invalidRequest');
    }
  }

  private async connect(
    request: RequestFor<'tcpProbe' | 'readBanner' | 'sshConnect'>,
  ): Promise<string> {
    const device = this.deviceAt(request.ip);
    const server = device?.servers.get(request.port);
    if (server) return this.forward({ ...request, ip: LOOPBACK, port: server.port });

    const refuses = device && !device.spec.firewalled;
    const rttMs = await this.wait(refuses ? device.spec.pingMs : request.timeoutMs);
    if (request.op !== 'tcpProbe') return failure(refuses ? 'refused' : 'timedOut');
    return success({ state: refuses ? 'closed' : 'filtered', rttMs });
  }

  private async ping({ ip, timeoutMs }: RequestFor<'icmpPing'>): Promise<string> {
    const device = this.deviceAt(ip);
    const rttMs = await this.wait(device ? device.spec.pingMs : timeoutMs);
    return success(device ? { rttMs } : {});
  }

  private async askDns(request: RequestFor<'dnsLookup'>): Promise<string> {
    const { ip } = DEMO_DEVICES.router;
    const asksRouter = request.servers.some(server => server === ip || server === `${ip}:53`);
    if (asksRouter && this.deviceAt(ip)) {
      return this.forward({ ...request, servers: [`${LOOPBACK}:${this.world.dnsPort}`] });
    }
    await this.wait(request.timeoutMs);
    return failure('noAnswer');
  }

  private resolve(request: RequestFor<'resolveHost'>): string {
    if (isIP(request.name)) return success([request.name]);
    const name = request.name.toLowerCase().replace(/\.$/, '');
    const announcer = this.devicesOn().find(device => device.mdnsName === name);
    if (announcer) return success([announcer.ip]);
    const addresses = addressesOf(name);
    return addresses.length > 0 ? success(addresses) : failure('noSuchName');
  }

  private startBrowse({ id, types }: RequestFor<'mdnsStart'>): string {
    const services = this.devicesOn()
      .flatMap(device => device.mdnsServices)
      .filter(service => types.includes(service.type));
    this.unreportedServices.set(id, services);
    return success();
  }

  /** The first answer has every service, and the second ends the browse. */
  private async nextServices({ id }: RequestFor<'mdnsNext'>): Promise<string> {
    await this.wait(MDNS_DELAY_MS);
    const services = this.unreportedServices.get(id);
    this.unreportedServices.delete(id);
    return success(services);
  }

  private devicesOn(): RunningDevice[] {
    return this.world.devices.filter(device => device.isOn);
  }

  private deviceAt(ip: string): RunningDevice | undefined {
    return this.devicesOn().find(device => device.ip === ip);
  }

  /** Gives how long it really took, which varies as a round trip does. */
  private async wait(delayMs: number): Promise<number> {
    const start = process.hrtime.bigint();
    await delay(delayMs, undefined, { signal: this.world.stopped });
    return Number(process.hrtime.bigint() - start) / 1e6;
  }

  private forward(request: Request): Promise<string> {
    return this.engineCall(JSON.stringify(request));
  }
}

function success(value: unknown = null): string {
  return JSON.stringify({ ok: value });
}

function failure(kind: ErrorKind): string {
  return JSON.stringify({ error: { kind, message: `Demo network: ${kind}.` } });
}
