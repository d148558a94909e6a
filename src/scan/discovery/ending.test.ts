import { fakeLan, hostsInARow, linkAt } from '../../../test/scan/fakeLan';

const HOSTS = {
  ...hostsInARow(2, 8, { open: [22], dnsName: 'pi.lan', banners: { 22: 'SSH-2.0-x\r\n' } }),
  '192.168.1.60': { otherPorts: 'filtered' },
  '192.168.1.90': { echo: false, otherPorts: 'filtered', services: [{ type: '_http._tcp' }] },
  '192.168.1.126': { echo: false, open: [80], dnsName: 'last.lan', banners: { 80: 'hello' } },
};

describe('Stop', () => {
  test('ends the scan at once, with what was found', async () => {
    const lan = fakeLan(HOSTS);

    const { result, listed, tookMs } = await lan.discover({ signal: lan.stopAfter(500) });

    expect([result.status, tookMs]).toEqual(['stopped', 500]);
    expect(listed).toContain('192.168.1.60');
  });

  test('sends and reports nothing more', async () => {
    const lan = fakeLan(HOSTS);
    const report = jest.fn();
    await lan.discover({ signal: lan.stopAfter(140), onFinding: report, onProgress: report });
    report.mockClear();

    await lan.clock.advance(10_000);

    expect(report).not.toHaveBeenCalled();
    expect(lan.network.sent.filter(({ atMs }) => atMs > 140)).toEqual([]);
  });

  test('leaves no socket or timer once the last probes have timed out', async () => {
    const lan = fakeLan(HOSTS);
    await lan.discover({ signal: lan.stopAfter(200) });

    await lan.clock.advance(1500);

    expect([lan.network.openSockets, lan.clock.pendingTimers]).toEqual([0, 0]);
  });

  test('before the start sends nothing', async () => {
    const lan = fakeLan(HOSTS);

    const { result } = await lan.discover({ signal: AbortSignal.abort() });

    expect([result.status, lan.network.sent]).toEqual(['stopped', []]);
  });
});

describe("the phone's own failures", () => {
  test.each(['networkDown', 'notPermitted'])('%s ends the scan with that cause', async cause => {
    const lan = fakeLan(HOSTS);
    lan.clock.after(500, () => (lan.network.failure = cause));

    const { result } = await lan.discover();

    expect(result).toMatchObject({ status: 'failed', cause });
  });

  test.each([256, 20])('a limit of %i sockets changes no finding', async socketLimit => {
    const link = linkAt('192.168.1.23', 25);
    const unlimited = await fakeLan(HOSTS).discover({ link });
    const lan = fakeLan(HOSTS);
    lan.network.socketLimit = socketLimit;

    const limited = await lan.discover({ link });

    expect(limited.found).toEqual(unlimited.found);
  });

  test('a scan outlasts a second without any socket', async () => {
    const lan = fakeLan(HOSTS);
    lan.clock.after(300, () => (lan.network.failure = 'noBuffers'));
    lan.clock.after(1300, () => (lan.network.failure = undefined));

    const { listed } = await lan.discover();

    expect(listed).toEqual(Object.keys(HOSTS));
  });

  test('a scan that never gets a socket fails', async () => {
    const lan = fakeLan(HOSTS);
    lan.network.socketLimit = 0;

    const { result } = await lan.discover();

    expect(result).toMatchObject({ status: 'failed', cause: 'outOfSockets' });
  });

  test('a system that forbids only ping still scans by TCP', async () => {
    const lan = fakeLan({ '192.168.1.9': {} });
    lan.network.echoFailure = 'notPermitted';

    const { result, listed } = await lan.discover();

    expect([result.status, listed]).toEqual(['completed', ['192.168.1.9']]);
  });

  test('a scan without mDNS lists what it can, and does not count as completed', async () => {
    const lan = fakeLan({ '192.168.1.9': {} });
    lan.network.browseFailure = 'internal';

    const { result, listed } = await lan.discover();

    expect([result.status, listed]).toEqual(['failed', ['192.168.1.9']]);
  });
});
