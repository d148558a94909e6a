import { randomBytes } from 'node:crypto';
import { appendFileSync, existsSync, mkdirSync, mkdtempSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { utils, type AuthContext, type ParsedKey, type PublicKeyAuthContext } from 'ssh2';

/** The one user of a demo SSH server. */
export class Account {
  /** Random, because it opens a real shell on this computer. */
  readonly password = randomBytes(8).toString('hex');
  readonly home = mkdtempSync(path.join(tmpdir(), 'lanterm-demo-'));
  private readonly keysFile = path.join(this.home, '.ssh', 'authorized_keys');

  constructor(
    readonly username: string,
    readonly hostname: string,
  ) {}

  admits(login: AuthContext): boolean {
    if (login.username !== this.username) return false;
    if (login.method === 'password') return login.password === this.password;
    return login.method === 'publickey' && this.admitsKey(login);
  }

  authoriseKey(publicKey: string): void {
    mkdirSync(path.dirname(this.keysFile), { recursive: true, mode: 0o700 });
    appendFileSync(this.keysFile, `${publicKey}\n`, { mode: 0o600 });
  }

  remove(): Promise<void> {
    // A program that was just hung up on may still be saving its files.
    return rm(this.home, { recursive: true, force: true, maxRetries: 3 });
  }

  private admitsKey({ key, blob, signature, hashAlgo }: PublicKeyAuthContext): boolean {
    const known = this.authorisedKeys().find(each => each.getPublicSSH().equals(key.data));
    if (!known) return false;
    // Without a signature, the client only asks whether this key would do.
    if (!signature) return true;
    return blob !== undefined && known.verify(blob, signature, hashAlgo) === true;
  }

  private authorisedKeys(): ParsedKey[] {
    if (!existsSync(this.keysFile)) return [];
    return readFileSync(this.keysFile, 'utf8')
      .split('\n')
      .map(line => utils.parseKey(line))
      .filter((key): key is ParsedKey => !(key instanceof Error));
  }
}
