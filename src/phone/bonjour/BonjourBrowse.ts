import type { MdnsBrowse, MdnsService } from 'lanterm-engine/client/Engine';
import type { ResolvedEvent } from 'lanterm-engine/specs/NativeBonjourIOS';
import type { Cancel } from '../../platform/Cancel';
import type { Bonjour, Instance } from './Bonjour';
import { parseTxt, plainHostname } from './records';

const DEVICE_INFO = '_device-info._tcp';

/** Each query takes a descriptor, so a flood of made-up services could starve the scan. */
export const MAX_INSTANCES = 2048;

interface Host {
  addresses: Set<string>;
  services: Omit<MdnsService, 'addresses'>[];
}

/** Follows each instance to its host, port and addresses, and reports it as the engine would. */
export class BonjourBrowse implements MdnsBrowse {
  state: 'running' | 'denied' | 'stopped' = 'running';
  private readonly cancels: Cancel[] = [];
  private readonly instances = new Set<string>();
  private readonly namesAskedForInfo = new Set<string>();
  private readonly hosts = new Map<string, Host>();

  constructor(
    private readonly bonjour: Bonjour,
    private readonly interfaceName: string,
    private readonly types: string[],
    private readonly onService: (service: MdnsService) => void,
  ) {
    const onDenied = (): void => {
      this.state = 'denied';
    };
    for (const type of types) {
      const onName = (name: string): void => this.resolve({ interfaceName, type, name });
      this.cancels.push(bonjour.browse(interfaceName, type, { onName, onDenied }));
    }
  }

  async stop(): Promise<void> {
    this.state = 'stopped';
    this.cancels.forEach(cancel => cancel());
  }

  private resolve(instance: Instance): void {
    const key = `${instance.type} ${instance.name}`;
    if (this.instances.has(key) || this.instances.size >= MAX_INSTANCES) return;
    this.instances.add(key);

    const cancel = this.bonjour.resolve(instance, resolved => {
      cancel();
      this.addService(instance, resolved);
      this.askForDeviceInfo(instance.name);
    });
    this.cancels.push(cancel);
  }

  private addService({ type, name }: Instance, resolved: ResolvedEvent): void {
    const hostname = plainHostname(resolved.host);
    const service = { type, name, hostname, port: resolved.port, txt: parseTxt(resolved.txt) };
    const host = this.hosts.get(resolved.host) ?? this.followHost(resolved.host);
    host.services.push(service);
    if (host.addresses.size > 0) this.onService({ ...service, addresses: [...host.addresses] });
  }

  private followHost(escapedName: string): Host {
    const host: Host = { addresses: new Set(), services: [] };
    this.hosts.set(escapedName, host);

    const cancel = this.bonjour.findAddresses(this.interfaceName, escapedName, address => {
      if (host.addresses.has(address)) return;
      const addresses = [...host.addresses.add(address)];
      host.services.forEach(service => this.onService({ ...service, addresses }));
    });
    this.cancels.push(cancel);
    return host;
  }

  /** Apple's devices give their model under each instance's name, where no browse finds it. */
  private askForDeviceInfo(name: string): void {
    if (!this.types.includes(DEVICE_INFO) || this.namesAskedForInfo.has(name)) return;
    this.namesAskedForInfo.add(name);

    const instance = { interfaceName: this.interfaceName, type: DEVICE_INFO, name };
    const cancel = this.bonjour.findTxt(instance, txt => {
      cancel();
      this.onService({ type: DEVICE_INFO, name, addresses: [], txt: parseTxt(txt) });
    });
    this.cancels.push(cancel);
  }
}
