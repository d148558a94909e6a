import { fakeLan, hostsInARow, linkAt } from '../../../test/scan/fakeLan';

const GATEWAY = '192.168.1.1';
const SILENT = { echo: false, otherPorts: 'filtered' };
const RESETS_WEB_PORTS = { ...SILENT, closed: [80, 443] };

const evenAddressesAtFirst = ({ ip, atMs }) => /[02468]$/.test(ip) && atMs < 800;

function behind(middlebox, hosts) {
  const lan = fakeLan(hosts);
  lan.network.middlebox = middlebox;
  return lan;
}

test.each([
  ['resets two ports', RESETS_WEB_PORTS],
  ['resets every port', { echo: false }],
  ['accepts one port', { ...SILENT, open: [80] }],
  ['answers ping and resets every port', {}],
  ['answers ping slowly', { otherPorts: 'filtered', delayMs: 250 }],
  ['answers ping over a lossy link', { otherPorts: 'filtered', loss: 0.19 }],
  ['resets one port over a lossy link', { ...SILENT, closed: [80], loss: 0.19 }],
  ['is late for half of the addresses', { ...RESETS_WEB_PORTS, drops: evenAddressesAtFirst }],
])('a middlebox that %s never adds a device', async (_, middlebox) => {
  const lan = behind(middlebox, { '192.168.1.10': { ...SILENT, open: [22] } });

  const { listed } = await lan.discover();

  expect(listed).toEqual([GATEWAY, '192.168.1.10']);
});

test('a refusal marks a device where a middlebox accepts everything', async () => {
  const lan = behind({ otherPorts: 'open' }, { '192.168.1.10': {} });

  const { listed } = await lan.discover();

  expect(listed).toEqual([GATEWAY, '192.168.1.10']);
});

test('the gateway is listed although it answers just as every other address does', async () => {
  const { listed } = await behind({}, {}).discover();

  expect(listed).toEqual([GATEWAY]);
});

test('150 devices that answer ping are all listed behind a firewall that resets', async () => {
  const hosts = hostsInARow(50, 150);

  const { listed } = await behind({ echo: false }, hosts).discover();

  expect(listed).toEqual([GATEWAY, ...Object.keys(hosts)]);
});

test("the result names the middlebox's answers and no device's", async () => {
  const { result } = await behind(RESETS_WEB_PORTS, hostsInARow(50, 40)).discover();

  expect(result.middleboxAnswers).toEqual(['443/closed', '80/closed']);
});

test('a scan that is stopped early passes no verdict', async () => {
  const lan = fakeLan({ '192.168.1.5': { echo: false } });

  const { result } = await lan.discover({ signal: lan.stopAfter(50) });

  expect(result.middleboxAnswers).toEqual([]);
});

test('a lone refusing host is listed as soon as the first turn has timed out', async () => {
  const { listedAtMs } = await fakeLan({ '192.168.1.5': RESETS_WEB_PORTS }).discover();

  expect(listedAtMs['192.168.1.5']).toBe(400);
});

test('a crowd of real hosts that only refuse is listed', async () => {
  const { listed } = await fakeLan(hostsInARow(2, 20, RESETS_WEB_PORTS)).discover();

  expect(listed).toHaveLength(20);
});

test('a /24 that is four fifths full of like devices has no middlebox', async () => {
  const { listed, result } = await fakeLan(hostsInARow(30, 205)).discover();

  expect([listed.length, result.middleboxAnswers]).toEqual([205, []]);
});

test('a subnet of fewer than 64 addresses may really be full', async () => {
  const { listed } = await behind({}, {}).discover({ link: linkAt('192.168.1.23', 26) });

  expect(listed).toHaveLength(61);
});
