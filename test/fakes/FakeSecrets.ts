/** A keychain in memory. Like the real one, it prompts for a locked item and for no other. */
export class FakeSecrets {
  items = new Map<string, { value: string; locked: boolean }>();
  /** The reason shown by each biometric prompt so far. */
  prompts = [];
  userUnlocks = true;
  hasPasscode = true;
  /** Every change after this many fails, as in an app that has died. */
  writesLeft = Infinity;

  async read(name, reason) {
    const item = this.items.get(name);
    if (!item) return { kind: 'missing' };
    if (item.locked) this.prompts.push(reason);
    if (item.locked && !this.userUnlocks) return { kind: 'cancelled' };
    return { kind: 'found', value: item.value };
  }

  async write(name, value, { locked }) {
    if (locked && !this.hasPasscode) return { kind: 'noPasscode' };
    this.items.delete(name);
    if (this.writesLeft-- <= 0) return { kind: 'failed', message: 'The keychain is unavailable.' };
    this.items.set(name, { value, locked });
    return { kind: 'saved' };
  }

  async remove(name) {
    if (this.writesLeft-- <= 0) throw new Error('The keychain is unavailable.');
    this.items.delete(name);
  }

  async names() {
    return [...this.items.keys()];
  }
}
