import { mkdirSync, writeFileSync } from 'node:fs';
import { XMLBuilder } from 'fast-xml-parser';
import { makeFolder } from './isolation';
import type { Machine } from './Machine';
import type { Program } from './Program';
import { script } from './run';

export interface MdnsService {
  name: string;
  /** Such as `_http._tcp`. */
  type: string;
  port: number;
  txt?: Record<string, string>;
  /** One of `otherHosts`, where the service is not this host's own. */
  hostname?: string;
}

export interface MdnsSpec {
  /** Without `.local`, like every host name here. */
  hostname: string;
  services?: MdnsService[];
  /** Addresses by host name that it answers for, as a repeater or a sleep proxy does. */
  otherHosts?: Record<string, string>;
}

/** Resolves once Avahi has claimed all its names. */
export async function startAvahi(host: Machine, spec: MdnsSpec): Promise<Program> {
  const { hostname, services = [], otherHosts = {} } = spec;
  const hostLines = Object.entries(otherHosts).map(([name, ip]) => `${ip} ${name}.local\n`);
  const folder = makeFolder('avahi');
  writeFileSync(`${folder}/avahi-daemon.conf`, daemonConfig(hostname));
  writeFileSync(`${folder}/hosts`, hostLines.join(''));
  mkdirSync(`${folder}/services`);
  services.forEach((service, index) =>
    writeFileSync(`${folder}/services/${index}.service`, serviceXml(service)),
  );

  const avahi = host.spawn(
    ...script(
      `mount --bind ${folder} /etc/avahi`,
      'mount -t tmpfs tmpfs /run/avahi-daemon',
      'avahi-daemon --no-drop-root --no-chroot --no-rlimits',
    ),
  );
  await avahi.waitForLog('Server startup complete');
  await avahi.waitForLog('successfully established', services.length + hostLines.length);
  return avahi;
}

function daemonConfig(hostname: string): string {
  return `[server]
host-name=${hostname}
allow-interfaces=eth0
use-ipv6=no
enable-dbus=no
[publish]
publish-hinfo=no
publish-workstation=no
`;
}

function serviceXml({ name, type, port, txt = {}, hostname }: MdnsService): string {
  const service = {
    type,
    port,
    'host-name': hostname && `${hostname}.local`,
    'txt-record': Object.entries(txt).map(([key, value]) => `${key}=${value}`),
  };
  return new XMLBuilder().build({ 'service-group': { name, service } });
}
