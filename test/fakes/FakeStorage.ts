/** Storage in memory. Hand the same one to a second app to restart it. */
export class FakeStorage {
  /** Every change after this many fails, as on a full disk or in an app that has died. */
  writesLeft = Infinity;
  readable = true;
  bytesWritten = 0;
  recordsRead = 0;
  private databases = new Map<string, Map<string, string>>();

  open(name) {
    if (!this.databases.has(name)) this.databases.set(name, new Map());
    const rows = this.databases.get(name);
    return {
      getAllKeys: () => this.read(() => [...rows.keys()]),
      getMany: keys =>
        this.read(() => {
          this.recordsRead += keys.length;
          return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
        }),
      setMany: entries =>
        this.change(() => {
          for (const [key, text] of Object.entries<string>(entries)) {
            rows.set(key, text);
            this.bytesWritten += text.length;
          }
        }),
      removeMany: keys => this.change(() => keys.forEach(key => rows.delete(key))),
      clear: () => this.change(() => rows.clear()),
    };
  }

  contents(name) {
    return Object.fromEntries(this.databases.get(name) ?? []);
  }

  /** Every database that holds anything, by name. */
  everything() {
    const filled = [...this.databases].filter(([, rows]) => rows.size > 0);
    return Object.fromEntries(filled.map(([name]) => [name, this.contents(name)]));
  }

  private async read(action) {
    if (!this.readable) throw new Error('disk I/O error');
    return action();
  }

  private async change(action) {
    if (this.writesLeft <= 0) throw new Error('database or disk is full');
    this.writesLeft -= 1;
    action();
  }
}
