/** One key-value database. Every call rejects when the disk refuses it. */
export interface Database {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Up to 999 entries are written all or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Storage {
  open(name: string): Database;
}
