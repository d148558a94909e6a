import { existsSync, mkdtempSync, chmodSync, readFileSync, readlinkSync } from 'node:fs';

/** Made by test/lan/isolate, in memory, and gone when the run ends. */
const RUN_FOLDER = '/run/lan';

/**
 * Put this before a command to run it as `nobody`, with no capabilities. The command starts
 * in a read-only view of the checkout, so name the project's files by relative paths.
 */
export const UNPRIVILEGED = [
  'setpriv',
  '--reuid=65534',
  '--regid=65534',
  '--clear-groups',
  '--inh-caps=-all',
  '--no-new-privs',
  'env',
  '--ignore-environment',
  `--chdir=${RUN_FOLDER}/checkout`,
  `HOME=${RUN_FOLDER}/tmp`,
  `TMPDIR=${RUN_FOLDER}/tmp`,
  `PATH=${RUN_FOLDER}/checkout/node_modules/.bin:${RUN_FOLDER}/node/bin:/usr/bin:/usr/sbin`,
] as const;

export function assertIsolated(): void {
  const marker = `${RUN_FOLDER}/isolated`;
  const isolated =
    existsSync(marker) && readFileSync(marker, 'utf8').trim() === readlinkSync('/proc/self/ns/net');
  if (!isolated) {
    throw new Error('The test LAN runs only inside test/lan/isolate. Use `npm run test:lan`.');
  }
}

/** A new folder that the phone and every host see under the same path. */
export function makeFolder(name: string): string {
  assertIsolated();
  const folder = mkdtempSync(`${RUN_FOLDER}/${name}-`);
  chmodSync(folder, 0o755);
  return folder;
}
