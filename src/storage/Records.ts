import type { Storage } from '../platform/Storage';
import { Collection, type CollectionKind } from './Collection';
import { StorageProblems } from './StorageProblems';

/** The app's storage. Each kind has its own database, so start-up never lists the history. */
export class Records {
  readonly problems = new StorageProblems();

  constructor(private readonly storage: Storage) {}

  collection<T>(kind: CollectionKind<T>): Collection<T> {
    return new Collection(kind, this.storage.open(kind.name), this.problems);
  }
}
