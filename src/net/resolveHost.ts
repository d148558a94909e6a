import type { Engine } from 'lanterm-engine/client/Engine';
import { isIpAddress } from './typedTarget';

const LOOKUP_TIMEOUT_MS = 5000;

/** The addresses of a host, IPv4 first. A name that cannot be looked up has none. */
export async function resolveHost(
  engine: Pick<Engine, 'resolveHost'>,
  host: string,
): Promise<string[]> {
  if (isIpAddress(host)) return [host];
  const addresses = await engine.resolveHost(host, LOOKUP_TIMEOUT_MS).catch((): string[] => []);
  const isIpv6 = (address: string): boolean => address.includes(':');
  return [...addresses.filter(address => !isIpv6(address)), ...addresses.filter(isIpv6)];
}
