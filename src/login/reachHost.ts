import type { SshConnectResult, SshOptions } from 'lanterm-engine/client/Engine';
import { EngineError } from 'lanterm-engine/client/EngineError';
import { resolveHost } from '../net/resolveHost';
import { REPLY_LIMIT_MS } from './Dialogue';
import { isEngineError } from './failures';
import type { LoginContext } from './LoginContext';

const KEEPALIVE_MS = 15_000;
const RETRY_PAUSE_MS = 500;

/** Where to connect, and what to accept there. */
export interface Terms extends Pick<SshOptions, 'trustedKey' | 'allowOldAlgorithms'> {
  /** A name or an address. */
  address: string;
}

export type Reached = SshConnectResult & { ip: string };

/** Looks the host up and shakes hands with it, all within the time limit. */
export async function reachHost(context: LoginContext, terms: Terms): Promise<Reached> {
  const { clock, dialogue, engine } = context;
  const deadline = clock.uptimeMs() + REPLY_LIMIT_MS;
  const ips = await dialogue.wait(() => resolveHost(engine, terms.address));
  if (ips.length === 0) throw new EngineError('noSuchName');

  for (;;) {
    const errors: EngineError[] = [];
    for (const ip of ips) {
      const timeoutMs = Math.ceil(deadline - clock.uptimeMs());
      if (timeoutMs <= 0) throw new EngineError('timedOut');
      try {
        return await dialogue.wait(() => shakeHands(context, terms, ip, timeoutMs));
      } catch (error) {
        if (!isEngineError(error, 'refused', 'hostUnreachable', 'networkDown')) throw error;
        errors.push(error);
      }
    }
    // The system gives up on a neighbour after three seconds, which is too soon for one that dozes.
    if (errors[0]?.kind !== 'hostUnreachable') throw errors[0];
    await dialogue.wait(() => clock.sleep(RETRY_PAUSE_MS));
  }
}

async function shakeHands(
  { engine, host, dialogue }: LoginContext,
  { trustedKey, allowOldAlgorithms }: Terms,
  ip: string,
  timeoutMs: number,
): Promise<Reached> {
  const result = await engine.sshConnect({
    ip,
    port: host.port,
    trustedKey,
    allowOldAlgorithms,
    timeoutMs,
    keepaliveMs: KEEPALIVE_MS,
  });
  if (result.kind === 'connected') dialogue.adopt(result.connection);
  return { ...result, ip };
}
