import type { PortFinding } from '../../scan/discovery/Finding';
import { hasOpenPort, type Device } from '../Device';
import { lastingName, namesDiffer } from './hostnames';
import { isIdentified } from './Marks';
import type { Sighting } from './Sighting';
import { idsConflict } from './stableIds';

/** Whether what answers at a device's address shows itself to be something else. */
export function isAnotherDevice(known: Device, sighting: Sighting): boolean {
  if (known.isPhone !== sighting.isPhone) return true;
  if (idsConflict(known.stableIds, sighting.stableIds)) return true;
  if (isAnotherVisitor(known, sighting)) return true;

  // A new name alone is a renaming.
  if (known.mdnsName && sighting.mdnsName) {
    const offersOtherThings = portsChanged(known, sighting) || servicesChanged(known, sighting);
    return namesDiffer(known.mdnsName, sighting.mdnsName) && offersOtherThings;
  }
  if (namesDiffer(known.dnsName, sighting.dnsName) && portsChanged(known, sighting)) return true;

  // An mDNS answer is easily missed, so one that comes or goes counts only with a second sign.
  const onlyOneIsIdentified = isIdentified(known) !== isIdentified(sighting);
  return onlyOneIsIdentified && (lostItsPorts(known, sighting) || gainedPorts(known, sighting));
}

/** Whether some of the device's open ports were tried, and none of them is open now. */
export function showsNoKnownPort(known: Device, tried: readonly PortFinding[]): boolean {
  const former = tried.filter(({ port }) => hasOpenPort(known, port));
  return former.length > 0 && !someAreOpen(former);
}

/** Phones and laptops look alike, and take each other's address more often than a new name. */
function isAnotherVisitor(known: Device, sighting: Sighting): boolean {
  if (known.likelyType !== 'phone' && known.likelyType !== 'computer') return false;
  if (keptItsDnsName(known, sighting)) return false;
  const before = lastingName(known.mdnsName);
  const now = lastingName(sighting.mdnsName);
  return before && now ? namesDiffer(before, now) : namesDiffer(known.dnsName, sighting.dnsName);
}

function portsChanged(known: Device, { ports }: Sighting): boolean {
  return ports.some(({ port, state }) => state === (hasOpenPort(known, port) ? 'closed' : 'open'));
}

/** Some gained and some lost. Either alone may be an answer that one of the scans missed. */
function servicesChanged({ services }: Device, { announcements }: Sighting): boolean {
  const heard = announcements.map(({ type }) => type);
  const gained = heard.some(type => !services.includes(type));
  return gained && services.some(type => !heard.includes(type));
}

function lostItsPorts(known: Device, sighting: Sighting): boolean {
  if (!showsNoKnownPort(known, sighting.ports)) return false;
  if (someAreOpen(sighting.ports)) return true;
  return portsChanged(known, sighting) && !keptItsDnsName(known, sighting);
}

function gainedPorts(known: Device, sighting: Sighting): boolean {
  // A stopped scan leaves a bare address behind, which the next scan fills in.
  const isBareAddress = known.online && !isIdentified(known) && known.customName === undefined;
  if (isBareAddress || known.ports.length > 0) return false;
  return someAreOpen(sighting.ports) && !keptItsDnsName(known, sighting);
}

/** The router still knows by name a renamed laptop, or a television that is in standby. */
function keptItsDnsName(known: Device, sighting: Sighting): boolean {
  return known.dnsName !== undefined && known.dnsName === sighting.dnsName;
}

function someAreOpen(ports: readonly PortFinding[]): boolean {
  return ports.some(({ state }) => state === 'open');
}
