import type { BannerOptions, Banner as RawBanner } from 'lanterm-engine/client/Engine';
import type { ErrorKind } from 'lanterm-engine/client/EngineError';
import { isHttpPort, isTlsPort } from '../../net/ports/portRoles';
import { hostAndPort } from '../../net/typedTarget';
import { errorKind } from '../outcome';
import type { Run } from '../Run';
import type { BannerResult } from './Banner';
import { parseBanner } from './parseBanner';

const TIMEOUT_MS = 1500;
// More than is kept, since the Server header may follow long ones.
const MAX_BYTES = 4096;
// A server that greets then waits for the client, so only a pause shows that it has finished.
const GREETING_PAUSE_MS = 250;

const PLAIN_HOST_NAME = /^[\w.-]{1,253}$/;

const RESULTS_OF_ERRORS: Partial<Record<ErrorKind, BannerResult>> = {
  refused: { status: 'closed' },
  timedOut: { status: 'filtered' },
  hostUnreachable: { status: 'filtered' },
  connectionLost: { status: 'silent' },
  tlsFailed: { status: 'tlsFailed' },
};

export interface BannerTarget {
  ip: string;
  port: number;
  /** The name to ask the server for, where it serves several. */
  hostname?: string;
}

export async function readBanner(run: Run, target: BannerTarget): Promise<BannerResult> {
  const options = { ...requestFor(target), maxBytes: MAX_BYTES, timeoutMs: TIMEOUT_MS };
  let startedAtMs = 0;
  const read = (changes?: Partial<BannerOptions>) =>
    run.call(engine => {
      // Any wait for a free socket is over by now, and is not the server's time.
      startedAtMs = run.uptimeMs();
      return engine.readBanner(target.ip, target.port, { ...options, ...changes });
    });

  const result = await read().then(resultOf, resultOfError);
  const timeoutMs = Math.floor(startedAtMs + TIMEOUT_MS - run.uptimeMs());
  if (result.status !== 'tlsFailed' || timeoutMs <= 0) return result;

  // Home labs also run plain HTTP or SSH on ports that usually speak TLS.
  const plain = await read({ tls: false, timeoutMs }).then(resultOf, resultOfError);
  return plain.status === 'read' ? plain : result;
}

function resultOf(raw: RawBanner): BannerResult {
  if (raw.data === '' && !raw.certificate) return { status: 'silent' };
  return { status: 'read', banner: parseBanner(raw) };
}

function resultOfError(error: unknown): BannerResult {
  const result = RESULTS_OF_ERRORS[errorKind(error)];
  if (!result) throw error;
  return result;
}

/** Only HTTP and TLS ports are written to, and no printer port is either. */
function requestFor({ ip, port, hostname = '' }: BannerTarget): Partial<BannerOptions> {
  // A device chooses its own name, and must not be able to add lines to the request with it.
  const serverName = PLAIN_HOST_NAME.test(hostname) ? hostname : undefined;
  const tls = isTlsPort(port);
  if (!isHttpPort(port)) return { tls, serverName, quietMs: GREETING_PAUSE_MS };

  const withoutZone = ip.replace(/%.*/, '');
  const host = hostAndPort(serverName ?? withoutZone, port).replace(/:(80|443)$/, '');
  const send = `HEAD / HTTP/1.1\r\nHost: ${host}\r\nConnection: close\r\n\r\n`;
  return { tls, serverName, send };
}
