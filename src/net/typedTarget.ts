import { accept, refuse, type Parsed } from './Parsed';
import { SSH_PORT } from './ports/portRoles';
import { isSshCommand, parseSshCommand, type SshCommand } from './sshCommand';
import { isIpv6, parseHost, parsePort } from './typedHost';
import { tidy } from './typedText';

export interface Target {
  host: string;
  port?: number;
  username?: string;
}

const MAX_TYPED_LENGTH = 4096;
const SCHEME_PORTS: Record<string, string> = {
  'http://': '80',
  'https://': '443',
  'ssh://': String(SSH_PORT),
};

/** Scheme, user, host with port, and path. All but the host are optional. */
const URL_PARTS = /^([a-z][a-z\d+.-]*:\/\/)?(?:([^/]*)@)?([^/?#]*)(.*)$/i;

/** Reads a host as people give one: alone, with a port or a user, as a URL, or as an ssh command. */
export function parseTarget(typed: string): Parsed<Target> {
  if (typed.length > MAX_TYPED_LENGTH) return refuse('That is far too long for an address.');
  const text = tidy(typed);
  if (!isSshCommand(text)) return parseDestination({ destination: text });
  const command = parseSshCommand(text);
  return command.ok ? parseDestination(command.value, String(SSH_PORT)) : command;
}

function parseDestination(given: SshCommand, usualPort?: string): Parsed<Target> {
  if (/\s/.test(given.destination)) return refuse('Enter one host, without spaces in it.');
  const [, scheme = '', user, authority = '', path = ''] = URL_PARTS.exec(given.destination) ?? [];
  const [hostText, ownPort] = splitOffPort(authority);

  const host = parseHost(hostText);
  if (!host.ok) return host;
  if (scheme === '' && isIpAddress(host.value) && /^\/\d+$/.test(path)) {
    return refuse(`That is a subnet. Enter one address, without ${path}.`);
  }

  const portText = given.port ?? (ownPort || SCHEME_PORTS[scheme.toLowerCase()]) ?? usualPort;
  const port = portText === undefined ? accept(undefined) : parsePort(portText);
  if (!port.ok) return port;

  const userWithoutPassword = user?.split(':')[0] || undefined;
  return accept({
    host: host.value,
    port: port.value,
    username: given.username ?? userWithoutPassword,
  });
}

/** An IPv6 address has a port only when it stands in brackets. */
function splitOffPort(authority: string): [host: string, port: string | undefined] {
  const parts = /^\[(.*)\](?::(.*))?$/.exec(authority) ?? /^([^:]*):([^:]*)$/.exec(authority);
  return [parts?.[1] ?? authority, parts?.[2]];
}

/** Whether a host that `parseTarget` gave is an address rather than a name. */
export function isIpAddress(host: string): boolean {
  return isIpv6(host) || /^[\d.]+$/.test(host);
}

export function hostAndPort(host: string, port: number): string {
  return isIpv6(host) ? `[${host}]:${port}` : `${host}:${port}`;
}
