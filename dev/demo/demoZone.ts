import type { Answer } from 'dns-packet';
import { DEMO_DEVICES, type DemoDevice } from './demoDevices';

/** Their addresses are those reserved for documentation, and nothing answers there. */
const EXAMPLE_RECORDS: Answer[] = [
  { name: 'example.com', type: 'A', data: '192.0.2.10' },
  { name: 'example.com', type: 'A', data: '192.0.2.11' },
  { name: 'example.com', type: 'AAAA', data: '2001:db8::10' },
  { name: 'example.com', type: 'MX', data: { preference: 10, exchange: 'mail.example.com' } },
  { name: 'example.com', type: 'TXT', data: 'v=spf1 mx -all' },
  { name: 'example.com', type: 'NS', data: 'ns1.example.com' },
  {
    name: 'example.com',
    type: 'SOA',
    data: {
      mname: 'ns1.example.com',
      rname: 'hostmaster.example.com',
      serial: 42,
      refresh: 7200,
      retry: 3600,
      expire: 1209600,
      minimum: 300,
    },
  },
  { name: 'www.example.com', type: 'CNAME', data: 'example.com' },
  { name: 'mail.example.com', type: 'A', data: '192.0.2.25' },
  {
    name: '_imaps._tcp.example.com',
    type: 'SRV',
    data: { priority: 10, weight: 5, port: 993, target: 'mail.example.com' },
  },
];

const ZONE = [...EXAMPLE_RECORDS, ...Object.values(DEMO_DEVICES).flatMap(recordsOf)].map(
  record => ({ ...record, ttl: 300 }),
);

function recordsOf({ ip, name }: DemoDevice): Answer[] {
  if (!name) return [];
  const reversed = ip.split('.').reverse().join('.');
  return [
    { name: `${name}.lan`, type: 'A', data: ip },
    { name: `${reversed}.in-addr.arpa`, type: 'PTR', data: `${name}.lan` },
  ];
}

/** What the demo router's DNS knows. Gives nothing for a name that does not exist. */
export function lookUp(name: string, type: string): Answer[] | undefined {
  const records = ZONE.filter(record => record.name === name.toLowerCase());
  const [first] = records;
  if (!first) return undefined;
  if (first.type === 'CNAME') return [first, ...(lookUp(first.data, type) ?? [])];
  return records.filter(record => record.type === type);
}

export function addressesOf(name: string): string[] {
  const records = lookUp(name, 'A') ?? [];
  return records.flatMap(record => (record.type === 'A' ? [record.data] : []));
}
