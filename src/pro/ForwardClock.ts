import { z } from 'zod';
import type { Clock } from '../platform/Clock';

export const readingSchema = z.object({ ms: z.number(), aheadOfPhoneMs: z.number() });

export type Reading = z.infer<typeof readingSchema>;

/** The store's time, as well as the phone can tell. Turning the phone's clock back does not move it. */
export class ForwardClock {
  private last: Reading = { ms: 0, aheadOfPhoneMs: 0 };
  private lastUptimeMs = 0;

  constructor(private readonly phone: Clock) {}

  read(): Reading {
    const phoneMs = this.phone.now();
    // Uptime cannot be set, but stands still while the phone sleeps, so the later of the two counts.
    const byUptime = this.last.ms + this.phone.uptimeMs() - this.lastUptimeMs;
    this.set(Math.max(byUptime, phoneMs + this.last.aheadOfPhoneMs));
    return this.last;
  }

  set(ms: number): void {
    this.resume({ ms, aheadOfPhoneMs: ms - this.phone.now() });
  }

  /** Carries on from a reading, such as one saved before the app last closed. */
  resume(reading: Reading): void {
    this.last = reading;
    this.lastUptimeMs = this.phone.uptimeMs();
  }
}
