import fc from 'fast-check';
import { DEMO_DEVICES } from './demoDevices';
import { Confinement } from './Confinement';
import { RunningDevice } from './RunningDevice';

const DNS_PORT = 5300;
const SEEDED = { seed: 1, numRuns: 300 };

const { router, nas } = DEMO_DEVICES;
const anyHost = fc.oneof(
  fc.constantFrom(router.ip, nas.ip),
  fc.constantFrom('127.0.0.1', '::1', '0.0.0.0', '224.0.0.251', '192.168.1.255', 'localhost'),
  fc.constantFrom(`${router.ip}:53`, `${router.ip}:5353`, `::ffff:${nas.ip}`, 'printer.local'),
  fc.oneof(fc.ipV4Extended(), fc.ipV6(), fc.domain(), fc.string()),
);
const anyPort = fc.oneof(fc.constantFrom(22, 80, 445), fc.integer({ min: 0, max: 65_535 }));

let devices;
beforeAll(async () => {
  devices = await Promise.all([router, nas].map(RunningDevice.start));
});
afterAll(() => Promise.all(devices.map(device => device.stop())));

/** No engine is behind it, so that even a failing test sends nothing. */
async function whatReachesTheEngine(request, stopped = new AbortController().signal) {
  const forwarded = [];
  async function record(text) {
    forwarded.push(JSON.parse(text));
    return '{"ok":null}';
  }
  const confinement = new Confinement(record, { devices, dnsPort: DNS_PORT, stopped });
  await confinement.call(JSON.stringify({ timeoutMs: 1, ...request }));
  return forwarded;
}

test.each(['tcpProbe', 'readBanner', 'sshConnect'])(
  '%s reaches only the loopback port that the demo opened for that address',
  async op => {
    const property = fc.asyncProperty(anyHost, anyPort, async (ip, port) => {
      const server = devices.find(device => device.ip === ip)?.servers.get(port);

      const forwarded = await whatReachesTheEngine({ op, ip, port });

      expect(forwarded).toMatchObject(server ? [{ ip: '127.0.0.1', port: server.port }] : []);
    });
    await fc.assert(property, SEEDED);
  },
);

test("a lookup reaches no DNS server but the demo's own", async () => {
  const reached = new Set();

  for (const servers of fc.sample(fc.array(anyHost, { maxLength: 3 }), SEEDED)) {
    const request = { op: 'dnsLookup', name: 'example.com', type: 'A', servers };
    const forwarded = await whatReachesTheEngine(request);
    forwarded.flatMap(each => each.servers).forEach(server => reached.add(server));
  }

  expect([...reached]).toEqual([`127.0.0.1:${DNS_PORT}`]);
});

test.each([
  ['icmpPing', ip => ({ ip })],
  ['resolveHost', name => ({ name })],
  ['mdnsStart', type => ({ id: 1, types: ['_smb._tcp', type] })],
  ['setLocalNetwork', address => ({ network: { interfaceName: 'demo0', address } })],
  ['an unknown request', ip => ({ ip, port: 80 })],
])('%s never reaches the engine', async (op, fieldsFor) => {
  const property = fc.asyncProperty(anyHost, async host => {
    expect(await whatReachesTheEngine({ op, ...fieldsFor(host) })).toEqual([]);
  });
  await fc.assert(property, SEEDED);
});

test('nothing reaches the engine once the demo has stopped', async () => {
  const request = { op: 'tcpProbe', ip: nas.ip, port: 445 };

  expect(await whatReachesTheEngine(request, AbortSignal.abort())).toEqual([]);
});
