import { run } from '../harness/run';
import { lanWith, startScanner, stopAll } from './scanLab';

const ROUTER = '192.168.1.1';
const ip = '192.168.1.100';

afterEach(stopAll);

/** A router that answers for a service at another address, as a repeater or a sleep proxy does. */
function routerAnsweringFor(address) {
  const services = [{ name: 'Den', type: '_airplay._tcp', port: 47365, hostname: 'den' }];
  return { ip: ROUTER, mdns: { hostname: 'router', services, otherHosts: { den: address } } };
}

test("a host's own name and the router's older one are kept apart", async () => {
  const router = { ip: ROUTER, dns: { hosts: { 'raspberrypi.lan': ip } } };
  await lanWith([router, { ip, mdns: { hostname: 'garage' } }]);
  const scanner = await startScanner({ dnsServers: [ROUTER] });

  const { found } = await scanner.discover();

  expect(found[ip]).toMatchObject({ mdnsName: 'garage.local', dnsName: 'raspberrypi.lan' });
});

test('a scan completes although the DNS server is dead', async () => {
  await lanWith([{ ip }]);
  const scanner = await startScanner({ dnsServers: [ROUTER] });

  const scan = await scanner.discover();

  expect(scan).toMatchObject({ listed: [ip], result: { status: 'completed' } });
});

test('service names keep their dots and their script', async () => {
  const names = ['Lab', 'Lab.', 'v1.2 Küche 打印机'];
  const services = names.map(name => ({ name, type: '_http._tcp', port: 80 }));
  await lanWith([{ ip, mdns: { hostname: 'lab', services } }]);
  const scanner = await startScanner();

  const { found } = await scanner.discover();

  expect(found[ip].services.map(({ name }) => name).sort()).toEqual(names);
});

test('a service that a repeater passes on from another subnet belongs to no device', async () => {
  const { lan } = await lanWith([routerAnsweringFor('10.10.10.106')]);
  const sentThere = await lan.phone.countSent('ip daddr 10.10.10.106');
  const scanner = await startScanner();

  const { found, listed } = await scanner.discover();

  expect(found[ROUTER]).toMatchObject({ mdnsName: 'router.local', services: [] });
  expect([listed, await sentThere()]).toEqual([[ROUTER], 0]);
});

test('a service that a sleep proxy announces belongs to the sleeper', async () => {
  await lanWith([routerAnsweringFor(ip)]);
  const scanner = await startScanner();

  const { found } = await scanner.discover();

  expect(found[ip].services).toMatchObject([{ type: '_airplay._tcp' }]);
  expect(found[ROUTER].services).toEqual([]);
});

test("a sleep proxy's ICMP redirect is no echo reply", async () => {
  const { hosts } = await lanWith([{ ip: ROUTER }]);
  await hosts[0].run('sysctl', '-w', 'net.ipv4.ip_forward=1', 'net.ipv4.conf.all.send_redirects=1');
  await run('ip', 'route', 'add', ip, 'via', ROUTER);
  const scanner = await startScanner();

  const { listed } = await scanner.discover();

  expect(await hosts[0].run('nstat', '-as', 'IcmpOutRedirects')).toContain('IcmpOutRedirects');
  expect(listed).toEqual([ROUTER]);
});

test('a pointer to a service with no address makes no device', async () => {
  const { hosts } = await lanWith([{ ip, otherPorts: 'drop', ping: false }]);
  const reflector = hosts[0].spawn(process.execPath, require.resolve('./barePointer.js'), ip);
  await reflector.waitForLog('listening');
  const scanner = await startScanner();

  const { listed } = await scanner.discover();

  await reflector.waitForLog('answered');
  expect(listed).toEqual([]);
});

describe('a device known only by mDNS', () => {
  const devices = [{ ip, onlyByMdns: true, serviceTypes: ['_airplay._tcp'] }];
  let announcer;
  let scanner;

  beforeEach(async () => {
    [announcer] = (await lanWith([routerAnsweringFor(ip)])).hosts;
    scanner = await startScanner();
    await scanner.discover();
  });

  test('is present in a monitoring round', async () => {
    const { answered } = await scanner.checkPresence({ devices });

    expect(answered).toEqual({ [ip]: true });
  });

  test('is not listed from memory once its records have stopped', async () => {
    await announcer.powerOff();

    const { listed } = await scanner.discover();

    expect(listed).toEqual([]);
  });
});
