import type { HostKey, SshConnection } from 'lanterm-engine/client/Engine';
import { isEngineError } from 'lanterm-engine/client/EngineError';
import type { Host } from '../hosts/Host';
import { oneLine } from '../net/networkText';
import { cancelled, failed } from './failures';
import type { LoginContext } from './LoginContext';
import { reachHost, type Reached, type Terms } from './reachHost';

const OLD_ALGORITHM = /sha1|cbc|^ssh-rsa$/;

export interface TrustedConnection {
  connection: SshConnection;
  /** Lead to the same server again, without a question. */
  terms: Terms;
}

/** Connects to a server whose key the user trusts, asking them whatever that takes. */
export async function connectTrusted(
  context: LoginContext,
  terms: Terms = savedTerms(context.host),
): Promise<TrustedConnection> {
  let reached: Reached;
  try {
    reached = await reachHost(context, terms);
  } catch (error) {
    if (terms.allowOldAlgorithms || !(await allowsOldAlgorithms(context, error))) throw error;
    return connectTrusted(context, { ...terms, allowOldAlgorithms: true });
  }

  // A name may stand for several machines, and the user has judged the key of this one.
  const sameServer = { ...terms, address: reached.ip };
  if (reached.kind === 'connected') return { connection: reached.connection, terms: sameServer };
  await askForTrust(context, reached.hostKey, terms.trustedKey);
  return connectTrusted(context, { ...sameServer, trustedKey: reached.hostKey });
}

function savedTerms(host: Host): Terms {
  const { knownHostKey: fingerprint, knownHostKeyAlgorithm: algorithm = '' } = host;
  return {
    address: host.host,
    trustedKey: fingerprint === undefined ? undefined : { fingerprint, algorithm },
    allowOldAlgorithms: host.allowOldAlgorithms,
  };
}

async function askForTrust(
  { dialogue, hosts, host }: LoginContext,
  hostKey: HostKey,
  trustedKey: HostKey | undefined,
): Promise<void> {
  if (!trustedKey) {
    if (!(await dialogue.confirm({ kind: 'hostKeyUnknown', hostKey }))) throw cancelled();
  } else if (!(await dialogue.confirm({ kind: 'hostKeyChanged', hostKey, trustedKey }))) {
    throw failed('Connection blocked.', 'The host key has changed. No password or key was sent.');
  }
  await hosts.saved.trustHostKey(host.id, hostKey);
}

async function allowsOldAlgorithms(context: LoginContext, error: unknown): Promise<boolean> {
  if (!isEngineError(error, 'noCommonAlgorithm')) return false;
  const offered = error.offered.map(name => oneLine(name));
  if (!offered.some(name => OLD_ALGORITHM.test(name))) return false;

  const allowed = await context.dialogue.confirm({ kind: 'oldAlgorithms', offered });
  if (allowed) await context.hosts.saved.allowOldAlgorithms(context.host.id);
  return allowed;
}
