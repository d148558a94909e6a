import { readFileSync } from 'node:fs';
import { makeFolder } from '../isolation';
import { run } from '../run';

export type KeyType = 'ed25519' | 'ecdsa' | 'rsa';

export interface SshKey {
  /** The private key's file. */
  path: string;
  privateKey: string;
  /** One line, as in authorized_keys. */
  publicKey: string;
  /** `SHA256:…`, as `ssh-keygen -l` prints it. */
  fingerprint: string;
}

/** A new key from ssh-keygen, for a host or a user. */
export async function generateKey(type: KeyType = 'ed25519'): Promise<SshKey> {
  const path = `${makeFolder('key')}/${type}`;
  await run('ssh-keygen', '-q', '-t', type, '-N', '', '-C', 'test', '-f', path);
  return {
    path,
    privateKey: readFileSync(path, 'utf8'),
    publicKey: readFileSync(`${path}.pub`, 'utf8').trim(),
    fingerprint: await fingerprintOf(`${path}.pub`),
  };
}

export async function fingerprintOf(publicKeyFile: string): Promise<string> {
  const [, fingerprint] = (await run('ssh-keygen', '-l', '-f', publicKeyFile)).split(' ');
  return fingerprint!;
}
