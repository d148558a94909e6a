import pLimit from 'p-limit';
import type { z } from 'zod';
import type { Database } from '../platform/Storage';
import { decodeRecord, encodeRecord } from './recordFormat';
import type { StorageProblems } from './StorageProblems';

const DAMAGED_PREFIX = 'damaged/';

export interface CollectionKind<T> {
  /** The name of its database. It is part of the storage format. */
  name: string;
  /** What the user calls its content, such as "saved hosts". */
  label: string;
  schema: z.ZodType<T>;
}

/**
 * Records of one kind, one key each. Calls take effect in the order in which they were made.
 * None rejects: a failure is shown to the user, and a change answers whether it was saved.
 */
export class Collection<T> {
  /** After a failed read the app holds less than the disk does, so it may not write over it. */
  private unreadable = false;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly kind: CollectionKind<T>,
    private readonly database: Database,
    private readonly problems: StorageProblems,
  ) {}

  /** True only when storage answered and holds nothing of this kind, damaged or whole. */
  isSurelyEmpty(): Promise<boolean> {
    return this.reading(false, async () => (await this.database.getAllKeys()).length === 0);
  }

  async ids(): Promise<string[]> {
    const keys = await this.reading([], () => this.database.getAllKeys());
    return keys.filter(key => !key.startsWith(DAMAGED_PREFIX));
  }

  /** The records in the order of `ids`, without those that are missing or damaged. */
  readMany(ids: string[]): Promise<T[]> {
    return this.reading([], async () => {
      const texts = await this.database.getMany(ids);
      const records: T[] = [];
      for (const id of ids) {
        const text = texts[id];
        if (typeof text !== 'string') continue;
        const record = decodeRecord(text, this.kind.schema);
        if (record === undefined) await this.setAside(id, text);
        else records.push(record);
      }
      return records;
    });
  }

  async read(id: string): Promise<T | undefined> {
    const [record] = await this.readMany([id]);
    return record;
  }

  async readAll(): Promise<T[]> {
    return this.readMany(await this.ids());
  }

  /** Takes pairs of id and record. */
  writeMany(records: [string, T][]): Promise<boolean> {
    const entries = Object.fromEntries(records.map(([id, record]) => [id, encodeRecord(record)]));
    return this.changing(async () => {
      if (this.unreadable) throw new Error('Storage holds records that were not read.');
      await this.database.setMany(entries);
    });
  }

  write(id: string, record: T): Promise<boolean> {
    return this.writeMany([[id, record]]);
  }

  remove(ids: string[]): Promise<boolean> {
    return this.changing(() => this.database.removeMany(ids));
  }

  clear(): Promise<boolean> {
    return this.changing(async () => {
      await this.database.clear();
      this.unreadable = false;
    });
  }

  private async setAside(id: string, text: string): Promise<void> {
    this.problems.report(`Part of your ${this.kind.label} is damaged and has been set aside.`);
    try {
      await this.database.setMany({ [DAMAGED_PREFIX + id]: text });
      await this.database.removeMany([id]);
    } catch {
      this.unreadable = true;
    }
  }

  private async reading<Result>(fallback: Result, read: () => Promise<Result>): Promise<Result> {
    try {
      return await this.inTurn(read);
    } catch {
      this.unreadable = true;
      this.problems.report(`Your ${this.kind.label} could not be read. Restart Lanterm.`);
      return fallback;
    }
  }

  private async changing(change: () => Promise<void>): Promise<boolean> {
    try {
      await this.inTurn(change);
      return true;
    } catch {
      const remedy = this.unreadable ? 'Restart Lanterm.' : 'Free some space on this phone.';
      this.problems.report(`A change to your ${this.kind.label} could not be saved. ${remedy}`);
      return false;
    }
  }
}
