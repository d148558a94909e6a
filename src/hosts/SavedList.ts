import { makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { Collection } from '../storage/Collection';

/** A collection's records, oldest first. A change shows only once it has been saved. */
export class SavedList<T extends { id: string; createdAt: string }> {
  all: T[] = [];
  private readonly inTurn = pLimit(1);

  constructor(private readonly collection: Collection<T>) {
    makeObservable(this, { all: observableRef });
  }

  find(id: string | undefined): T | undefined {
    return this.all.find(record => record.id === id);
  }

  async load(): Promise<void> {
    const records = await this.collection.readAll();
    this.show(records.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)));
  }

  isSurelyEmpty(): Promise<boolean> {
    return this.collection.isSurelyEmpty();
  }

  add(record: T): Promise<boolean> {
    return this.inTurn(async () => {
      const saved = await this.collection.write(record.id, record);
      if (saved) this.show([...this.all, record]);
      return saved;
    });
  }

  update(id: string, changes: Partial<T>): Promise<boolean> {
    return this.inTurn(async () => {
      const before = this.find(id);
      if (!before) return false;
      const after = { ...before, ...changes };
      const saved = await this.collection.write(id, after);
      if (saved) this.show(this.all.map(record => (record === before ? after : record)));
      return saved;
    });
  }

  remove(id: string): Promise<boolean> {
    return this.inTurn(async () => {
      const removed = await this.collection.remove([id]);
      if (removed) this.show(this.all.filter(record => record.id !== id));
      return removed;
    });
  }

  clear(): Promise<void> {
    return this.inTurn(async () => {
      if (await this.collection.clear()) this.show([]);
    });
  }

  private show(records: T[]): void {
    runInAction(() => (this.all = records));
  }
}
