import { createServer } from 'node:net';
import type { Lan } from './Lan';
import { attempt, run, script } from './run';
import { startLan } from './startLan';
import { waitUntil } from './waitUntil';

const ip = '192.168.1.50';
let lan: Lan;

beforeEach(async () => {
  lan = await startLan();
});
afterEach(() => lan.stop());

async function portStates(address: string, ports: string) {
  const report = await run('nmap', '-n', '-sT', '-Pn', '-p', ports, address);
  return [...report.matchAll(/^\d+\/tcp +(\w+)/gm)].map(([, state]) => state);
}

async function answersPing(address: string) {
  return (await attempt('ping', '-c1', '-W1', address)).status === 0;
}

function askAvahi(address: string, name: string, type: string) {
  return run('dig', '+short', '-p', '5353', `@${address}`, name, type);
}

test('a host refuses the ports that it does not serve', async () => {
  await lan.addHost({ ip, tcp: [22], droppedPorts: [24] });

  expect(await portStates(ip, '22-24')).toEqual(['open', 'closed', 'filtered']);
});

test('a firewalled host drops the ports that it does not serve', async () => {
  await lan.addHost({ ip, tcp: [22], otherPorts: 'drop' });

  expect(await portStates(ip, '22-23')).toEqual(['open', 'filtered']);
});

test('a middlebox answers for free addresses and leaves real hosts alone', async () => {
  await lan.addHost({ ip, tcp: [80] });
  await lan.addMiddlebox({ refusedPorts: [80] });

  expect(await portStates('192.168.1.200', '80-81')).toEqual(['closed', 'filtered']);
  expect(await portStates(ip, '80-81')).toEqual(['open', 'closed']);
});

test('a host can ignore pings', async () => {
  await lan.addHost({ ip, ping: false });

  expect(await answersPing(ip)).toBe(false);
});

test('a host answers at its link-local address', async () => {
  const host = await lan.addHost({ ip });

  expect(await answersPing(`${host.linkLocal}%lab0`)).toBe(true);
});

test.each(['lossPercent', 'replyLossPercent'])('%s loses about that share', async trait => {
  await lan.addHost({ ip, [trait]: 10 });

  const report = await run('ping', '-q', '-c2000', '-i0.001', ip);

  // Seven standard deviations either way.
  const received = Number(/(\d+) received/.exec(report)?.[1]);
  expect(received).toBeGreaterThan(1700);
  expect(received).toBeLessThan(1900);
});

test('a slow host never answers sooner than its delay allows', async () => {
  await lan.addHost({ ip, delay: { ms: 150, jitterMs: 100 } });

  const report = await run('ping', '-q', '-c5', '-i0.3', ip);

  const [, quickestMs] = /min\S+ = ([\d.]+)/.exec(report) ?? [];
  expect(Number(quickestMs)).toBeGreaterThan(49);
});

test('a host is silent while it is off', async () => {
  const host = await lan.addHost({ ip });

  await host.powerOff();
  expect(await answersPing(ip)).toBe(false);

  await host.powerOn();
  expect(await answersPing(ip)).toBe(true);
});

test('a host that moves takes its name along', async () => {
  const host = await lan.addHost({ ip, mdns: { hostname: 'pi' } });

  await host.moveTo('192.168.1.51');

  expect(await answersPing(ip)).toBe(false);
  expect(await askAvahi(host.ip, 'pi.local', 'A')).toBe('192.168.1.51\n');
});

test('a new host can take the address of one that left', async () => {
  const first = await lan.addHost({ ip, tcp: [22] });
  await answersPing(ip);

  await first.stop();
  await lan.addHost({ ip, tcp: [23] });

  expect(await portStates(ip, '22-23')).toEqual(['closed', 'open']);
});

test('Avahi publishes a service with its text', async () => {
  const services = [{ name: 'Lab', type: '_http._tcp', port: 80, txt: { model: 'R&D <1>' } }];
  await lan.addHost({ ip, mdns: { hostname: 'pi', services } });

  expect(await askAvahi(ip, 'Lab._http._tcp.local', 'TXT')).toBe('"model=R&D <1>"\n');
});

test("Avahi can publish another host's service", async () => {
  const services = [{ name: 'TV', type: '_airplay._tcp', port: 7000, hostname: 'tv' }];
  const otherHosts = { tv: '192.168.1.99' };
  await lan.addHost({ ip, mdns: { hostname: 'proxy', services, otherHosts } });

  expect(await askAvahi(ip, 'TV._airplay._tcp.local', 'SRV')).toContain('7000 tv.local.');
  expect(await askAvahi(ip, 'tv.local', 'A')).toBe('192.168.1.99\n');
});

test.each([{ banner: 'hello\n' }, { script: 'echo hello' }])(
  'a port greets its clients with %j',
  async server => {
    await lan.addHost({ ip, tcp: [{ port: 21, ...server }] });

    expect(await run('bash', '-c', `head -n1 </dev/tcp/${ip}/21`)).toBe('hello\n');
  },
);

test('a port keeps what it receives', async () => {
  const host = await lan.addHost({ ip, tcp: [9100] });

  await run(...script(`printf page | socat -u - TCP:${ip}:9100`));

  await waitUntil('the bytes arrive', () => host.received(9100).length > 0);
  expect(host.received(9100).toString()).toBe('page');
});

test("a server of the test's own answers on a host's port", async () => {
  const host = await lan.addHost({ ip });
  const server = createServer(client => client.end('hello'));

  await host.serve(7, server);

  expect(await run('socat', '-u', `TCP:${ip}:7`, '-')).toBe('hello');
});
