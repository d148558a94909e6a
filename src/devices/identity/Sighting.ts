import { oneLine } from '../../net/networkText';
import type { Finding } from '../../scan/discovery/Finding';
import { cleanAnnouncements } from '../announcements';
import type { Announcement } from '../type/Evidence';
import { stableIdsIn } from './stableIds';

const MAX_HOSTNAME_LENGTH = 253;

/** A finding whose text is fit to show and to store. */
export interface Sighting extends Omit<Finding, 'services'> {
  announcements: Announcement[];
  stableIds: string[];
  /** The id that its device gets if it turns out to be a new one. */
  idIfNew: string;
}

export function sightingOf({ services, ...finding }: Finding, idIfNew: string): Sighting {
  const announcements = cleanAnnouncements(services);
  return {
    ...finding,
    mdnsName: cleanHostname(finding.mdnsName),
    dnsName: cleanHostname(finding.dnsName),
    announcements,
    stableIds: stableIdsIn(announcements),
    idIfNew,
  };
}

function cleanHostname(name = ''): string | undefined {
  return oneLine(name, MAX_HOSTNAME_LENGTH) || undefined;
}
