import type { Clock } from '../../src/platform/Clock';

const FRAME_MS = 16;

/** A clock whose timers fire only once a frame, as a phone's do. */
export function frameClock(clock: Clock): Clock {
  const after: Clock['after'] = (delayMs, callback) => {
    const nowMs = clock.uptimeMs();
    const frameAtMs = Math.ceil((nowMs + delayMs) / FRAME_MS) * FRAME_MS;
    return clock.after(frameAtMs - nowMs, callback);
  };
  return { ...clock, after, sleep: delayMs => new Promise(resolve => after(delayMs, resolve)) };
}
