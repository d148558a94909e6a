import { roundTrips } from '../../../src/tools/ping/pingText';
import { attempt, run } from '../harness/run';
import { reportOf, toolsOnLan } from './toolsOnLan';

async function systemPing(address) {
  const { stdout } = await attempt('ping', '-n', '-c', '4', '-W', '2', address);
  expect(stdout).toContain('4 packets transmitted');
  return [...stdout.matchAll(/time=([\d.]+) ms/g)].map(match => Number(match[1]));
}

test('both we and ping see four replies that take the delay of the link', async () => {
  const { host, tools } = await toolsOnLan({ delay: { ms: 100 } });

  const [ours, theirs] = await Promise.all([
    reportOf(tools.newPing(), { host: host.ip }),
    systemPing(host.ip),
  ]);

  const delayed = times => times.filter(ms => ms >= 95);
  expect(delayed(theirs)).toHaveLength(4);
  expect(delayed(roundTrips(ours.replies))).toHaveLength(4);
});

test('both we and ping lose half of the echoes to a host that drops every second one', async () => {
  const { host, tools } = await toolsOnLan();
  const rule = 'icmp type echo-request numgen inc mod 2 == 0 drop';
  await host.run(
    'nft',
    `table ip halves { chain input { type filter hook input priority 0; ${rule}; }; }`,
  );

  const ours = await reportOf(tools.newPing(), { host: host.ip });

  expect(roundTrips(ours.replies)).toHaveLength(2);
  expect(await systemPing(host.ip)).toHaveLength(2);
});

test('an IPv6 link-local address answers without the zone that ping needs', async () => {
  const { lan, host, tools } = await toolsOnLan();

  const [ours, theirs] = await Promise.all([
    reportOf(tools.newPing(), { host: host.linkLocal }),
    systemPing(`${host.linkLocal}%${lan.phone.interfaceName}`),
  ]);

  expect(ours.method).toEqual({ kind: 'icmp' });
  expect([roundTrips(ours.replies).length, theirs.length]).toEqual([4, 4]);
});

test('a host that ping cannot reach is timed by TCP', async () => {
  const { host, tools } = await toolsOnLan({ ping: false, tcp: [443], otherPorts: 'drop' });

  const [ours, theirs] = await Promise.all([
    reportOf(tools.newPing(), { host: host.ip }),
    systemPing(host.ip),
  ]);

  expect(ours.method).toEqual({ kind: 'tcp', port: 443, because: 'ignored' });
  expect([roundTrips(ours.replies).length, theirs.length]).toEqual([4, 0]);
});

test('a phone that may open no ICMP socket times the host by TCP', async () => {
  const { host, tools } = await toolsOnLan();
  await run('sysctl', '-qw', 'net.ipv4.ping_group_range=1 0');

  const ours = await reportOf(tools.newPing(), { host: host.ip });

  expect(ours.method).toEqual({ kind: 'tcp', port: 80, because: 'forbidden' });
  expect(roundTrips(ours.replies)).toHaveLength(4);
});

test('an empty address answers neither us nor ping', async () => {
  const { tools } = await toolsOnLan();

  const [ours, theirs] = await Promise.all([
    reportOf(tools.newPing(), { host: '192.168.1.99' }),
    systemPing('192.168.1.99'),
  ]);

  expect(ours.replies).toEqual(['lost', 'lost', 'lost', 'lost']);
  expect(theirs).toEqual([]);
});
