import { byLastPresence, type Device } from '../Device';
import { isAnotherDevice } from './isAnotherDevice';
import { distinctName, type Marks } from './Marks';
import type { Sighting } from './Sighting';
import { idsConflict } from './stableIds';

export type Matches = Map<Sighting, Device>;

/** Gives the keys that something goes by. A device and a sighting that share a key are one. */
type Clue = (marks: Marks) => string[];

const thisPhone: Clue = ({ isPhone }) => (isPhone ? ['phone'] : []);
const stableId: Clue = ({ isPhone, stableIds }) => (isPhone ? [] : stableIds);
const name: Clue = marks => {
  const distinct = distinctName(marks);
  return distinct && !marks.isPhone ? [distinct] : [];
};
const address: Clue = ({ ip }) => [ip];

function both(first: Clue, second: Clue): Clue {
  return marks => first(marks).flatMap(one => second(marks).map(other => `${one} ${other}`));
}

/** Strongest first. The pairs tell apart clones, and the two interfaces of one machine. */
const CLUES = [
  thisPhone,
  both(stableId, name),
  both(stableId, address),
  stableId,
  both(name, address),
  name,
];

/** The known device that each sighting is, where it is one. No device is matched twice. */
export function matchSightings(known: readonly Device[], sightings: readonly Sighting[]): Matches {
  const matches = matchByIdOrName(known, sightings);
  const byAddress = groupedBy(address, unmatched(known, matches));
  for (const sighting of sightings.filter(each => !matches.has(each))) {
    const holders = byAddress.get(sighting.ip) ?? [];
    const possible = holders.filter(device => !isAnotherDevice(device, sighting));
    const latest = possible.sort(byLastPresence).at(-1);
    if (latest) matches.set(sighting, latest);
  }
  return matches;
}

/** Only the matches that rest on more than an address. A key that several share decides nothing. */
export function matchByIdOrName(known: readonly Device[], sightings: readonly Sighting[]): Matches {
  const matches: Matches = new Map();
  const devicesLeft = new Set(known);
  const sightingsLeft = new Set(sightings);
  for (const clue of CLUES) {
    const devicesByKey = groupedBy(clue, devicesLeft);
    for (const [key, [sighting, rival]] of groupedBy(clue, sightingsLeft)) {
      if (!sighting || rival || matches.has(sighting)) continue;
      const [device, another] = (devicesByKey.get(key) ?? []).filter(
        each => devicesLeft.has(each) && !idsConflict(each.stableIds, sighting.stableIds),
      );
      if (!device || another) continue;
      matches.set(sighting, device);
      devicesLeft.delete(device);
      sightingsLeft.delete(sighting);
    }
  }
  return matches;
}

export function unmatched(known: readonly Device[], matches: Matches): Device[] {
  const matched = new Set(matches.values());
  return known.filter(device => !matched.has(device));
}

function groupedBy<Item extends Marks>(clue: Clue, items: Iterable<Item>): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of clue(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
