import { fakeLan, hostsInARow, linkAt } from '../../../test/scan/fakeLan';
import { frameClock } from '../../../test/scan/frameClock';
import { openPortsOf } from '../../../test/scan/recordScans';
import { QUICK_PORTS } from '../sweep';

const HOST = '192.168.1.200';
const PHONE = '192.168.1.23';
const SILENT = { echo: false, otherPorts: 'filtered' };

describe('what is listed', () => {
  test.each([
    ['accepts one port', { ...SILENT, open: [8009] }],
    ['refuses one port', { ...SILENT, closed: [445] }],
    ['answers ping', { otherPorts: 'filtered' }],
    ['answers mDNS', { ...SILENT, services: [{ type: '_http._tcp' }] }],
    ['answers ping after 600 ms', { otherPorts: 'filtered', delayMs: 600 }],
    ['answers its last echo', { otherPorts: 'filtered', drops: ({ atMs }) => atMs < 500 }],
  ])('a device that only %s is listed', async (_, host) => {
    const { listed } = await fakeLan({ [HOST]: host }).discover();

    expect(listed).toEqual([HOST]);
  });

  test('an address that answers only ARP is not listed', async () => {
    const lan = fakeLan({ [HOST]: SILENT });
    lan.network.tellsOfArp = true;

    const { listed } = await lan.discover();

    expect(listed).toEqual([]);
  });

  test('the phone is listed without being probed', async () => {
    const lan = fakeLan();

    const { found } = await lan.discover();

    expect(found[PHONE].isPhone).toBe(true);
    expect(lan.sent({ ip: PHONE })).toEqual([]);
  });

  test('a service with an address in another subnet makes no device', async () => {
    const services = [{ type: '_http._tcp', addresses: ['10.10.10.106', 'fe80::1'] }];

    const { listed } = await fakeLan({ [HOST]: { ...SILENT, services } }).discover();

    expect(listed).toEqual([]);
  });

  test('of a list of addresses, all that answer are listed and no others', async () => {
    const only = Object.keys(hostsInARow(100, 70));

    const { listed } = await fakeLan(hostsInARow(100, 80)).discover({ only });

    expect(listed).toEqual(only);
  });

  test('a device is marked when only mDNS shows that it is there', async () => {
    const services = [{ type: '_http._tcp' }];
    const lan = fakeLan({ [HOST]: { ...SILENT, services }, '192.168.1.9': { services } });

    const { found } = await lan.discover();

    expect(found[HOST].onlyByMdns).toBe(true);
    expect(found['192.168.1.9'].onlyByMdns).toBe(false);
  });
});

describe('ports', () => {
  test('an empty address is tried once on each quick port and on no other', async () => {
    const lan = fakeLan();

    await lan.discover();

    expect(lan.sent({ kind: 'tcp', ip: HOST }).map(({ port }) => port)).toEqual(QUICK_PORTS);
  });

  test('a device is also tried on the extra ports', async () => {
    const { found } = await fakeLan({ [HOST]: { open: [80, 631] } }).discover();

    expect(openPortsOf(found[HOST])).toEqual([80, 631]);
  });

  test('a port whose first try is lost is never reported as filtered', async () => {
    const drops = ({ port }) => port === 22 && lan.sent({ ip: HOST, port }).length === 1;
    const lan = fakeLan({ [HOST]: { open: [22], drops } });
    const reports = [];

    await lan.discover({ onFinding: finding => reports.push(...finding.ports) });

    const states = reports.filter(({ port }) => port === 22).map(({ state }) => state);
    expect(new Set(states)).toEqual(new Set(['open']));
  });

  test('a port is tried more than twice on a device that is seen to lose packets', async () => {
    const lostTries = { 22: 3, 631: 1 };
    const drops = ({ port }) => lan.sent({ ip: HOST, port }).length <= lostTries[port];
    const lan = fakeLan({ [HOST]: { open: [22], drops } });

    const { found } = await lan.discover();

    expect(openPortsOf(found[HOST])).toEqual([22]);
  });

  test('a port that stays silent twice is filtered', async () => {
    const lan = fakeLan({ [HOST]: { otherPorts: 'filtered' } });

    const { found } = await lan.discover();

    expect(lan.sent({ ip: HOST, port: 22 })).toHaveLength(2);
    expect(found[HOST].ports).toContainEqual({ port: 22, state: 'filtered' });
  });
});

