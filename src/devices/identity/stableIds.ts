import type { Announcement } from '../type/Evidence';

/** For each service, the TXT key whose value belongs to one device and outlasts a restart. */
const ID_KEYS = new Map([
  ['_airplay._tcp', 'deviceid'],
  ['_androidtvremote2._tcp', 'bt'],
  ['_axis-video._tcp', 'macaddress'],
  ['_elg._tcp', 'id'],
  ['_enphase-envoy._tcp', 'serialnum'],
  ['_esphomelib._tcp', 'mac'],
  ['_ewelink._tcp', 'id'],
  ['_fbx-api._tcp', 'uid'],
  ['_googlecast._tcp', 'id'],
  ['_hap._tcp', 'id'],
  ['_home-assistant._tcp', 'uuid'],
  ['_http._tcp', 'serial'],
  ['_hue._tcp', 'bridgeid'],
  ['_hwenergy._tcp', 'serial'],
  ['_ipp._tcp', 'uuid'],
  ['_ipps._tcp', 'uuid'],
  ['_nanoleafapi._tcp', 'id'],
  ['_samsungmsf._tcp', 'id'],
  ['_soundtouch._tcp', 'mac'],
  ['_uscan._tcp', 'uuid'],
  ['_wled._tcp', 'mac'],
]);

/** Nothing, or what firmware sends when no id was ever set. */
const PLACEHOLDER = /^[0f:-]*$/;

/** The ids in a device's TXT records, each as `service type=value`. */
export function stableIdsIn(announcements: readonly Announcement[]): string[] {
  const ids = announcements.filter(isOwn).flatMap(({ type, txt }) => {
    const key = ID_KEYS.get(type);
    const value = (key && txt[key]?.toLowerCase()) ?? '';
    return PLACEHOLDER.test(value) ? [] : [`${type}=${value}`];
  });
  return [...new Set(ids)];
}

/** Whether one service gave the two devices different ids, and none gave them the same. */
export function idsConflict(these: readonly string[], those: readonly string[]): boolean {
  if (these.some(id => those.includes(id))) return false;
  return these.some(id => hasIdOfSameService(those, id));
}

/** The fresh ids, and the known ones of services that were not heard this time. */
export function mergeIds(known: readonly string[], fresh: readonly string[]): string[] {
  return [...fresh, ...known.filter(id => !hasIdOfSameService(fresh, id))];
}

function hasIdOfSameService(ids: readonly string[], id: string): boolean {
  const prefix = id.slice(0, id.indexOf('=') + 1);
  return ids.some(other => other.startsWith(prefix));
}

/** Speakers take turns to announce their group, and a computer announces printers that it shares. */
function isOwn({ name, txt }: Announcement): boolean {
  return txt.md !== 'Google Cast Group' && !name.includes(' @ ');
}
