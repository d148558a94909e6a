import type { Engine } from 'lanterm-engine/client/Engine';
import { isEngineError, type ErrorKind } from 'lanterm-engine/client/EngineError';
import { isIpv6 } from './typedHost';
import { isIpAddress } from './typedTarget';

const LOOKUP_TIMEOUT_MS = 5000;
const NAME_ERRORS: ErrorKind[] = ['noSuchName', 'noAnswer', 'invalidRequest'];

/**
 * The addresses of a host, IPv4 first. A name that cannot be looked up has none.
 * It rejects only when the phone itself fails.
 */
export async function resolveHost(
  engine: Pick<Engine, 'resolveHost'>,
  host: string,
): Promise<string[]> {
  if (isIpAddress(host)) return [host];
  try {
    const addresses = await engine.resolveHost(host, LOOKUP_TIMEOUT_MS);
    return [...addresses.filter(address => !isIpv6(address)), ...addresses.filter(isIpv6)];
  } catch (error) {
    if (isEngineError(error, ...NAME_ERRORS)) return [];
    throw error;
  }
}

/** Longer names, such as `files.office.local`, belong to an office's own DNS. */
export function isMdnsName(host: string): boolean {
  return /^[^.]+\.local$/.test(host);
}
