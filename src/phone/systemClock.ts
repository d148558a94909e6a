import type { Clock } from '../platform/Clock';

// React Native has this global, but its types leave it out.
declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => Date.now(),
  uptimeMs: () => performance.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  sleep: delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
};
