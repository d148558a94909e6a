import type { DeviceSummary } from '../devices/DeviceSummary';
import { inRange } from '../devices/merge/inRange';
import type { ScanReport } from '../devices/scanning/ScanHistory';
import { RULE_PORTS } from '../devices/type/ruleTable';
import { QUICK_PORTS } from '../scan/sweep';

export const CHANGE_KINDS = ['new', 'back', 'gone', 'moved', 'opened', 'closed'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export type Change = { device: DeviceSummary } & (
  | { kind: 'new' | 'back' | 'gone' }
  | { kind: 'moved'; from: string }
  | { kind: 'opened' | 'closed'; ports: number[] }
);

/** How many devices, or for `opened` and `closed` how many ports. */
export type ChangeCounts = Partial<Record<ChangeKind, number>>;

type Snapshot = Pick<ScanReport, 'devices' | 'range' | 'startedAt' | 'status'>;

/** Any other port in a snapshot comes from a port scan, and may have been open all along. */
const PORTS_OF_EVERY_SCAN = new Set([...QUICK_PORTS, ...RULE_PORTS]);

/** What changed from one scan to a later one, in the order of `CHANGE_KINDS`. */
export function changesBetween(earlier: Snapshot, later: Snapshot): Change[] {
  const earlierById = new Map(earlier.devices.map(device => [device.id, device]));
  const changes = later.devices.flatMap((device): Change[] => {
    const before = earlierById.get(device.id);
    if (before) return changesOf(before, device);
    return [{ kind: device.firstSeen < earlier.startedAt ? 'back' : 'new', device }];
  });
  for (const device of goneBetween(earlier, later)) changes.push({ kind: 'gone', device });
  return CHANGE_KINDS.flatMap(kind => changes.filter(change => change.kind === kind));
}

export function countChanges(changes: Change[]): ChangeCounts {
  const counts: ChangeCounts = {};
  for (const change of changes) {
    const size = 'ports' in change ? change.ports.length : 1;
    counts[change.kind] = (counts[change.kind] ?? 0) + size;
  }
  return counts;
}

function changesOf(before: DeviceSummary, device: DeviceSummary): Change[] {
  const opened = portsOnlyIn(device, before);
  const closed = portsOnlyIn(before, device);
  const changes: Change[] = [];
  if (before.ip !== device.ip) changes.push({ kind: 'moved', device, from: before.ip });
  if (opened.length > 0) changes.push({ kind: 'opened', device, ports: opened });
  if (closed.length > 0) changes.push({ kind: 'closed', device, ports: closed });
  return changes;
}

function portsOnlyIn(one: DeviceSummary, other: DeviceSummary): number[] {
  return one.openPorts.filter(
    port => PORTS_OF_EVERY_SCAN.has(port) && !other.openPorts.includes(port),
  );
}

function goneBetween(earlier: Snapshot, later: Snapshot): DeviceSummary[] {
  if (later.status !== 'completed') return [];
  const ids = new Set(later.devices.map(({ id }) => id));
  // A device that the user removed comes back under a new id, without having been away.
  const newcomers = later.devices.filter(({ firstSeen }) => firstSeen > earlier.startedAt);
  const refound = new Set(newcomers.map(placeAndName));
  return earlier.devices.filter(
    device =>
      !ids.has(device.id) && !refound.has(placeAndName(device)) && inRange(later.range, device.ip),
  );
}

function placeAndName({ ip, hostname }: DeviceSummary): string {
  return [ip, hostname].join(' ');
}
