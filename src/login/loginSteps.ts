import type { Refusal } from '../hosts/Outcome';
import type { Unlocked } from '../hosts/Vault';
import { Authentication, type Credentials } from './Authentication';
import { connectTrusted, type TrustedConnection } from './connectTrusted';
import { failed, refused } from './failures';
import type { LoginContext } from './LoginContext';
import type { LoggedIn } from './LoginResult';

/** The biometric prompt, the connection, the host key, and only then a secret on the wire. */
export async function logIn(context: LoginContext): Promise<LoggedIn> {
  const unlocked = await unlock(context);
  const { connection, typedPassword } = await connectAndAuthenticate(context, unlocked);
  if (typedPassword) await offerToSave(context, typedPassword, unlocked);
  context.dialogue.handOver(connection);
  return { kind: 'loggedIn', connection };
}

export async function unlock({ dialogue, hosts, host }: LoginContext): Promise<Unlocked> {
  const outcome = await dialogue.wait(() => hosts.vault.unlock(`Connect to ${host.label}`));
  if (outcome.kind !== 'done') throw refused(outcome);
  return outcome.value;
}

export async function connectAndAuthenticate(
  context: LoginContext,
  unlocked: Unlocked,
): Promise<TrustedConnection & { typedPassword: string | undefined }> {
  const { dialogue } = context;
  const credentials = credentialsOf(context, unlocked);
  dialogue.begin('connecting');
  const trusted = await connectTrusted(context);
  dialogue.begin('loggingIn');
  const authentication = new Authentication(trusted.connection, dialogue, credentials);
  await authentication.run();
  return { ...trusted, typedPassword: authentication.typedPassword };
}

export function privateKeyOf(keyId: string | undefined, { secrets }: Unlocked): string {
  const privateKey = keyId && secrets[keyId];
  if (privateKey) return privateKey;
  throw failed(
    'The key is not on this phone.',
    'It was deleted, or stayed behind on another phone. Edit the host and choose another.',
  );
}

function credentialsOf({ host }: LoginContext, unlocked: Unlocked): Credentials {
  const { username, authType, keyId, passwordId } = host;
  if (authType === 'key') return { username, privateKey: privateKeyOf(keyId, unlocked) };
  return { username, password: passwordId && unlocked.secrets[passwordId] };
}

/** A host that was saved without a password is meant to ask each time. */
async function offerToSave(
  context: LoginContext,
  typed: string,
  unlocked: Unlocked,
): Promise<void> {
  const { dialogue, hosts, host } = context;
  if (!host.passwordId || unlocked.secrets[host.passwordId] === typed) return;

  let refusal: Refusal | undefined;
  while (await dialogue.confirm({ kind: 'savePassword', refusal })) {
    const outcome = await hosts.saved.replacePassword(host.id, typed, unlocked);
    if (outcome.kind === 'done') return;
    refusal = outcome;
  }
}
