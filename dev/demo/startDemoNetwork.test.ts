import { startDemoNetwork } from './startDemoNetwork';

const PATIENT_MS = 20_000;
const DNS = { servers: ['192.168.1.1'], timeoutMs: PATIENT_MS };
const HEAD = { timeoutMs: PATIENT_MS, maxBytes: 512, send: 'HEAD / HTTP/1.0\r\n\r\n' };

let demo;
beforeEach(async () => {
  demo = await startDemoNetwork();
});
afterEach(() => demo.stop());

test.each([
  ['a served port', '192.168.1.5', 445, PATIENT_MS, 'open'],
  ['another port of that device', '192.168.1.5', 23, PATIENT_MS, 'closed'],
  ['another port of a firewalled device', '192.168.1.20', 23, 10, 'filtered'],
  ['an empty address', '192.168.1.200', 80, 10, 'filtered'],
])('a probe of %s tells its state', async (_what, ip, port, timeoutMs, state) => {
  expect(await demo.engine.tcpProbe(ip, port, timeoutMs)).toMatchObject({ state });
});

test('a web port names its server', async () => {
  const { data } = await demo.engine.readBanner('192.168.1.5', 80, HEAD);

  expect(atob(data)).toContain('Server: nginx');
});

test("a TLS port shows a certificate in the device's name", async () => {
  const banner = await demo.engine.readBanner('192.168.1.5', 5001, { ...HEAD, tls: true });

  expect(banner.certificate.names).toEqual(['diskstation.lan']);
});

test.each([
  ['A', 'homelab.lan', '192.168.1.8'],
  ['AAAA', 'example.com', '2001:db8::10'],
  ['CNAME', 'www.example.com', 'example.com.'],
  ['MX', 'example.com', '10 mail.example.com.'],
  ['TXT', 'example.com', '"v=spf1 mx -all"'],
  ['NS', 'example.com', 'ns1.example.com.'],
  ['SOA', 'example.com', 'ns1.example.com. hostmaster.example.com. 42 7200 3600 1209600 300'],
  ['SRV', '_imaps._tcp.example.com', '10 5 993 mail.example.com.'],
  ['PTR', '192.168.1.8', 'homelab.lan.'],
])("the router's DNS has a record of type %s", async (type, name, text) => {
  expect(await demo.engine.dnsLookup(name, type, DNS)).toMatchObject([{ type, text }]);
});

test("the router's DNS denies an unknown name", async () => {
  const lookup = demo.engine.dnsLookup('nobody.lan', 'A', DNS);

  await expect(lookup).rejects.toMatchObject({ kind: 'noSuchName' });
});

test.each(['raspberrypi.lan', 'RaspberryPi.local.'])('%s resolves to its device', async name => {
  expect(await demo.engine.resolveHost(name, PATIENT_MS)).toEqual(['192.168.1.2']);
});

test('a browse reports the services of its types', async () => {
  const service = await new Promise(found => demo.engine.mdnsBrowse(['_ipp._tcp'], found));

  expect(service).toMatchObject({ hostname: 'printer.local', addresses: ['192.168.1.10'] });
});

test('the engine and an SSH host agree on its fingerprint', async () => {
  const { ip, ssh } = demo.devices.pi;
  const options = { ip, port: 22, allowOldAlgorithms: false, timeoutMs: PATIENT_MS };

  const { hostKey } = await demo.engine.sshConnect(options);

  expect(hostKey.fingerprint).toBe(ssh.fingerprint());
});

test('a device that is powered off answers nothing', async () => {
  demo.devices.nas.powerOff();

  expect(await demo.engine.icmpPing('192.168.1.5', 10)).toEqual({});
  expect(await demo.engine.tcpProbe('192.168.1.5', 445, 10)).toMatchObject({ state: 'filtered' });
});

test('a device that is powered on again answers', async () => {
  demo.devices.nas.powerOff();

  demo.devices.nas.powerOn();

  expect(await demo.engine.icmpPing('192.168.1.5', PATIENT_MS)).toHaveProperty('rttMs');
});

test('stopping ends a probe that waits in silence', async () => {
  const outcome = demo.engine.tcpProbe('192.168.1.200', 80, 3_600_000).catch(error => error);

  await demo.stop();

  expect(await outcome).toMatchObject({ kind: 'closed' });
});
