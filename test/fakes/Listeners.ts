/** The subscribers of a fake. */
export class Listeners {
  private listeners = new Set<(value?: unknown) => void>();

  add = listener => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  tell(value?) {
    [...this.listeners].forEach(listener => listener(value));
  }
}
