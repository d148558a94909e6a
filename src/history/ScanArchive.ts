import { z } from 'zod';
import { deviceSummarySchema, type DeviceSummary } from '../devices/DeviceSummary';
import type { Collection } from '../storage/Collection';
import type { Records } from '../storage/Records';
import { scanRecordSchema, type ScanRecord } from './ScanRecord';

// Android cannot read back a value of 2 MB, which a thousand devices with many ports would reach.
const DEVICES_PER_PART = 64;

const LATEST_KEY = 'latest';

export type Snapshot = ScanRecord & { devices: DeviceSummary[] };

/** Scans in storage. A record is apart from its devices, so that a list of scans reads none. */
export class ScanArchive {
  private readonly scans: Collection<ScanRecord>;
  private readonly parts: Collection<DeviceSummary[]>;
  /** The id of the latest scan, and under each network's id that of its last completed scan. */
  private readonly lastIds: Collection<string>;

  constructor(records: Records) {
    const label = 'scan history';
    const partSchema = z.array(deviceSummarySchema);
    this.scans = records.collection({ name: 'scans', label, schema: scanRecordSchema });
    this.parts = records.collection({ name: 'snapshots', label, schema: partSchema });
    this.lastIds = records.collection({ name: 'lastScans', label, schema: z.string() });
  }

  /** Newest first. One whose record was lost to damage is still among them. */
  async ids(): Promise<string[]> {
    const latest = await this.latestNumber();
    return Array.from({ length: latest }, (_, index) => String(latest - index));
  }

  records(ids: string[]): Promise<ScanRecord[]> {
    return this.scans.readMany(ids);
  }

  async snapshot(id: string): Promise<Snapshot | undefined> {
    const record = await this.scans.read(id);
    if (!record) return undefined;
    const parts = await this.parts.readMany(partKeys(record));
    return { ...record, devices: parts.flat() };
  }

  async lastCompletedOn(networkId: string): Promise<Snapshot | undefined> {
    const id = await this.lastIds.read(networkId);
    const snapshot = id === undefined ? undefined : await this.snapshot(id);
    // The number of a damaged record can be given out again.
    const isThatScan = snapshot?.networkId === networkId && snapshot.status === 'completed';
    return isThatScan ? snapshot : undefined;
  }

  /** Each write comes after what it points to, so the app may die between any two. */
  async save(record: ScanRecord, devices: DeviceSummary[]): Promise<boolean> {
    const parts = partKeys(record).map((key, index): [string, DeviceSummary[]] => {
      const start = index * DEVICES_PER_PART;
      return [key, devices.slice(start, start + DEVICES_PER_PART)];
    });
    if (parts.length > 0 && !(await this.parts.writeMany(parts))) return false;
    if (!(await this.scans.write(record.id, record))) return false;
    const keys = record.status === 'completed' ? [LATEST_KEY, record.networkId] : [LATEST_KEY];
    await this.lastIds.writeMany(keys.map(key => [key, record.id]));
    return true;
  }

  async clear(): Promise<void> {
    await this.lastIds.clear();
    await this.parts.clear();
    await this.scans.clear();
  }

  /** Listing the keys takes longer with every scan, so it is only the last resort. */
  private async latestNumber(): Promise<number> {
    const noted = await this.lastIds.read(LATEST_KEY);
    if (noted === undefined) {
      return (await this.scans.ids()).reduce((most, id) => Math.max(most, Number(id)), 0);
    }
    let latest = Number(noted);
    // The app may have died between storing a record and noting its number.
    while (await this.scans.read(String(latest + 1))) latest += 1;
    return latest;
  }
}

/** Whether no part of it was lost to damage, which would look like devices that had gone. */
export function isWhole({ devices, deviceIds }: Snapshot): boolean {
  return devices.length >= deviceIds.length;
}

function partKeys({ id, deviceIds }: ScanRecord): string[] {
  const length = Math.ceil(deviceIds.length / DEVICES_PER_PART);
  return Array.from({ length }, (_, index) => `${id}/${index}`);
}
