import { mindsIdleConnections } from '../../net/ports/portRoles';
import { errorKind } from '../../scan/outcome';
import { probePort } from '../../scan/probes';
import type { Run } from '../../scan/Run';
import { QUICK_PORTS } from '../../scan/sweep';
import type { Job } from '../Job';
import { locate, type Place } from '../locate';

export const PING_COUNT = 4;
const INTERVAL_MS = 1000;
const TIMEOUT_MS = 2000;
const PORT_SEARCH_MS = 1000;
const LAST_RESORT_PORT = 80;

/** A round trip in milliseconds, or why there is none. */
export type Reply = number | 'waiting' | 'lost';

/** What is timed. `neither` means that TCP was tried after the echoes, and met silence too. */
export type PingMethod =
  { kind: 'icmp' | 'neither' } | { kind: 'tcp'; port: number; because: 'ignored' | 'forbidden' };

export interface PingReport extends Place {
  method: PingMethod;
  /** One for each ping sent so far. */
  replies: Reply[];
}

export async function ping(job: Job<PingReport>, { host }: { host: string }): Promise<void> {
  const place = await locate(job, host);
  const echoes = await pingByIcmp(job, place);
  if (echoes?.some(reply => reply !== 'lost')) return;

  const port = await answeringPort(job.run, place.ip);
  if (!echoes) await pingByTcp(job, place, port ?? LAST_RESORT_PORT, 'forbidden');
  else if (port !== undefined) await pingByTcp(job, place, port, 'ignored');
  else job.show({ ...place, method: { kind: 'neither' }, replies: echoes });
}

/** Gives nothing where the system forbids ICMP. */
async function pingByIcmp(job: Job<PingReport>, place: Place): Promise<Reply[] | undefined> {
  try {
    return await series(job, { ...place, method: { kind: 'icmp' } }, () => echo(job.run, place.ip));
  } catch (error) {
    if (errorKind(error) === 'notPermitted') return undefined;
    throw error;
  }
}

async function echo(run: Run, ip: string): Promise<Reply> {
  try {
    const answer = await run.call(engine => engine.icmpPing(ip, TIMEOUT_MS));
    return answer.rttMs ?? 'lost';
  } catch (error) {
    if (errorKind(error) === 'hostUnreachable') return 'lost';
    throw error;
  }
}

/** A refusal takes one round trip as an acceptance does, so both count as replies. */
async function pingByTcp(
  job: Job<PingReport>,
  place: Place,
  port: number,
  because: 'ignored' | 'forbidden',
): Promise<void> {
  await series(job, { ...place, method: { kind: 'tcp', port, because } }, async () => {
    const { state, rttMs } = await probePort(job.run, place.ip, port, TIMEOUT_MS);
    return state === 'filtered' ? 'lost' : rttMs;
  });
}

async function answeringPort(run: Run, ip: string): Promise<number | undefined> {
  const probes = await Promise.all(
    QUICK_PORTS.map(port => probePort(run, ip, port, PORT_SEARCH_MS)),
  );
  const ports = QUICK_PORTS.filter((_, index) => probes[index]?.state !== 'filtered');
  return ports.find(port => !mindsIdleConnections(port)) ?? ports[0];
}

/** Each ping leaves on time, whether or not the one before has been answered. */
async function series(
  job: Job<PingReport>,
  heading: Omit<PingReport, 'replies'>,
  send: () => Promise<Reply>,
): Promise<Reply[]> {
  const replies: Reply[] = [];
  const underWay: Promise<void>[] = [];

  function note(index: number, reply: Reply): void {
    replies[index] = reply;
    job.show({ ...heading, replies: [...replies] });
  }

  for (let index = 0; index < PING_COUNT; index++) {
    note(index, 'waiting');
    const answered = send().then(reply => note(index, reply));
    underWay.push(answered);
    if (index < PING_COUNT - 1) await pauseUnlessFailed(job.run, answered);
  }
  await Promise.all(underWay);
  return replies;
}

function pauseUnlessFailed(run: Run, task: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    task.catch(reject);
    void run.sleep(INTERVAL_MS).then(resolve);
  });
}
