import { run } from '../harness/run';
import { HEADLESS_SCAN } from './headless';
import { lanWith, stopAll } from './scanLab';

const SMALL_LAN = { phone: '172.20.5.140/26' };
const SILENT = { otherPorts: 'drop', ping: false };
const HOSTS = [
  { ip: '172.20.5.130', tcp: [22, 631] },
  { ip: '172.20.5.161', tcp: [], ping: false },
  { ip: '172.20.5.190', tcp: [445], ...SILENT },
];
const OPEN_PORTS = Object.fromEntries(HOSTS.map(({ ip, tcp }) => [ip, tcp]));

afterEach(stopAll);

async function openPortsByAddress(...commandPrefix) {
  const json = await run(...commandPrefix, ...HEADLESS_SCAN, '--interface', 'lab0', '--json');
  return Object.fromEntries(JSON.parse(json).devices.map(({ ip, openPorts }) => [ip, openPorts]));
}

test.each([
  ['no gateway', () => run('ip', 'route', 'delete', 'default')],
  ['no DNS server', phone => phone.useDnsServers([])],
  ['a dead DNS server', phone => phone.useDnsServers(['172.20.5.190'])],
  ['no permission to ping', () => run('sysctl', '-w', 'net.ipv4.ping_group_range=1 0')],
])('a computer with %s finds every device and port', async (_, arrange) => {
  const { lan } = await lanWith(HOSTS, SMALL_LAN);
  await arrange(lan.phone);

  expect(await openPortsByAddress()).toEqual(OPEN_PORTS);
});

test('a computer with 256 descriptors finds every device and port', async () => {
  await lanWith(HOSTS, SMALL_LAN);

  expect(await openPortsByAddress('prlimit', '--nofile=256')).toEqual(OPEN_PORTS);
});
