import { TOP_20_PORTS } from '../../../src/net/ports/commonPorts';
import { portRange } from '../../../src/net/ports/portRange';
import { Random } from '../harness/Random';
import { nmapPorts } from './nmap';
import { lanWith, startScanner, stopAll } from './scanLab';

const ip = '192.168.1.10';
const ports = portRange(1, 2000);
const tcp = new Random(1).sample(ports, 20).sort((a, b) => a - b);

afterEach(stopAll);

test('each port has the state that nmap gives it', async () => {
  await lanWith([{ ip, tcp: [22, 80, 8443], droppedPorts: [23, 445] }]);
  const scanner = await startScanner();

  const { open, closed, filtered } = await scanner.scanPorts({ ip, ports: TOP_20_PORTS });

  expect({ open, closed, filtered }).toEqual(await nmapPorts(ip, TOP_20_PORTS));
});

test.each([
  ['drops what it does not serve', { otherPorts: 'drop' }],
  ['loses a tenth of its packets', { lossPercent: 10 }],
  ['loses a tenth in each direction', { lossPercent: 10, replyLossPercent: 10 }],
  ['is firewalled and lossy', { otherPorts: 'drop', lossPercent: 10 }],
  ['answers after 150 ± 100 ms', { delay: { ms: 150, jitterMs: 100 } }],
  [
    'is firewalled and slow',
    { otherPorts: 'drop', ping: false, delay: { ms: 150, jitterMs: 100 } },
  ],
])('every open port is found on a host that %s', async (_, traits) => {
  await lanWith([{ ip, tcp, ...traits }]);
  const scanner = await startScanner();

  const { open } = await scanner.scanPorts({ ip, ports });

  expect(open).toEqual(tcp);
});

test.each([
  ['cuts bursts off', 'tcp flags syn limit rate over 1000/second burst 20 packets drop'],
  ['rejects by ICMP', `tcp dport != { ${tcp} } reject with icmp type net-unreachable`],
])('every open port is found on a router that %s', async (_, rule) => {
  const { hosts } = await lanWith([{ ip, tcp }]);
  const chain = `chain input { type filter hook input priority 0; ${rule}; }`;
  await hosts[0].run('nft', `table ip router { ${chain}; }`);
  const scanner = await startScanner();

  const scan = await scanner.scanPorts({ ip, ports });

  expect(scan).toMatchObject({ outcome: { status: 'completed' }, open: tcp });
});
