import { lines } from '../facts';
import type { DnsFailure, DnsReport } from './lookUp';

export const NO_RECORDS = 'No records.';

export const DNS_FAILURE_TEXTS: Record<DnsFailure, string> = {
  noSuchName: 'There is no such name.',
  noRecords: 'The name has no record of that type.',
  serverFailed: 'The server refused the question, or could not find the answer.',
  noAnswer: 'The server did not answer.',
  noServer: 'This network names no DNS server. Enter one to ask.',
};

export function sourceText({ servers, failure }: DnsReport): string | undefined {
  if (failure === 'noServer') return undefined;
  return servers.length > 0 ? `Asked ${servers.join(', ')}` : 'Asked the local network (mDNS)';
}

/** Records are laid out as in a zone file. */
export function dnsText(report: DnsReport): string {
  const { host, type, records, failure } = report;
  if (failure) {
    return lines(`${host} ${type}`, NO_RECORDS, DNS_FAILURE_TEXTS[failure], sourceText(report));
  }
  return lines(
    ...records.map(record => [record.name, record.ttl, 'IN', record.type, record.text].join('\t')),
  );
}
