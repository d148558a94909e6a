import { TRUNCATED_RESPONSE } from 'dns-packet';
import { startEngine } from '../../dev/engine/startEngine';
import { LOOPBACK, openUdp, PATIENT_MS } from './servers/loopback';
import { serveDns } from './servers/serveDns';

const { engine, stop } = startEngine();
afterAll(stop);

const NO_SUCH_NAME = { flags: 3 };
const REFUSED = { flags: 5 };
const NAS = { name: 'nas.test', type: 'A', ttl: 60, data: '192.168.1.20' };

async function lookUp(name, type, ...responders) {
  const servers = await Promise.all(responders.map(serveDns));
  return engine.dnsLookup(name, type, { servers, timeoutMs: PATIENT_MS });
}

test.each([
  ['A', '192.168.1.20', '192.168.1.20'],
  ['AAAA', 'fd00::20', 'fd00::20'],
  ['CNAME', 'xn--kche-0ra.test', 'xn--kche-0ra.test.'],
  ['MX', { preference: 10, exchange: 'mail.test' }, '10 mail.test.'],
  ['TXT', ['say "hi"', 'a\nb'], '"say \\"hi\\"" "a\\010b"'],
  ['NS', 'ns.test', 'ns.test.'],
  [
    'SOA',
    {
      mname: 'ns.test',
      rname: 'admin.test',
      serial: 1,
      refresh: 2,
      retry: 3,
      expire: 4,
      minimum: 5,
    },
    'ns.test. admin.test. 1 2 3 4 5',
  ],
  ['SRV', { priority: 1, weight: 2, port: 22, target: 'pi.test' }, '1 2 22 pi.test.'],
  ['PTR', 'pi.test', 'pi.test.'],
])('a record of type %s is written as in a zone file', async (type, data, text) => {
  const records = await lookUp('nas.test', type, () => ({ answers: [{ ...NAS, type, data }] }));

  expect(records).toEqual([{ name: 'nas.test.', type, ttl: 60, text }]);
});

test.each([
  ['192.168.1.20', '20.1.168.192.in-addr.arpa'],
  ['küche.test', 'xn--kche-0ra.test'],
  ['_ssh._tcp.my_lab.test.', '_ssh._tcp.my_lab.test'],
  ['localhost', 'localhost'],
])('for %s the server is asked about %s', async (name, asked) => {
  const [record] = await lookUp(name, 'PTR', question => ({
    answers: [{ ...question, data: 'pi.test' }],
  }));

  expect(record.name).toBe(`${asked}.`);
});

test('the alias that leads to an address is listed before it', async () => {
  const alias = { name: 'files.test', type: 'CNAME', data: 'nas.test' };

  const records = await lookUp('files.test', 'A', () => ({ answers: [alias, NAS] }));

  expect(records.map(record => record.text)).toEqual(['nas.test.', '192.168.1.20']);
});

test('a truncated answer is fetched again over TCP', async () => {
  const records = await lookUp('nas.test', 'A', (_question, { transport }) =>
    transport === 'udp' ? { flags: TRUNCATED_RESPONSE } : { answers: [NAS] },
  );

  expect(records).toHaveLength(1);
});

test.each([
  ['about another name', () => ({ questions: [{ name: 'printer.test', type: 'A' }] })],
  ['about another type', () => ({ questions: [{ name: 'nas.test', type: 'MX' }] })],
  ['without the question', () => ({ questions: [] })],
  ['with another id', id => ({ id: id === 1 ? 2 : 1 })],
])('an answer %s is not taken', async (_, fault) => {
  const servers = [await serveDns((_question, { id }) => ({ answers: [NAS], ...fault(id) }))];

  const lookup = engine.dnsLookup('nas.test', 'A', { servers, timeoutMs: 300 });

  await expect(lookup).rejects.toMatchObject({ kind: 'noAnswer' });
});

test('an answer over TCP about another name is not taken', async () => {
  const stray = { questions: [{ name: 'printer.test', type: 'A' }], answers: [NAS] };

  const lookup = lookUp('nas.test', 'A', (_question, { transport }) =>
    transport === 'udp' ? { flags: TRUNCATED_RESPONSE } : stray,
  );

  await expect(lookup).rejects.toMatchObject({ kind: 'serverFailed' });
});

test('an answer may repeat the name in other capitals', async () => {
  const records = await lookUp('NAS.test', 'A', () => ({ questions: [NAS], answers: [NAS] }));

  expect(records).toHaveLength(1);
});

test('a refusal need not repeat the question', async () => {
  const lookup = lookUp('nas.test', 'A', () => ({ ...REFUSED, questions: [] }));

  await expect(lookup).rejects.toMatchObject({ kind: 'serverFailed' });
});

test('the next server is asked when one refuses', async () => {
  const records = await lookUp(
    'nas.test',
    'A',
    () => REFUSED,
    () => ({ answers: [NAS] }),
  );

  expect(records).toHaveLength(1);
});

test.each([
  ['noSuchName', NO_SUCH_NAME],
  ['noRecords', {}],
  ['serverFailed', REFUSED],
])('the failure %s is told from the others', async (kind, answer) => {
  await expect(lookUp('nas.test', 'A', () => answer)).rejects.toMatchObject({ kind });
});

test('a silent server gives no answer', async () => {
  const servers = [`${LOOPBACK}:${(await openUdp()).address().port}`];

  const lookup = engine.dnsLookup('nas.test', 'A', { servers, timeoutMs: 50 });

  await expect(lookup).rejects.toMatchObject({ kind: 'noAnswer' });
});

test('an address resolves to itself', async () => {
  expect(await engine.resolveHost('fd00::20', PATIENT_MS)).toEqual(['fd00::20']);
});

test('nothing is browsed while there is no local network', async () => {
  await expect(engine.mdnsBrowse(['_ssh._tcp'], jest.fn())).rejects.toMatchObject({
    kind: 'noLocalNetwork',
  });
});
