import { z } from 'zod';
import { oneLine } from '../../net/networkText';
import type { Finding } from '../../scan/discovery/Finding';
import { announcementSchema, cleanAnnouncements } from '../announcements';
import { stableIdsIn } from './stableIds';

const MAX_HOSTNAME_LENGTH = 253;

const triedPortSchema = z.object({
  port: z.number(),
  state: z.enum(['open', 'closed', 'filtered']),
  banner: z.string().optional(),
});

export const sightingSchema = z.object({
  ip: z.string(),
  isPhone: z.boolean(),
  onlyByMdns: z.boolean(),
  mdnsName: z.string().optional(),
  dnsName: z.string().optional(),
  ports: z.array(triedPortSchema),
  announcements: z.array(announcementSchema),
  stableIds: z.array(z.string()),
  /** The id that its device gets if it turns out to be a new one. */
  idIfNew: z.string(),
});

/** A finding whose text is fit to show and to store. */
export type Sighting = z.infer<typeof sightingSchema>;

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
