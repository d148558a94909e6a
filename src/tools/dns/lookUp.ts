import type { DnsRecord, RecordType } from 'lanterm-engine/client/Engine';
import type { NetworkStore } from '../../net/NetworkStore';
import { isMdnsName, resolveHost } from '../../net/resolveHost';
import { isIpv6 } from '../../net/typedHost';
import { hostAndPort, isIpAddress, type Target } from '../../net/typedTarget';
import { errorKind } from '../../scan/outcome';
import type { Job } from '../Job';
import { locate, requireAccess, withZone } from '../locate';
import { ToolError } from '../ToolError';

export const RECORD_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'TXT', 'NS', 'SOA', 'SRV', 'PTR'] as const;

const TIMEOUT_MS = 4000;
const SERVER_FAILURES = ['noSuchName', 'noRecords', 'serverFailed', 'noAnswer'] as const;

export type DnsFailure = (typeof SERVER_FAILURES)[number] | 'noServer';

/** The system gives out the addresses of a `.local` name without their TTL. */
export type FoundRecord = Omit<DnsRecord, 'ttl'> & { ttl?: number };

interface Question {
  host: string;
  type: RecordType;
}

interface Answer {
  /** None for a `.local` name, which the device itself answers. */
  servers: string[];
  records: FoundRecord[];
  /** Why there are no records. */
  failure?: DnsFailure;
}

export interface DnsRequest extends Question {
  /** Without one, the network's own servers are asked. */
  server?: Target;
}

export type DnsReport = Question & Answer;

export async function lookUp(job: Job<DnsReport>, request: DnsRequest): Promise<void> {
  if (job.network.interfaces.length === 0) throw new ToolError('networkDown');
  const { host, server } = request;
  const question: Question = { host, type: isIpAddress(host) ? 'PTR' : request.type };
  job.show({ ...question, ...(await answerTo(job, question, server)) });
}

async function answerTo(job: Job<DnsReport>, question: Question, server?: Target): Promise<Answer> {
  if (server) {
    const { ip } = await locate(job, server.host, 'unknownServer');
    return askServers(job, question, [server.port ? hostAndPort(ip, server.port) : ip]);
  }
  const wantsAddress = question.type === 'A' || question.type === 'AAAA';
  if (wantsAddress && isMdnsName(question.host)) return askDevice(job, question);
  return askServers(job, question, networkServers(job.network));
}

/** Those of the local network, or without one those of whatever the phone is connected to. */
export function networkServers(network: NetworkStore): string[] {
  const sources = network.link ? [network.link] : network.interfaces;
  return sources.flatMap(({ dnsServers }) => dnsServers).map(ip => withZone(network, ip));
}

async function askServers(
  { run }: Job<DnsReport>,
  { host, type }: Question,
  servers: string[],
): Promise<Answer> {
  if (servers.length === 0) return { servers, records: [], failure: 'noServer' };
  try {
    const options = { servers, timeoutMs: TIMEOUT_MS };
    return { servers, records: await run.call(engine => engine.dnsLookup(host, type, options)) };
  } catch (error) {
    const failure = SERVER_FAILURES.find(kind => kind === errorKind(error));
    if (!failure) throw error;
    return { servers, records: [], failure };
  }
}

async function askDevice(job: Job<DnsReport>, { host, type }: Question): Promise<Answer> {
  requireAccess(job.network, host);
  const addresses = await job.run.call(engine => resolveHost(engine, host));
  const records = addresses
    .filter(address => isIpv6(address) === (type === 'AAAA'))
    .map(text => ({ name: `${host}.`, type, text }));
  if (records.length > 0) return { servers: [], records };
  return { servers: [], records, failure: addresses.length > 0 ? 'noRecords' : 'noSuchName' };
}
