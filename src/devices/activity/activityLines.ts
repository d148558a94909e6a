import type { DeviceEvent } from './DeviceEvent';

// Battery devices sleep for up to about twenty minutes between check-ins.
const MAX_GAP_IN_SPELL_MS = 60 * 60_000;
/** Gone and back twice. */
const MIN_EVENTS_TO_FOLD = 4;

interface ComesAndGoes extends Omit<DeviceEvent, 'type'> {
  type: 'comesAndGoes';
  since: string;
  timesOffline: number;
}

export type ActivityLine = DeviceEvent | ComesAndGoes;

/** The events of several devices as one list, newest first, with each restless spell as one line. */
export function activityLines(logs: (readonly DeviceEvent[])[]): ActivityLine[] {
  return logs
    .flatMap(events => spellsOf(events).flatMap(folded).reverse())
    .map(line => ({ line, ms: Date.parse(line.at) }))
    .sort((a, b) => b.ms - a.ms)
    .map(({ line }) => line);
}

function spellsOf(events: readonly DeviceEvent[]): DeviceEvent[][] {
  const spells: DeviceEvent[][] = [];
  events.forEach((event, index) => {
    if (continues(events[index - 1], event)) spells.at(-1)?.push(event);
    else spells.push([event]);
  });
  return spells;
}

function continues(previous: DeviceEvent | undefined, event: DeviceEvent): boolean {
  if (!previous || previous.type === 'new') return false;
  return Date.parse(event.at) - Date.parse(previous.at) <= MAX_GAP_IN_SPELL_MS;
}

function folded(spell: DeviceEvent[]): ActivityLine[] {
  const [first] = spell;
  const last = spell.at(-1);
  if (!first || !last || spell.length < MIN_EVENTS_TO_FOLD) return spell;
  const timesOffline = spell.filter(({ type }) => type === 'offline').length;
  return [{ ...last, type: 'comesAndGoes', since: first.at, timesOffline }];
}
