import type { Device } from '../Device';
import { lastingName } from '../identity/hostnames';
import { isIdentified } from '../identity/Marks';
import { matchByIdOrName } from '../identity/matchSightings';
import type { Sighting } from '../identity/Sighting';
import type { Network } from './Network';

/** Fewer than this may well all be switched off at once. */
export const SEVERAL = 3;

export interface Site {
  network: Network;
  devices: Device[];
}

/**
 * Which of these sites a scan was made at: the one with the most landmarks in it, or else the
 * first, unless it has several that should have been there. `undefined` leaves it to the user.
 */
export function recognise(sites: Site[], sightings: readonly Sighting[]): Network | undefined {
  const [best] = sites
    .map(site => ({ ...site, seen: matchByIdOrName(site.devices.filter(isLandmark), sightings) }))
    .sort((a, b) => b.seen.size - a.seen.size);
  if (!best) return undefined;
  const { network, devices, seen } = best;
  const expected = devices.filter(
    ({ online, lastSeen }) => online || lastSeen >= (network.lastScanAt ?? ''),
  );
  return seen.size === 0 && hasSeveralLandmarks(expected) ? undefined : network;
}

/** A device by which its site can be recognised. The phone goes wherever the user does. */
export function isLandmark(device: Device): boolean {
  const willBeKnownLater =
    device.stableIds.length > 0 || lastingName(device.mdnsName) !== undefined;
  return isIdentified(device) && willBeKnownLater && !device.isPhone;
}

export function hasSeveralLandmarks(devices: readonly Device[]): boolean {
  return devices.filter(isLandmark).length >= SEVERAL;
}
