import { fakeLan } from '../../../test/scan/fakeLan';
import { neverStopped } from '../../../test/scan/recordScans';
import { grabBanner, grabBanners } from './grabBanner';

const ip = '192.168.1.10';
const NGINX = 'HTTP/1.1 200 OK\r\nServer: nginx/1.20.1\r\n\r\n';
const certificate = { names: ['nas.local'], issuer: 'Synology', expiresAtMs: 1_900_000_000_000 };

function grab(lan, target) {
  return lan.clock.finish(grabBanner(lan.deps, { ip, signal: neverStopped(), ...target }));
}

test.each([
  [{ port: 80 }, '192.168.1.10'],
  [{ port: 8080, hostname: 'nas.local' }, 'nas.local:8080'],
  [{ port: 80, ip: 'fe80::1%wlan0' }, '[fe80::1]'],
  [{ port: 80, hostname: 'x\r\n\r\nGET /reboot' }, '192.168.1.10'],
])('an HTTP port at %j is sent HEAD for %s', async (target, host) => {
  const lan = fakeLan();

  await grab(lan, target);

  const request = `HEAD / HTTP/1.1\r\nHost: ${host}\r\nConnection: close\r\n\r\n`;
  expect(lan.network.sent).toMatchObject([{ text: request }]);
});

test.each([22, 515, 9100, 4321])('port %i is only listened to', async port => {
  const lan = fakeLan({ [ip]: { open: [port] } });

  await grab(lan, { port });

  expect(lan.network.sent).toMatchObject([{ text: undefined }]);
});

test('a TLS port gives its Server header and its certificate', async () => {
  const host = { open: [443], banners: { 443: NGINX }, certificates: { 443: certificate } };

  const { banner } = await grab(fakeLan({ [ip]: host }), { port: 443 });

  expect(banner).toMatchObject({ server: 'nginx/1.20.1', certificate });
});

test('a plain server on a TLS port is read without TLS', async () => {
  const host = { open: [8443], banners: { 8443: NGINX } };

  const { banner } = await grab(fakeLan({ [ip]: host }), { port: 8443 });

  expect(banner.text).toBe('nginx/1.20.1');
});

test.each([
  ['silent', 22, { open: [22] }],
  ['closed', 22, {}],
  ['filtered', 22, { otherPorts: 'filtered' }],
  ['tlsFailed', 443, { open: [443] }],
])('a port without a banner is reported as %s within 1.5 s', async (status, port, host) => {
  const lan = fakeLan({ [ip]: host });

  expect(await grab(lan, { port })).toEqual({ status });
  expect(lan.clock.uptimeMs()).toBeLessThanOrEqual(1500);
});

test("the phone's own failure is not the port's", async () => {
  const lan = fakeLan();
  lan.network.failure = 'networkDown';

  expect(await grab(lan, { port: 22 })).toEqual({ status: 'failed', cause: 'networkDown' });
});

test('Stop ends the wait', async () => {
  const lan = fakeLan();

  expect(await grab(lan, { port: 22, signal: lan.stopAfter(10) })).toEqual({ status: 'stopped' });
});

test('of several ports, those that say something are reported', async () => {
  const lan = fakeLan({ [ip]: { open: [80, 445], banners: { 80: NGINX } } });
  const onBanner = jest.fn();

  await lan.clock.finish(
    grabBanners(lan.deps, { ip, ports: [80, 445], signal: neverStopped(), onBanner }),
  );

  expect(onBanner.mock.calls).toMatchObject([[80, { text: 'nginx/1.20.1' }]]);
});
