import { hasOpenPort, type Device } from '../Device';
import { isIdentified } from './Marks';
import type { Sighting } from './Sighting';
import { idsConflict } from './stableIds';

/** Whether what answers at a device's address shows itself to be something else. */
export function isAnotherDevice(known: Device, sighting: Sighting): boolean {
  if (known.isPhone !== sighting.isPhone) return true;
  if (idsConflict(known.stableIds, sighting.stableIds)) return true;

  // A new name alone is a renaming.
  if (known.mdnsName && sighting.mdnsName) {
    const offersOtherThings = portsChanged(known, sighting) || servicesChanged(known, sighting);
    return differ(known.mdnsName, sighting.mdnsName) && offersOtherThings;
  }
  if (differ(known.dnsName, sighting.dnsName) && portsChanged(known, sighting)) return true;

  // An mDNS answer is easily missed, so one that comes or goes counts only with a second sign.
  const onlyOneIsIdentified = isIdentified(known) !== isIdentified(sighting);
  return onlyOneIsIdentified && lostItsPorts(known, sighting);
}

function differ(one: string | undefined, other: string | undefined): boolean {
  return one !== undefined && other !== undefined && one.toLowerCase() !== other.toLowerCase();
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
  const former = sighting.ports.filter(({ port }) => hasOpenPort(known, port));
  if (former.length === 0 || former.some(({ state }) => state === 'open')) return false;
  if (sighting.ports.some(({ state }) => state === 'open')) return true;
  // A television in standby closes every port, but the router still knows it by name.
  const keptItsDnsName = known.dnsName !== undefined && known.dnsName === sighting.dnsName;
  return !keptItsDnsName && former.some(({ state }) => state === 'closed');
}
