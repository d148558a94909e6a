import { createHash, generateKeyPairSync } from 'node:crypto';
import type { Socket } from 'node:net';
import {
  type AuthContext,
  type Connection,
  type ParsedKey,
  Server,
  type ServerConfig,
  type Session,
  utils,
} from 'ssh2';
import type { HostKey, SshOptions } from '../../client/Engine';
import { LOOPBACK, PATIENT_MS, serveTcp } from './loopback';

export const RSA_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 })
  .privateKey.export({ type: 'pkcs1', format: 'pem' })
  .toString();

export interface SshSpec extends Partial<ServerConfig> {
  /** By default everyone is let in. */
  onAuth?(context: AuthContext): void;
  onSession?(session: Session): void;
}

export interface SshServer {
  /** These trust the server's key. */
  options: SshOptions;
  firstClient: Promise<Connection>;
  sockets: Socket[];
}

export function identify(text: string): HostKey {
  const key = utils.parseKey(text) as ParsedKey;
  const hash = createHash('sha256').update(key.getPublicSSH()).digest('base64');
  return { algorithm: key.type, fingerprint: `SHA256:${hash.replace('=', '')}` };
}

export async function serveSsh({ onAuth, onSession, ...config }: SshSpec = {}): Promise<SshServer> {
  const server = new Server({ hostKeys: [RSA_KEY], ...config }, client => {
    client.on('authentication', onAuth ?? (context => context.accept()));
    client.on('session', (accept, reject) => (onSession ? onSession(accept()) : reject()));
    client.on('error', () => client.end());
  });
  const firstClient = new Promise<Connection>(resolve => server.once('connection', resolve));
  const sockets: Socket[] = [];
  const port = await serveTcp(socket => {
    sockets.push(socket.setNoDelay());
    server.injectSocket(socket);
  });
  const options = {
    ip: LOOPBACK,
    port,
    trustedKey: identify(RSA_KEY),
    allowOldAlgorithms: false,
    timeoutMs: PATIENT_MS,
  };
  return { options, firstClient, sockets };
}
