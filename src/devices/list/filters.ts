import dayjs from 'dayjs';
import { SSH_PORT } from '../../net/ports/portRoles';
import { hasOpenPort, nameOf, type Device } from '../Device';

const NEW_FOR_HOURS = 24;

export type Filter = 'all' | 'ssh' | 'mediaAndSmartHome' | 'new' | 'online';

/** A device that was first seen after this time counts as new. */
export function newSince(nowMs: number): string {
  return dayjs(nowMs).subtract(NEW_FOR_HOURS, 'hours').toISOString();
}

export function filtered(devices: Device[], filter: Filter, nowMs: number): Device[] {
  switch (filter) {
    case 'all':
      return devices;
    case 'ssh':
      return devices.filter(device => hasOpenPort(device, SSH_PORT));
    case 'mediaAndSmartHome':
      return devices.filter(({ matches }) =>
        matches.some(({ type }) => type === 'media' || type === 'smart_home'),
      );
    case 'new': {
      const since = newSince(nowMs);
      return devices.filter(({ firstSeen }) => firstSeen > since);
    }
    case 'online':
      return devices.filter(({ online }) => online);
  }
}

/** The devices whose address, names or model hold every word of the query. */
export function searched(devices: Device[], query: string): Device[] {
  const words = plain(query).match(/\S+/g);
  if (!words) return devices;
  return devices.filter(device => {
    const { ip, friendlyName, hostname, model } = device;
    const text = plain([ip, nameOf(device), friendlyName, hostname, model].join(' '));
    return words.every(word => text.includes(word));
  });
}

/** Without capitals, accents or curly apostrophes, none of which people type in a search. */
function plain(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}
