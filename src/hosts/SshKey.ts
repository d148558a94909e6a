import { z } from 'zod';

/** The private half is in the keychain, under this id. */
export const sshKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  algorithm: z.enum(['ed25519', 'ecdsa', 'rsa']),
  publicKey: z.string(),
  fingerprint: z.string(),
  createdAt: z.iso.datetime(),
});

export type SshKey = z.infer<typeof sshKeySchema>;

export const ALGORITHM_NAMES: Record<SshKey['algorithm'], string> = {
  ed25519: 'Ed25519',
  ecdsa: 'ECDSA',
  rsa: 'RSA',
};

/** Takes the protocol's name for a kind of key, such as `ecdsa-sha2-nistp256`. */
export function algorithmOf(wireName: string): SshKey['algorithm'] {
  if (wireName.includes('ed25519')) return 'ed25519';
  return wireName.includes('ecdsa') ? 'ecdsa' : 'rsa';
}

/** The line for `authorized_keys`. People paste it into shell commands, so its comment is plain. */
export function publicKeyLine({ publicKey, name }: SshKey): string {
  const comment = name.match(/[\w@.]+/g)?.join('-') ?? 'Lanterm';
  return `${publicKey} ${comment}`;
}
