import { dnsText } from '../../../src/tools/dns/dnsText';
import { attempt, run } from '../harness/run';
import { reportOf, toolsOnLan } from './toolsOnLan';

const DNS = {
  hosts: { 'nas.test': ['192.168.1.5', 'fd00::5'], 'xn--bcher-kva.test': '192.168.1.6' },
  txt: { 'lab.test': 'v=spf1 -all', 'long.test': 'x'.repeat(2000) },
  options: [
    'cname=files.test,nas.test',
    'mx-host=lab.test,mail.test,10',
    'srv-host=_imaps._tcp.lab.test,mail.test,993,0,5',
  ],
};

/** dnsmasq gives NS and SOA records only for a zone that it is the authority on. */
const AUTHORITY = { options: ['auth-server=ns.zone.test,eth0', 'auth-zone=zone.test'] };

async function askBoth(name, type, dns = DNS) {
  const { host, tools } = await toolsOnLan({ dns });
  const ours = await reportOf(tools.newDnsLookup(), { host: name, type });
  const question = type === 'PTR' ? ['-x', name] : [name, type];
  return { ours, dig: (...flags) => run('dig', `@${host.ip}`, ...question, ...flags) };
}

const words = text => text.trim().split(/\s+/);

test.each([
  ['A', 'nas.test', DNS],
  ['A', 'files.test', DNS],
  ['AAAA', 'nas.test', DNS],
  ['CNAME', 'files.test', DNS],
  ['MX', 'lab.test', DNS],
  ['TXT', 'lab.test', DNS],
  ['NS', 'zone.test', AUTHORITY],
  ['SOA', 'zone.test', AUTHORITY],
  ['SRV', '_imaps._tcp.lab.test', DNS],
  ['PTR', '192.168.1.5', DNS],
  ['PTR', 'fd00::5', DNS],
])("the %s answer for %s is dig's, word for word", async (type, name, dns) => {
  const { ours, dig } = await askBoth(name, type, dns);

  expect(words(dnsText(ours))).toEqual(words(await dig('+noall', '+answer')));
});

test('an answer that is truncated over UDP comes whole', async () => {
  const { ours, dig } = await askBoth('long.test', 'TXT');

  expect(await dig('+ignore')).toMatch(/flags:[^;]* tc/);
  expect(words(dnsText(ours))).toEqual(words(await dig('+noall', '+answer')));
});

test.each([
  ['nobody.test', 'noSuchName', /status: NXDOMAIN/],
  ['nas.test', 'noRecords', /status: NOERROR[^]*ANSWER: 0/],
])('MX for %s fails as %s, as it does in dig', async (name, failure, verdict) => {
  const { ours, dig } = await askBoth(name, 'MX');

  expect(ours.failure).toBe(failure);
  expect(await dig()).toMatch(verdict);
});

test('a dead server answers neither us nor dig', async () => {
  const { host, tools } = await toolsOnLan({ dns: DNS });
  await host.powerOff();

  const [ours, theirs] = await Promise.all([
    reportOf(tools.newDnsLookup(), { host: 'nas.test', type: 'A' }),
    attempt('dig', `@${host.ip}`, 'nas.test', '+tries=1', '+time=2'),
  ]);

  expect(ours.failure).toBe('noAnswer');
  expect(theirs.stdout).toContain('no servers could be reached');
});

test("a named server is asked in place of the network's", async () => {
  const { lan, tools } = await toolsOnLan({ dns: DNS });
  const other = await lan.addHost({
    ip: '192.168.1.53',
    dns: { hosts: { 'nas.test': '10.0.0.5' } },
  });

  const request = { host: 'nas.test', type: 'A', server: { host: other.ip } };

  expect((await reportOf(tools.newDnsLookup(), request)).records).toMatchObject([
    { text: '10.0.0.5' },
  ]);
});

test('a name with accents is asked for in its ASCII form', async () => {
  const { ours } = await askBoth('bücher.test', 'A');

  expect(ours.records).toMatchObject([{ name: 'xn--bcher-kva.test.', text: '192.168.1.6' }]);
});

test('a name with an underscore inside it can be asked for', async () => {
  const { ours } = await askBoth('my_nas.test', 'A', { hosts: { 'my_nas.test': '192.168.1.7' } });

  expect(ours.records).toMatchObject([{ text: '192.168.1.7' }]);
});
