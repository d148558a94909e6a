import type { Modifiers } from './sequences';

export type Hold = 'off' | 'once' | 'locked';

const AFTER_TAP: Record<Hold, Hold> = { off: 'once', once: 'locked', locked: 'off' };
const AFTER_KEY: Record<Hold, Hold> = { off: 'off', once: 'off', locked: 'locked' };

/** The bar's Ctrl and Alt. One tap holds for the next key, and a second until a third. */
export class StickyModifiers {
  holds: Record<keyof Modifiers, Hold> = { ctrl: 'off', alt: 'off' };
  private readonly listeners: (() => void)[] = [];

  onChange(listener: () => void): void {
    this.listeners.push(listener);
  }

  tap(name: keyof Modifiers): void {
    this.set({ ...this.holds, [name]: AFTER_TAP[this.holds[name]] });
  }

  /** Gives what is held for the key that is being pressed, and lets go of what is not locked. */
  take(): Modifiers {
    const { ctrl, alt } = this.holds;
    this.set({ ctrl: AFTER_KEY[ctrl], alt: AFTER_KEY[alt] });
    return { ctrl: ctrl !== 'off', alt: alt !== 'off' };
  }

  clear(): void {
    this.set({ ctrl: 'off', alt: 'off' });
  }

  private set(holds: StickyModifiers['holds']): void {
    this.holds = holds;
    this.listeners.forEach(listener => listener());
  }
}