describe('pace', () => {
  test('32 hosts are probed at once', async () => {
    const lan = fakeLan();

    await lan.discover();

    expect(lan.sent({ kind: 'tcp', port: 22, atMs: 0 })).toHaveLength(32);
  });

  test('second tries and extra ports add no turn to the eight of a /24', async () => {
    const { tookMs } = await fakeLan(hostsInARow(200, 40, { otherPorts: 'filtered' })).discover();

    expect(Math.round(tookMs / 400)).toBe(8);
  });

  test('a firewalled device that is found in the last turn adds only one more', async () => {
    const { tookMs } = await fakeLan({ '192.168.1.254': { ...SILENT, open: [445] } }).discover();

    expect(Math.round(tookMs / 400)).toBe(9);
  });

  test('a device that answers ping is listed before the first turn is over', async () => {
    const { listedAtMs } = await fakeLan({ [HOST]: {} }).discover();

    expect(listedAtMs[HOST]).toBeLessThan(400);
  });

  test('a device that has answered gets its quick ports probed in the next turn', async () => {
    const lan = fakeLan({ [HOST]: {} });

    await lan.discover();

    expect(lan.sent({ ip: HOST, port: 22 })[0].atMs).toBe(400);
  });

  test('a reply to the first echo counts as quick even if the engine read it late', async () => {
    const lan = fakeLan({ [HOST]: {} });
    const { icmpPing } = lan.network;
    lan.network.icmpPing = async (ip, ms) => (ip === HOST ? { rttMs: 75 } : icmpPing(ip, ms));

    const { listedAtMs } = await lan.discover();

    expect(listedAtMs[HOST]).toBeLessThan(400);
  });

  test('timers that fire only once a frame let a whole frame of echoes leave', async () => {
    const lan = fakeLan();
    lan.deps.clock = frameClock(lan.clock);

    await lan.discover();

    expect(lan.sent({ kind: 'echo', atMs: 16 })).toHaveLength(52);
  });

  test('extra ports wait until the first devices have been listed', async () => {
    const lan = fakeLan({ [HOST]: {} });

    const { listedAtMs } = await lan.discover();

    expect(lan.sent({ ip: HOST, port: 631 })[0].atMs).toBeGreaterThan(listedAtMs[HOST]);
  });

  test('an address that answers ARP but not ping has the next turn', async () => {
    const lan = fakeLan({ [HOST]: { ...SILENT, open: [445] } });
    lan.network.tellsOfArp = true;

    await lan.discover();

    expect(lan.sent({ kind: 'tcp', ip: HOST })[0].atMs).toBe(400);
  });

  test('a device has the next turn even where every address answers ARP', async () => {
    const lan = fakeLan({ [HOST]: {} });
    lan.network.tellsOfArp = true;
    lan.network.middlebox = SILENT;

    await lan.discover();

    expect(lan.sent({ ip: HOST, port: 22 })[0].atMs).toBe(400);
  });

  test("a /22 never fills Android's neighbour table", async () => {
    const lan = fakeLan();

    await lan.discover({ link: linkAt('10.0.21.50', 22) });

    for (let fromMs = 0; fromMs < 13_000; fromMs += 100) {
      const recent = lan.network.sent.filter(({ atMs }) => atMs >= fromMs && atMs < fromMs + 3000);
      expect(new Set(recent.map(({ ip }) => ip)).size).toBeLessThan(960);
    }
  });

  test('progress counts every address of the subnet once', async () => {
    const { progress } = await fakeLan(hostsInARow(100, 5)).discover();

    expect(progress).toEqual(
      Array.from({ length: 254 }, (_, n) => ({ probed: n + 1, total: 254 })),
    );
  });
});
