// Imported by name, so that a test's fake timers do not stop the harness.
import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

const POLL_MS = 20;
const PATIENCE_MS = 90_000;

export async function waitUntil(
  what: string,
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await setTimeout(POLL_MS);
  }
}
