import type { Device } from '../Device';
import { isIdentified } from '../identity/Marks';
import { matchSightings, unmatched } from '../identity/matchSightings';
import type { Sighting } from '../identity/Sighting';
import { inRange } from './inRange';
import { sighted, type ScanFacts } from './sighted';

export interface Merge {
  /** The network's whole list. */
  devices: Device[];
  /** Those that the scan saw. */
  found: Device[];
  /** Records that have turned out to be second copies of a device. */
  duplicates: Device[];
}

/**
 * Merges one scan into a network's devices. An address answers before its name is known, so who
 * is who can change as the scan goes on: each merge starts afresh from the devices known before.
 */
export class ScanMerger {
  /** The same device and sighting give the same object again, so that its row is not redrawn. */
  private readonly made = new WeakMap<Sighting, { from: Device | undefined; device: Device }>();

  constructor(readonly scan: ScanFacts) {}

  merge(known: readonly Device[], sightings: readonly Sighting[]): Merge {
    const matches = matchSightings(known, sightings);
    const found = sightings.map(sighting => this.deviceFor(matches.get(sighting), sighting));
    const sightingsByIp = new Map(sightings.map(sighting => [sighting.ip, sighting]));

    const devices = [...found];
    const duplicates = [];
    for (const device of unmatched(known, matches)) {
      const successor = sightingsByIp.get(device.ip);
      const isGone = successor !== undefined || this.wouldHaveFound(device);
      if (successor && isCopyOf(device, matches.get(successor))) duplicates.push(device);
      else devices.push(isGone && device.online ? { ...device, online: false } : device);
    }
    return { devices, found, duplicates };
  }

  private deviceFor(from: Device | undefined, sighting: Sighting): Device {
    const earlier = this.made.get(sighting);
    if (earlier && earlier.from === from) return earlier.device;
    const device = sighted(from, sighting, this.scan);
    this.made.set(sighting, { from, device });
    return device;
  }

  private wouldHaveFound({ ip }: Device): boolean {
    return this.scan.completed && inRange(this.scan.range, ip);
  }
}

/**
 * A scan that misses a moved device's name lists it as a nameless new one. That record is a copy
 * if the device then gives its name at that address, and the two were never seen together.
 */
function isCopyOf(record: Device, device: Device | undefined): boolean {
  if (!device || !isIdentified(device) || device.isPhone || record.isPhone) return false;
  const isNameless = !isIdentified(record) && record.customName === undefined;
  return isNameless && record.firstSeen > device.lastSeen;
}
