import pLimit from 'p-limit';
import { BurstTimer } from './BurstTimer';
import type { Run } from './Run';

export const QUICK_PORTS = [22, 80, 443, 445, 548, 554, 8080, 62078, 1883, 8009];
export const PROBE_TIMEOUT_MS = 400;
/** Each of these hosts has all of its connections tried together. */
export const HOSTS_AT_ONCE = 32;

export const QUICK_ECHO_MS = 60;
/**
 * One wait for each echo that a silent address gets. The first is short, so that a lost packet
 * costs little. The others outlast a dozing radio and the system's two repeats of an ARP request.
 */
export const ECHO_TIMEOUTS_MS = [QUICK_ECHO_MS, 500, 1500];

/** The question is repeated after a second, and a device may take half a second to answer it. */
export const MDNS_LISTEN_MS = 2000;

// Each new address costs a broadcast, and Wi-Fi drops long bursts of those.
const BURST = { size: 32, gapMs: 10 };

// Android's neighbour table has 1,024 entries, and an empty address keeps one for three seconds.
// That is less than two turns of echoes, so at most twice this many entries are in use.
const ADDRESSES_AT_ONCE = 384;

/** Gives the run a task for each address, at a pace that the phone and the network can bear. */
export async function startPaced<Target>(
  run: Run,
  targets: readonly Target[],
  task: (target: Target) => Promise<void>,
): Promise<void> {
  const limit = pLimit(ADDRESSES_AT_ONCE);
  const timer = new BurstTimer(run, BURST);
  let leftInBurst = BURST.size;
  for (const target of targets) {
    if (leftInBurst <= 0) leftInBurst = await timer.next();
    leftInBurst -= 1;
    run.waitFor(limit(task, target));
  }
}
