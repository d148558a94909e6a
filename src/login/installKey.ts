import type { SshConnection } from 'lanterm-engine/client/Engine';
import type { SshKey } from '../hosts/SshKey';
import { connectTrusted } from './connectTrusted';
import { REPLY_LIMIT_MS } from './Dialogue';
import { failed, refused } from './failures';
import { installScript } from './installScript';
import { connectAndAuthenticate, privateKeyOf, unlock } from './loginSteps';
import type { LoginContext } from './LoginContext';
import type { Terms } from './reachHost';

export interface Installed {
  kind: 'installed';
}

/** Logs in as usual, adds the key, and switches the host over once the key has been seen to work. */
export async function installKey(context: LoginContext, key: SshKey): Promise<Installed> {
  const unlocked = await unlock(context);
  const privateKey = privateKeyOf(key.id, unlocked);
  const { connection, terms } = await connectAndAuthenticate(context, unlocked);
  await append(context, connection, key);
  await prove(context, terms, privateKey);

  const switched = await context.hosts.saved.switchToKey(context.host.id, key.id, unlocked);
  if (switched.kind !== 'done') throw refused(switched);
  return { kind: 'installed' };
}

async function append(
  { dialogue }: LoginContext,
  connection: SshConnection,
  key: SshKey,
): Promise<void> {
  dialogue.begin('installingKey');
  // The login shell may be fish or csh, so all that it has to understand is `sh`.
  const options = { stdin: installScript(key), timeoutMs: REPLY_LIMIT_MS };
  const { exitStatus, stdout, stderr } = await dialogue.wait(() => connection.exec('sh', options));
  if (exitStatus === 0) return;
  const said = stderr.trim() || stdout.trim();
  throw failed('The key could not be added.', said || 'The server gave no reason.');
}

async function prove(context: LoginContext, terms: Terms, privateKey: string): Promise<void> {
  const { dialogue, host } = context;
  dialogue.begin('provingKey');
  const { connection } = await connectTrusted(context, terms);
  const reply = await dialogue.reply(() => connection.authKey(host.username, privateKey));
  if (reply.kind === 'success' || (reply.kind === 'failure' && reply.partialSuccess)) return;
  throw failed(
    'The server does not accept the key.',
    'It was added, but key logins may be turned off there, or others may be able to write to your home folder. The host logs in as before.',
  );
}
