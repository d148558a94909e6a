import type { Host } from '../Host';
import { makeFolder } from '../isolation';
import { run, script } from '../run';
import { listenAddress, SOCAT_READY } from '../tcpServers';
import { fingerprintOf } from './generateKey';
import type { SshServer } from './SshServer';

/** TinySSH lets users in by Ed25519 key only. */
export async function startTinySsh(host: Host, { port = 22 } = {}): Promise<SshServer> {
  const keys = `${makeFolder('tinyssh')}/keys`;
  await run(...script(`tinysshd-makekey ${keys}`, `tinysshd-printkey ${keys} >${keys}.pub`));
  const fingerprint = await fingerprintOf(`${keys}.pub`);

  const session = `EXEC:tinysshd -v ${keys},nofork`;
  const listener = host.spawn('socat', '-d', '-d', listenAddress(port), session);
  await listener.waitForLog(SOCAT_READY);
  return { port, fingerprint, log: () => listener.log(), stop: () => listener.stop() };
}
