import { fakeLan } from '../../../test/scan/fakeLan';
import { frameClock } from '../../../test/scan/frameClock';
import { TOP_20_PORTS } from '../../net/ports/commonPorts';
import { portRange } from '../../net/ports/portRange';

const ip = '192.168.1.10';
const ports = portRange(1, 1000);
const open = portRange(1, 25).map(index => index * 37);
const FIREWALLED = { open, otherPorts: 'filtered' };

/** Drops what comes faster than this, as a router's protection against SYN floods does. */
function rationed(perSecond, burst) {
  let tokens = burst;
  let lastAtMs = 0;
  return ({ kind, atMs }) => {
    if (kind !== 'tcp') return false;
    tokens = Math.min(burst, tokens + ((atMs - lastAtMs) * perSecond) / 1000);
    lastAtMs = atMs;
    if (tokens < 1) return true;
    tokens -= 1;
    return false;
  };
}

test('each port is reported once, with its state', async () => {
  const lan = fakeLan({ [ip]: { open: [22], closed: [23], otherPorts: 'filtered' } });

  const scan = await lan.scanPorts({ ip, ports: [22, 23, 24] });

  expect(scan).toMatchObject({ open: [22], closed: [23], filtered: [24] });
});

test('a host that answers every port gets each one once', async () => {
  const lan = fakeLan({ [ip]: { open } });

  await lan.scanPorts({ ip, ports });

  expect(lan.sent({ kind: 'tcp' })).toHaveLength(1000);
});

test.each([
  ['drops what it does not serve', FIREWALLED],
  ['loses a fifth of its round trips', { open, loss: 0.19 }],
  ['is firewalled and lossy', { ...FIREWALLED, loss: 0.19, echo: false }],
  ['answers after 150 ± 100 ms', { open, delayMs: 150, jitterMs: 100 }],
  ['is firewalled and slow', { ...FIREWALLED, delayMs: 150, jitterMs: 100, echo: false }],
  ['answers only after a second', { ...FIREWALLED, delayMs: 1000, echo: false }],
  ['takes 25 connections a second', { open, drops: rationed(25, 50) }],
  ['is firewalled and takes 200 a second', { ...FIREWALLED, drops: rationed(200, 200) }],
  ['is firewalled and cuts bursts at ten', { ...FIREWALLED, drops: rationed(10_000, 10) }],
])('no open port is missed on a host that %s', async (_, host) => {
  const scan = await fakeLan({ [ip]: host }).scanPorts({ ip, ports });

  expect(scan.open).toEqual(open);
});

test('no open port is missed on a host that starts to doze in the middle', async () => {
  const host = { ...FIREWALLED };
  const lan = fakeLan({ [ip]: host });
  lan.clock.after(300, () => (host.delayMs = 200));

  const scan = await lan.scanPorts({ ip, ports });

  expect(scan.open).toEqual(open);
});

test.each([
  [1, 42],
  [150, 340],
])('after round trips of %i ms, a port gets %i ms', async (delayMs, timeoutMs) => {
  const lan = fakeLan({ [ip]: { ...FIREWALLED, delayMs } });
  const tcpProbe = jest.spyOn(lan.network, 'tcpProbe');

  await lan.scanPorts({ ip, ports });

  expect(tcpProbe).toHaveBeenCalledWith(ip, 1000, timeoutMs);
});

test('timers that fire only once a frame let a whole frame of ports leave', async () => {
  const lan = fakeLan({ [ip]: FIREWALLED });
  lan.deps.clock = frameClock(lan.clock);

  await lan.scanPorts({ ip, ports });

  expect(lan.sent({ kind: 'tcp', atMs: 16 })).toHaveLength(128);
});

test("a frame's longer bursts miss no open port on a host that cuts bursts at ten", async () => {
  const lan = fakeLan({ [ip]: { ...FIREWALLED, drops: rationed(10_000, 10) } });
  lan.deps.clock = frameClock(lan.clock);

  const scan = await lan.scanPorts({ ip, ports });

  expect(scan.open).toEqual(open);
});

test('a silent port of a host that rations connections gets at least nine tries', async () => {
  const lan = fakeLan({ [ip]: { ...FIREWALLED, drops: rationed(200, 200) } });

  await lan.scanPorts({ ip, ports: portRange(1, 300) });

  expect(lan.sent({ port: 300 }).length).toBeGreaterThanOrEqual(9);
});

test('an address where nothing answers has only filtered ports', async () => {
  const scan = await fakeLan().scanPorts({ ip, ports: TOP_20_PORTS });

  expect(scan.filtered).toEqual(TOP_20_PORTS);
});

test('a host that goes away in the middle does not slow the scan to a crawl', async () => {
  const lan = fakeLan({ [ip]: { drops: ({ atMs }) => atMs > 1 } });

  const scan = await lan.scanPorts({ ip, ports });

  expect(scan.tookMs).toBeLessThan(10_000);
});

test.each([22, 9100])('open port %i gets one connection, however long the scan', async port => {
  const lan = fakeLan({ [ip]: { open: [port], otherPorts: 'filtered', echo: false } });

  await lan.scanPorts({ ip, ports: [...ports, 9100] });

  expect(lan.sent({ port })).toHaveLength(1);
});

test('a limit of 20 sockets changes no result', async () => {
  const lan = fakeLan({ [ip]: { open } });
  lan.network.socketLimit = 20;

  const scan = await lan.scanPorts({ ip, ports });

  expect(scan).toMatchObject({ outcome: { status: 'completed' }, open, filtered: [] });
});

test('a lost link fails the scan and marks no port filtered', async () => {
  const lan = fakeLan({ [ip]: FIREWALLED });
  lan.clock.after(450, () => (lan.network.failure = 'networkDown'));

  const scan = await lan.scanPorts({ ip, ports });

  expect(scan).toMatchObject({ outcome: { status: 'failed', cause: 'networkDown' }, filtered: [] });
});

test('Stop sends nothing more', async () => {
  const lan = fakeLan({ [ip]: FIREWALLED });

  const { outcome } = await lan.scanPorts({ ip, ports, signal: lan.stopAfter(450) });
  await lan.clock.advance(10_000);

  expect(outcome).toEqual({ status: 'stopped' });
  expect(lan.network.sent.filter(({ atMs }) => atMs > 450)).toEqual([]);
});

test('progress only rises, and ends at 1', async () => {
  const lan = fakeLan({ [ip]: { ...FIREWALLED, loss: 0.19 } });
  const fractions = [];

  await lan.scanPorts({ ip, ports, onProgress: fraction => fractions.push(fraction) });

  expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
