import { UNPRIVILEGED } from '../harness/isolation';
import { run } from '../harness/run';

export const HEADLESS_SCAN = [...UNPRIVILEGED, 'npm', 'run', '-s', 'scan', '--'] as const;

/** What the headless scan reports when a user without privilege runs it on the test LAN. */
export async function headlessJson(...flags: string[]) {
  return JSON.parse(await run(...HEADLESS_SCAN, '--interface', 'lab0', '--json', ...flags));
}
