import { UNPRIVILEGED } from './isolation';
import type { Lan } from './Lan';
import { attempt, run } from './run';
import { startLan } from './startLan';

const ROUTER = '192.168.1.1';
let lan: Lan;

beforeEach(async () => {
  lan = await startLan({ dns: ROUTER });
  await lan.addHost({
    ip: ROUTER,
    dns: { hosts: { 'nas.test': '192.168.1.20' }, txt: { 'big.test': 'x'.repeat(3000) } },
  });
});
afterEach(() => lan.stop());

test("the phone's resolver finds a name and its reverse on the LAN", async () => {
  expect(await run('getent', 'hosts', 'nas.test')).toContain('192.168.1.20');
  expect(await run('getent', 'hosts', '192.168.1.20')).toContain('nas.test');
});

test('a long text record comes truncated over UDP', async () => {
  expect(await run('dig', 'big.test', 'TXT')).toContain('Truncated, retrying in TCP mode');
});

test('the phone pings without privilege', async () => {
  expect(await run(...UNPRIVILEGED, 'ping', '-c1', ROUTER)).toContain('1 received');
});

test('the phone has no network while its link is down', async () => {
  await lan.phone.linkDown();
  expect((await attempt('ping', '-c1', ROUTER)).stderr).toContain('Network is unreachable');

  await lan.phone.linkUp();
  expect(await run('ping', '-c1', ROUTER)).toContain('1 received');
});

test('a tunnel takes the default route', async () => {
  await lan.phone.addInterface({ name: 'tun0', address: '10.6.6.1/32', defaultRoute: true });

  expect(await run('ip', 'route', 'get', '192.0.2.1')).toContain('dev tun0');
});

test('the phone counts the packets that match', async () => {
  const pingsSent = await lan.phone.countSent('icmp type echo-request');

  await run('ping', '-c3', '-i0.01', ROUTER);
  await run('dig', 'nas.test');

  expect(await pingsSent()).toBe(3);
});
