import type { SshConnectResult, SshOptions } from 'lanterm-engine/client/Engine';
import { EngineError, isEngineError, type ErrorKind } from 'lanterm-engine/client/EngineError';
import { resolveHost } from '../net/resolveHost';
import type { Clock } from '../platform/Clock';
import { REPLY_LIMIT_MS } from './Dialogue';
import type { LoginContext } from './LoginContext';

const KEEPALIVE_MS = 15_000;
const RETRY_PAUSE_MS = 500;
/** How long one address of a name is waited for, before the next is tried beside it. */
const HEAD_START_MS = 2000;
const NOBODY_THERE: ErrorKind[] = ['refused', 'hostUnreachable', 'networkDown', 'timedOut'];

/** Where to connect, and what to accept there. */
export interface Terms extends Pick<SshOptions, 'trustedKey' | 'allowOldAlgorithms'> {
  /** A name or an address. */
  address: string;
}

export type Reached = SshConnectResult & { ip: string };

/** A server that cannot be used has answered too, and its name's other addresses are no better. */
type Answer = Reached | { kind: 'unusable'; error: unknown };

/** Looks the host up and shakes hands with it, all within the time limit. */
export async function reachHost(context: LoginContext, terms: Terms): Promise<Reached> {
  const { clock, dialogue, engine } = context;
  const deadline = clock.uptimeMs() + REPLY_LIMIT_MS;
  const ips = await dialogue.wait(() => resolveHost(engine, terms.address));
  if (ips.length === 0) throw new EngineError('noSuchName');

  for (;;) {
    try {
      const answer = await firstAnswer(context, ips, ip =>
        shakeHands(context, terms, ip, deadline),
      );
      if (answer.kind === 'unusable') throw answer.error;
      return answer;
    } catch (error) {
      // The system gives up on a neighbour after three seconds, too soon for one that dozes.
      if (!isEngineError(error, 'hostUnreachable')) throw error;
      await dialogue.wait(() => clock.sleep(RETRY_PAUSE_MS));
    }
  }
}

/** If no address answers, this rejects as the first one did. */
async function firstAnswer(
  { clock, dialogue }: LoginContext,
  ips: string[],
  attempt: (ip: string) => Promise<Answer>,
): Promise<Answer> {
  const attempts: Promise<Answer>[] = [];
  for (const ip of ips) {
    const answer = await dialogue.wait(() => {
      attempts.push(attempt(ip));
      return withinHeadStart(clock, Promise.any(attempts));
    });
    if (answer) return answer;
  }
  return dialogue.wait(() =>
    Promise.any(attempts).catch(({ errors }: AggregateError) => Promise.reject(errors[0])),
  );
}

/** Gives nothing once the head start is over, or as soon as no answer can come. */
function withinHeadStart(clock: Clock, answer: Promise<Answer>): Promise<Answer | undefined> {
  return new Promise(resolve => {
    const moveOn = (): void => resolve(undefined);
    const stopTimer = clock.after(HEAD_START_MS, moveOn);
    void answer.then(resolve, moveOn).finally(stopTimer);
  });
}

async function shakeHands(
  { clock, engine, host, dialogue }: LoginContext,
  { trustedKey, allowOldAlgorithms }: Terms,
  ip: string,
  deadline: number,
): Promise<Answer> {
  const timeoutMs = Math.ceil(deadline - clock.uptimeMs());
  if (timeoutMs <= 0) throw new EngineError('timedOut');
  const options = { ip, port: host.port, trustedKey, allowOldAlgorithms, timeoutMs };
  try {
    const result = await engine.sshConnect({ ...options, keepaliveMs: KEEPALIVE_MS });
    if (result.kind === 'connected') dialogue.adopt(result.connection);
    return { ...result, ip };
  } catch (error) {
    if (isEngineError(error, ...NOBODY_THERE)) throw error;
    return { kind: 'unusable', error };
  }
}
