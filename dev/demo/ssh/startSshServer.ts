import { createHash } from 'node:crypto';
import { Server, utils, type AuthContext, type Connection } from 'ssh2';
import { listenOnLoopback, type LoopbackServer } from '../listenOnLoopback';
import { Account } from './Account';
import { serveSession } from './serveSession';

export interface SshServerOptions {
  username?: string;
  /** Shown in the shell's prompt. */
  hostname?: string;
  /** What follows `SSH-2.0-` in its banner. */
  software?: string;
}

export interface LoginAttempt {
  username: string;
  method: string;
  accepted: boolean;
}

export interface SshServer extends LoopbackServer {
  username: string;
  password: string;
  /** A temporary folder, removed by `stop`. */
  home: string;
  /** Every password and key that a client has offered, in order. */
  loginAttempts: LoginAttempt[];
  /** Of the current host key, as `SHA256:…`. */
  fingerprint(): string;
  /** Adds a line to `~/.ssh/authorized_keys`. */
  authoriseKey(publicKey: string): void;
  replaceHostKey(): void;
}

/** An SSH server on 127.0.0.1 that opens a real shell on this computer. */
export async function startSshServer(options: SshServerOptions = {}): Promise<SshServer> {
  const { username = 'demo', hostname = 'demo', software = 'OpenSSH_9.6' } = options;
  const account = new Account(username, hostname);
  const loginAttempts: LoginAttempt[] = [];
  let hostKey = utils.generateKeyPairSync('ed25519');

  function judge(login: AuthContext): void {
    const accepted = account.admits(login);
    if (isAttempt(login, accepted)) {
      loginAttempts.push({ username: login.username, method: login.method, accepted });
    }
    if (accepted) login.accept();
    else login.reject(['publickey', 'password']);
  }

  function serve(client: Connection): void {
    client.on('error', () => client.end());
    client.on('authentication', judge);
    client.on('session', accept => serveSession(accept(), account));
  }

  const listener = await listenOnLoopback(socket => {
    new Server({ hostKeys: [hostKey.private], ident: software }, serve).injectSocket(socket);
  });

  return {
    ...listener,
    username,
    password: account.password,
    home: account.home,
    loginAttempts,
    fingerprint: () => fingerprintOf(hostKey.public),
    authoriseKey: publicKey => account.authoriseKey(publicKey),
    replaceHostKey() {
      hostKey = utils.generateKeyPairSync('ed25519');
    },
    async stop() {
      await listener.stop();
      await account.remove();
    },
  };
}

/** A client first asks which methods there are, and whether a key is worth signing with. */
function isAttempt(login: AuthContext, accepted: boolean): boolean {
  const willSignNext = login.method === 'publickey' && !login.signature && accepted;
  return login.method !== 'none' && !willSignNext;
}

function fingerprintOf(publicKey: string): string {
  const [, key = ''] = publicKey.split(' ');
  const digest = createHash('sha256').update(key, 'base64').digest('base64');
  return `SHA256:${digest.replace(/=+$/, '')}`;
}
