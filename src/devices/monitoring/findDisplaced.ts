import type { Link } from '../../net/link';
import { discover } from '../../scan/discovery/discover';
import type { Finding } from '../../scan/discovery/Finding';
import type { ScanDependencies } from '../../scan/Run';
import type { Device } from '../Device';
import { matchSightings } from '../identity/matchSightings';
import { sightingOf } from '../identity/Sighting';
import { BROWSED_SERVICE_TYPES, RULE_PORTS } from '../type/ruleTable';

interface Options {
  link: Link;
  signal: AbortSignal;
  /** The offline devices at whose addresses something answers. */
  returning: readonly Device[];
  /** The network's whole list. */
  known: readonly Device[];
}

/**
 * Scans the addresses of devices that seem to be back, and gives the ids of those whose address
 * another device has taken. It gives `undefined` if that scan did not complete.
 */
export async function findDisplaced(
  deps: ScanDependencies,
  { link, signal, returning, known }: Options,
): Promise<string[] | undefined> {
  const findings = new Map<string, Finding>();
  const { status } = await discover(deps, {
    link,
    signal,
    only: returning.map(({ ip }) => ip),
    serviceTypes: BROWSED_SERVICE_TYPES,
    extraPorts: RULE_PORTS,
    onFinding: finding => findings.set(finding.ip, finding),
    onProgress: () => {},
  });
  if (status !== 'completed') return undefined;

  const sightings = [...findings.values()].map(finding => sightingOf(finding, finding.ip));
  const matches = [...matchSightings(known, sightings)];
  const idsByIp = new Map(matches.map(([sighting, device]) => [sighting.ip, device.id]));
  return returning
    .filter(({ id, ip }) => findings.has(ip) && idsByIp.get(ip) !== id)
    .map(({ id }) => id);
}
