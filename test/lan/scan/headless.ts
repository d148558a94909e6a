import { UNPRIVILEGED } from '../harness/isolation';
import { run } from '../harness/run';

const NPM_SCAN = ['npm', 'run', '-s', 'scan', '--'] as const;

export const HEADLESS_SCAN = [...UNPRIVILEGED, ...NPM_SCAN] as const;

/** What the headless scan reports when a user without privilege runs it on the test LAN. */
export async function headlessJson(flags: string[] = [], { jit = true } = {}) {
  const env = ['env', `NODE_OPTIONS=${jit ? '' : '--jitless'}`];
  const scan = [...NPM_SCAN, '--interface', 'lab0', '--json', ...flags];
  return JSON.parse(await run(...UNPRIVILEGED, ...env, ...scan));
}
