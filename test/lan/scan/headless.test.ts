import { randomLayout } from '../harness/randomLayout';
import { attempt, run } from '../harness/run';
import { HEADLESS_SCAN, headlessJson } from './headless';
import { lanWith, stopAll } from './scanLab';

const ip = '192.168.1.10';

afterEach(stopAll);

test('a scan without privilege lists all of 40 mixed devices and nothing else', async () => {
  const layout = randomLayout(1, 40);
  await lanWith(layout);

  const { devices } = await headlessJson();

  expect(devices.map(each => each.ip).sort()).toEqual(layout.map(each => each.ip).sort());
});

test('the JSON describes each device', async () => {
  const services = [{ name: 'Office', type: '_ipp._tcp', port: 631 }];
  await lanWith([{ ip, tcp: [80, 631], mdns: { hostname: 'printer', services } }]);

  expect(await headlessJson()).toEqual({
    tookMs: expect.any(Number),
    devices: [
      {
        ip,
        hostname: 'printer.local',
        likelyType: 'printer',
        openPorts: [80, 631],
        services: ['_ipp._tcp'],
        listedAtMs: expect.any(Number),
      },
    ],
  });
});

test('without --json a table is printed', async () => {
  await lanWith([{ ip, tcp: [22, 80] }]);

  const table = await run(...HEADLESS_SCAN, '--interface', 'lab0');

  expect(table).toMatch(/^192\.168\.1\.10 +ssh_host +22 80$/m);
});

test("with a host and ports, that host's open ports are printed", async () => {
  await lanWith([{ ip, tcp: [22, 9731] }]);

  const report = await headlessJson(['--host', ip, '--ports', '1-10000']);

  expect(report).toEqual({ tookMs: expect.any(Number), openPorts: [22, 9731] });
});

test.each([
  [[], 'Name the interface'],
  [['--host', ip, '--ports', '22'], 'Name the interface'],
  [['--interface', 'lab0', '--ports', '22'], 'Name the host'],
  [['--interface', 'lab0', '--host', ip, '--ports', '1-10001'], 'at most 10,000 ports'],
])('the flags %j are refused, and nothing is sent', async (flags, message) => {
  const { lan } = await lanWith([]);
  const sent = await lan.phone.countSent('meta nfproto ipv4');

  const outcome = await attempt(...HEADLESS_SCAN, ...flags);

  expect(outcome).toEqual({ status: 1, stdout: '', stderr: expect.stringContaining(message) });
  expect(await sent()).toBe(0);
});
