import { TOP_1000_PORTS } from '../../../src/net/ports/commonPorts';
import { portRange } from '../../../src/net/ports/portRange';
import { randomLayout } from '../harness/randomLayout';
import { waitUntil } from '../harness/waitUntil';
import { lanWith, startScanner, stopAll } from './scanLab';

const ip = '192.168.1.10';
const FIREWALLED = { ip, tcp: [22, 8080], otherPorts: 'drop' };

// Both are long enough to be caught in the middle.
const WIDE_LAN = { phone: '192.168.1.23/22' };
const SCANS = [
  ['discovery', async (scanner, signal) => (await scanner.discover({ signal })).result],
  [
    'a port scan',
    async (scanner, signal) =>
      (await scanner.scanPorts({ ip, ports: portRange(1, 65_535), signal })).outcome,
  ],
];

afterEach(stopAll);

function waitUntilBusy(scanner) {
  return waitUntil('the scan has many sockets open', () => scanner.descriptorsInUse() > 100);
}

test('a limit of 256 descriptors changes no finding', async () => {
  await lanWith(randomLayout(2, 20).filter(host => host.kind !== 'lossy'));
  const unlimited = await (await startScanner()).discover();

  const limited = await (await startScanner({ descriptors: 256 })).discover();

  expect([limited.result, limited.found]).toEqual([unlimited.result, unlimited.found]);
});

test('a port scan with about 20 sockets finds exactly the open ports', async () => {
  await lanWith([{ ip, tcp: [22, 8080] }]);
  const scanner = await startScanner({ descriptors: 28 });

  const scan = await scanner.scanPorts({ ip, ports: TOP_1000_PORTS });

  expect(scan).toMatchObject({ outcome: { status: 'completed' }, open: [22, 8080], filtered: [] });
});

test.each(SCANS)('Stop during %s leaves no socket open', async (_, scan) => {
  await lanWith([FIREWALLED], WIDE_LAN);
  const scanner = await startScanner();
  const idle = scanner.descriptorsInUse();
  const stop = new AbortController();
  const outcome = scan(scanner, stop.signal);
  await waitUntilBusy(scanner);

  stop.abort();

  expect(await outcome).toMatchObject({ status: 'stopped' });
  await waitUntil('every socket is closed', () => scanner.descriptorsInUse() === idle);
});

test.each(SCANS)('a link that goes down during %s fails it with that cause', async (_, scan) => {
  const { lan } = await lanWith([FIREWALLED], WIDE_LAN);
  const scanner = await startScanner();
  const outcome = scan(scanner, new AbortController().signal);
  await waitUntilBusy(scanner);

  await lan.phone.linkDown();

  expect(await outcome).toMatchObject({ status: 'failed', cause: 'networkDown' });
});
