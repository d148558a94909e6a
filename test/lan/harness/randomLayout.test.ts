import { randomLayout } from './randomLayout';
import { run } from './run';
import { startLan } from './startLan';

test('the seed decides the layout', () => {
  expect(randomLayout(1, 40)).toEqual(randomLayout(1, 40));
  expect(randomLayout(1, 40)).not.toEqual(randomLayout(2, 40));
});

test('six hosts are enough for every kind', () => {
  expect(new Set(randomLayout(1, 6).map(host => host.kind)).size).toBe(6);
});

test("a layout leaves the phone's address free", () => {
  const addresses = randomLayout(1, 5, '10.0.0.3/29').map(host => host.ip);

  expect(addresses.sort()).toEqual(['10.0.0.1', '10.0.0.2', '10.0.0.4', '10.0.0.5', '10.0.0.6']);
});

test('an ARP scan finds 150 hosts and the phone, and nothing else', async () => {
  const layout = randomLayout(1, 150);
  const lan = await startLan();
  try {
    await lan.addHosts(layout);

    const report = await run('nmap', '-n', '-sn', '192.168.1.0/24');

    const found = [...report.matchAll(/report for (\S+)/g)].map(([, ip]) => ip);
    expect(found.sort()).toEqual([lan.phone, ...layout].map(({ ip }) => ip).sort());
  } finally {
    await lan.stop();
  }
});
