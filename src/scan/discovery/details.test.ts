import { fakeLan } from '../../../test/scan/fakeLan';

const HOST = '192.168.1.200';
const LAST_HOST = '192.168.1.254';

test("a device gets its name from the network's DNS", async () => {
  const { found } = await fakeLan({ [HOST]: { dnsName: 'nas.lan' } }).discover();

  expect(found[HOST].dnsName).toBe('nas.lan');
});

test('a device that announces no service is asked for its own name', async () => {
  const { found } = await fakeLan({ [HOST]: { mdnsName: 'garage.local' } }).discover();

  expect(found[HOST].mdnsName).toBe('garage.local');
});

test('a device that does not tell its name goes by the one most of its services use', async () => {
  const services = [
    { type: '_http._tcp', name: 'Bridge', hostname: '0a1b2c.local' },
    { type: '_http._tcp', name: 'Admin', hostname: 'garage.local' },
    { type: '_airplay._tcp', name: 'Garage', hostname: 'garage.local' },
  ];

  const { found } = await fakeLan({ [HOST]: { services } }).discover();

  expect(found[HOST].mdnsName).toBe('garage.local');
});

test('a service that is reported again replaces the earlier report', async () => {
  const service = { type: '_airplay._tcp', name: 'Den' };
  const services = [service, { ...service, txt: { model: 'AppleTV6,2' } }];

  const { found } = await fakeLan({ [HOST]: { services } }).discover();

  expect(found[HOST].services).toMatchObject([{ name: 'Den', txt: { model: 'AppleTV6,2' } }]);
});

test('the last device to be found still gets its name and banner', async () => {
  const host = { echo: false, open: [22], dnsName: 'pi.lan', banners: { 22: 'SSH-2.0-x\r\n' } };

  const { found } = await fakeLan({ [LAST_HOST]: host }).discover();

  expect(found[LAST_HOST].dnsName).toBe('pi.lan');
  expect(found[LAST_HOST].ports).toContainEqual({ port: 22, state: 'open', banner: 'SSH-2.0-x' });
});

test('no banner is read from a port whose server never names itself', async () => {
  const lan = fakeLan({ [HOST]: { open: [445, 9100, 62078] } });

  await lan.discover({ extraPorts: [9100] });

  expect(lan.sent({ kind: 'banner' })).toEqual([]);
});

test('a dead DNS server and a silent web server delay neither the list nor the end', async () => {
  const quick = await fakeLan({ [LAST_HOST]: { echo: false } }).discover();
  const lan = fakeLan({ [LAST_HOST]: { echo: false, open: [80] } });
  lan.network.dnsDown = true;

  const slow = await lan.discover();

  expect(slow.listedAtMs).toEqual(quick.listedAtMs);
  expect(slow.tookMs).toBe(quick.tookMs);
});
