import { writeFileSync } from 'node:fs';
import type { Machine } from './Machine';

export interface DnsSpec {
  /** IPv4 and IPv6 addresses by name. Each also looks up in reverse. */
  hosts?: Record<string, string | string[]>;
  /** Text by name. More than 1,232 bytes come truncated over UDP, and whole over TCP. */
  txt?: Record<string, string>;
  /** Further dnsmasq options, such as `mx-host=lab.test,mail.lab.test,10`. */
  options?: string[];
}

export const DNS_TTL_SECONDS = 300;

/** Starts a DNS server that knows these names, and says that no other exists. */
export async function startDnsmasq(host: Machine, spec: DnsSpec): Promise<void> {
  const { hosts = {}, txt = {}, options = [] } = spec;
  const config = `${host.folder}/dnsmasq.conf`;
  const lines = [
    'no-resolv',
    'no-hosts',
    'local=/#/',
    `local-ttl=${DNS_TTL_SECONDS}`,
    'edns-packet-max=1232',
    ...Object.entries(hosts).map(([name, ips]) => `host-record=${[name, ips].flat().join(',')}`),
    ...options,
  ];
  writeFileSync(config, lines.join('\n'));

  const dnsmasq = host.spawn(
    'dnsmasq',
    '--keep-in-foreground',
    '--log-facility=-',
    '--pid-file',
    `--conf-file=${config}`,
    // A line of the file holds only 1,024 characters.
    ...Object.entries(txt).map(([name, text]) => `--txt-record=${name},${text}`),
  );
  await dnsmasq.waitForLog('started');
}
