import ipaddr from 'ipaddr.js';
import type { NetworkStore } from '../net/NetworkStore';
import { isMdnsName, resolveHost } from '../net/resolveHost';
import { isIpv6 } from '../net/typedHost';
import { isIpAddress } from '../net/typedTarget';
import type { Run } from '../scan/Run';
import { ToolError, type ToolFailure } from './ToolError';

const PRIVATE_RANGES = ['private', 'uniqueLocal'];
const IPV6_PREFIX_LENGTH = 64;

/** A host as the user named it, and the address that was used. */
export interface Place {
  host: string;
  ip: string;
}

/** Finds the address to send to. Throws where silence would not be the host's doing. */
export async function locate(
  { run, network }: { run: Run; network: NetworkStore },
  host: string,
  ifUnknown: ToolFailure = 'unknownHost',
): Promise<Place> {
  requireAccess(network, host);
  const [ip] = await run.call(engine => resolveHost(engine, host));
  if (ip === undefined) throw new ToolError(ifUnknown);
  requireAccess(network, ip);
  return { host, ip: withZone(network, ip) };
}

/** Phones drop what they cannot or may not send to a local host, often without an error. */
export function requireAccess(network: NetworkStore, host: string): void {
  if (network.interfaces.length === 0) throw new ToolError('networkDown');
  const isLocal = isIpAddress(host) ? isLocalAddress(network, host) : isMdnsName(host);
  if (!isLocal) return;
  if (network.interfaces.every(({ kind }) => kind === 'cellular')) throw new ToolError('noWifi');
  if (network.permission === 'denied') throw new ToolError('permissionDenied');
}

/** A link-local IPv6 address can be reached only through a named interface. */
export function withZone({ link }: NetworkStore, ip: string): string {
  const needsZone = isIpv6(ip) && !ip.includes('%') && addressOf(ip).range() === 'linkLocal';
  return needsZone && link ? `${ip}%${link.name}` : ip;
}

/** "nas.local (192.168.1.5)", or the address alone. */
export function placeText({ host, ip }: Place): string {
  return isIpAddress(host) ? ip : `${host} (${ip})`;
}

function isLocalAddress({ interfaces, link }: NetworkStore, ip: string): boolean {
  const address = addressOf(ip);
  const sharesSubnetWith = (own: string, prefixLength: number): boolean =>
    isIpv6(own) === isIpv6(ip) && address.match(addressOf(own), prefixLength);

  if (address.range() === 'linkLocal') return true;
  if (link && sharesSubnetWith(link.ipv4.address, link.ipv4.prefixLength)) return true;
  if (link?.ipv6.some(own => sharesSubnetWith(own, IPV6_PREFIX_LENGTH))) return true;
  return PRIVATE_RANGES.includes(address.range()) && interfaces.every(({ kind }) => kind !== 'vpn');
}

function addressOf(ip: string): ipaddr.IPv4 | ipaddr.IPv6 {
  return ipaddr.parse(ip.replace(/%.*/, ''));
}
