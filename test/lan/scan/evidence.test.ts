import { openPortsOf } from '../../scan/recordScans';
import { lanWith, startScanner, stopAll } from './scanLab';

const SILENT = { otherPorts: 'drop', ping: false };
const PING_ONLY = { ip: '192.168.1.60', otherPorts: 'drop' };

afterEach(stopAll);

test('a host that answers only ping is listed, with no open port', async () => {
  await lanWith([PING_ONLY]);
  const scanner = await startScanner();

  const { found } = await scanner.discover();

  expect(openPortsOf(found[PING_ONLY.ip])).toEqual([]);
});

test('a host that answers only ping is present in a monitoring round', async () => {
  await lanWith([PING_ONLY]);
  const scanner = await startScanner();

  const { answered } = await scanner.checkPresence({ devices: [{ ip: PING_ONLY.ip }] });

  expect(answered).toEqual({ [PING_ONLY.ip]: true });
});

test('a lone host that only refuses is listed', async () => {
  await lanWith([{ ip: '192.168.1.30', ...SILENT, refusedPorts: [80, 443] }]);
  const scanner = await startScanner();

  const { listed } = await scanner.discover();

  expect(listed).toEqual(['192.168.1.30']);
});

test('an address that answers only ARP, as behind a Wi-Fi extender, is not listed', async () => {
  const extender = { ip: '192.168.1.2', aliases: ['192.168.1.70', '192.168.1.71'] };
  await lanWith([extender, { ip: '192.168.1.72', ...SILENT }]);
  const scanner = await startScanner();

  const { listed } = await scanner.discover();

  expect(listed).toEqual([extender.ip, ...extender.aliases]);
});

test('an unanswered echo tells whether the address answered ARP', async () => {
  await lanWith([{ ip: '192.168.1.72', ...SILENT }]);
  const { engine } = await startScanner();

  expect(await engine.icmpPing('192.168.1.72', 500)).toEqual({ hasLeft: true });
  expect(await engine.icmpPing('192.168.1.73', 50)).toEqual({ hasLeft: false });
});

describe.each([
  ['resets', { refusedPorts: [80, 443] }, ['443/closed', '80/closed']],
  ['accepts', { tcp: [443] }, ['443/open']],
])('where a firewall %s connections for every empty address', (_, middlebox, middleboxAnswers) => {
  const HOSTS = [
    { ip: '192.168.1.1', ...SILENT, tcp: [80] },
    { ip: '192.168.1.10', ...SILENT, tcp: [22], refusedPorts: [80, 443] },
    { ip: '192.168.1.30', otherPorts: 'drop', refusedPorts: [80, 443] },
  ];
  let scanner;

  beforeEach(async () => {
    const { lan } = await lanWith(HOSTS);
    await lan.addMiddlebox(middlebox);
    scanner = await startScanner();
  });

  test("only the real hosts are ever listed, and the firewall's answers are named", async () => {
    const scan = await scanner.discover();

    expect(scan).toMatchObject({ listed: HOSTS.map(({ ip }) => ip), result: { middleboxAnswers } });
  });

  test('a device that has gone misses its monitoring round', async () => {
    const devices = [{ ip: '192.168.1.99', openPorts: [443] }];

    const { answered } = await scanner.checkPresence({ devices, middleboxAnswers });

    expect(answered).toEqual({ '192.168.1.99': false });
  });
});

test("a firewall behind Linux's proxy ARP, which answers late, adds no device", async () => {
  const [router] = (await lanWith([{ ip: '192.168.1.1' }, { ip: '192.168.1.10' }])).hosts;
  const rules = 'policy drop; tcp dport { 80, 443 } reject with tcp reset;';
  await router.run(
    'nft',
    `table ip f { chain c { type filter hook forward priority 0; ${rules} }; }`,
  );
  await router.run('sysctl', '-w', 'net.ipv4.ip_forward=1', 'net.ipv4.conf.eth0.proxy_arp_pvlan=1');
  const scanner = await startScanner();

  const { listed, result } = await scanner.discover();

  expect(listed).toEqual(['192.168.1.1', '192.168.1.10']);
  expect(result.middleboxAnswers).toEqual(['443/closed', '80/closed']);
});
