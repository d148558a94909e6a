import type { MdnsService } from 'lanterm-engine/client/Engine';
import type { DemoDevice } from './demoDevices';
import type { LoopbackServer } from './listenOnLoopback';
import type { SshServer } from './ssh/startSshServer';
import { startPort } from './startPort';

/** A demo device whose ports are being served. */
export class RunningDevice {
  isOn = true;

  private constructor(
    readonly spec: DemoDevice,
    /** By the port that the device shows, which is not the port on 127.0.0.1. */
    readonly servers: Map<number, LoopbackServer | SshServer>,
  ) {}

  static async start(spec: DemoDevice): Promise<RunningDevice> {
    const device = new RunningDevice(spec, new Map());
    for (const [number, port] of Object.entries(spec.ports ?? {})) {
      device.servers.set(Number(number), await startPort(port, spec.name));
    }
    return device;
  }

  get ip(): string {
    return this.spec.ip;
  }

  get ssh(): SshServer | undefined {
    return [...this.servers.values()].find(server => 'password' in server);
  }

  get mdnsName(): string | undefined {
    return this.spec.services && `${this.spec.name}.local`;
  }

  get mdnsServices(): MdnsService[] {
    const host = { hostname: this.mdnsName, addresses: [this.ip] };
    return (this.spec.services ?? []).map(service => ({ txt: {}, ...service, ...host }));
  }

  /** Its connections end at once, and it answers nothing more. */
  powerOff(): void {
    this.isOn = false;
    this.servers.forEach(server => server.dropConnections());
  }

  powerOn(): void {
    this.isOn = true;
  }

  async stop(): Promise<void> {
    await Promise.all([...this.servers.values()].map(server => server.stop()));
  }
}
