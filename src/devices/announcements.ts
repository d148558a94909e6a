import { z } from 'zod';
import { oneLine } from '../net/networkText';
import type { Announcement } from './type/Evidence';

// A device decides how much it announces. These keep its record small enough to read back.
const MAX_ANNOUNCEMENTS = 24;
const MAX_TXT_ENTRIES = 48;
const MAX_TXT_KEY_LENGTH = 32;

export const announcementSchema = z.object({
  type: z.string(),
  name: z.string(),
  txt: z.record(z.string(), z.string()),
  /** The last scan heard the device's other services, but not this one. */
  wasMissed: z.boolean().optional(),
});

type Kept = z.infer<typeof announcementSchema>;

/** The services as they are kept: bounded in number and size, each text one visible line. */
export function cleanAnnouncements(services: readonly Announcement[]): Announcement[] {
  return bounded(services).map(({ type, name, txt }) => {
    const entries = Object.entries(txt)
      .slice(0, MAX_TXT_ENTRIES)
      .map(([key, value]) => [oneLine(key, MAX_TXT_KEY_LENGTH), oneLine(value)]);
    return { type, name: oneLine(name), txt: Object.fromEntries(entries) };
  });
}

/** The fresh announcements, and the known ones of other types until they are missed twice. */
export function mergeAnnouncements(
  known: Kept[],
  fresh: Announcement[],
  scan: { completed: boolean },
): Kept[] {
  const heard = new Set(fresh.map(({ type }) => type));
  const unheard = known.filter(({ type }) => !heard.has(type));
  if (!scan.completed || fresh.length === 0) return bounded([...fresh, ...unheard]);
  const missedOnce = unheard.filter(({ wasMissed }) => !wasMissed);
  return bounded([...fresh, ...missedOnce.map(each => ({ ...each, wasMissed: true }))]);
}

/**
 * Answers arrive in any order, so they are sorted to give a device the same name in every scan.
 * One of each type goes first, so that many of one type crowd out no other.
 */
function bounded(services: readonly Kept[]): Kept[] {
  const sorted = [...services].sort((a, b) => (a.type + a.name < b.type + b.name ? -1 : 1));
  const firsts = sorted.filter(({ type }, index) => type !== sorted[index - 1]?.type);
  return [...new Set([...firsts, ...sorted])].slice(0, MAX_ANNOUNCEMENTS);
}
