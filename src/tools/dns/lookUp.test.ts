import { PI } from '../../../test/devices/hosts';
import { loadHome } from '../../../test/devices/loadHome';
import { HOME_WIFI, MOBILE_DATA } from '../../../test/fakes/FakeNetworkStatus';
import { runTool } from '../../../test/tools/runTool';

const NAS = { name: 'nas.test.', type: 'A', ttl: 300, text: '192.168.1.5' };

let home;

beforeEach(async () => {
  home = await loadHome({ '192.168.1.20': { ...PI, dnsName: 'pi.lan' } });
  home.engine.dnsRecords = [NAS];
});

function lookUp(request = {}) {
  return runTool(home, home.app.tools.newDnsLookup(), { host: 'nas.test', type: 'A', ...request });
}

test("a lookup asks the network's server", async () => {
  expect((await lookUp()).report).toMatchObject({ servers: ['192.168.1.1'], records: [NAS] });
});

test("off Wi-Fi, a lookup asks the carrier's server", async () => {
  await home.connectTo({ ...MOBILE_DATA, dnsServers: ['10.11.12.13'] });

  expect((await lookUp()).report).toMatchObject({ servers: ['10.11.12.13'], records: [NAS] });
});

test('a server given by name is asked at its address and port', async () => {
  await lookUp({ server: { host: 'pi-lab.local', port: 5335 } });

  expect(home.engine.sent).toMatchObject([{ kind: 'dns', ip: '192.168.1.20:5335' }]);
});

test('an address is looked up in reverse, whichever type is chosen', async () => {
  const { report } = await lookUp({ host: '192.168.1.20', type: 'MX' });

  expect(report.records).toMatchObject([{ type: 'PTR', text: 'pi.lan.' }]);
});

test('a .local name is answered without the DNS server', async () => {
  const { report } = await lookUp({ host: 'pi-lab.local' });

  expect(report.records).toEqual([{ name: 'pi-lab.local.', type: 'A', text: '192.168.1.20' }]);
  expect(home.engine.sent).toEqual([]);
});

test.each([
  [{ host: 'printer.test' }, 'noSuchName'],
  [{ type: 'MX' }, 'noRecords'],
  [{ host: 'printer.local' }, 'noSuchName'],
  [{ host: 'pi-lab.local', type: 'AAAA' }, 'noRecords'],
])('%j finds nothing because of %s', async (request, failure) => {
  expect((await lookUp(request)).report).toMatchObject({ records: [], failure });
});

test('a dead server is not taken for an unknown name', async () => {
  home.engine.dnsDown = true;

  expect((await lookUp()).report.failure).toBe('noAnswer');
});

test('on a network that names no server, no other is asked in its place', async () => {
  await home.connectTo({ ...HOME_WIFI, dnsServers: [] });

  expect((await lookUp()).report.failure).toBe('noServer');
  expect(home.engine.sent).toEqual([]);
});

test("the phone's own failure is not taken for an answer", async () => {
  home.engine.failure = 'networkDown';

  expect(await lookUp()).toMatchObject({ state: { cause: 'networkDown' }, report: undefined });
});

test('a phone with no network says so', async () => {
  await home.connectTo();

  expect((await lookUp()).state).toEqual({ status: 'failed', cause: 'networkDown' });
});
