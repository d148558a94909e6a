import type { Host } from '../Host';
import { run } from '../run';
import { generateKey } from './generateKey';
import type { SshServer } from './SshServer';

export interface DropbearSpec {
  port?: number;
  /** Further arguments, such as `-B` to let in a user with an empty password. */
  args?: string[];
}

export async function startDropbear(host: Host, spec: DropbearSpec = {}): Promise<SshServer> {
  const { port = 22, args = [] } = spec;
  const { path, fingerprint } = await generateKey();
  const keyFile = `${path}.dropbear`;
  await run('dropbearconvert', 'openssh', 'dropbear', path, keyFile);

  const dropbear = host.spawn('dropbear', '-F', '-E', '-r', keyFile, '-p', `${port}`, ...args);
  await dropbear.waitForLog('Not backgrounding');
  return { port, fingerprint, log: () => dropbear.log(), stop: () => dropbear.stop() };
}
