import type { Cancel } from './Cancel';

export interface Clock {
  /** Milliseconds since 1970. The user can set this clock, so it can jump either way. */
  now(): number;
  /** Milliseconds since some fixed moment. It never jumps, so durations are measured with it. */
  uptimeMs(): number;
  after(delayMs: number, callback: () => void): Cancel;
  sleep(delayMs: number): Promise<void>;
}
