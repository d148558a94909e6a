import { createServer } from 'node:https';
import { generate } from 'selfsigned';
import { portRange } from '../../../src/net/ports/portRange';
import { lanWith, startScanner, stopAll } from './scanLab';

const ip = '192.168.1.50';

afterEach(stopAll);

async function bannerFrom(server) {
  await lanWith([{ ip, tcp: [server] }]);
  const scanner = await startScanner();
  return scanner.grabBanner({ ip, port: server.port });
}

test('a server that sends without end gives 512 characters', async () => {
  const { banner } = await bannerFrom({ port: 19, script: 'yes' });

  expect(banner.response).toBe('y\n'.repeat(256));
});

test('a server that sends a byte a second gives what came in time', async () => {
  const { banner } = await bannerFrom({ port: 80, script: 'while printf x; do sleep 1; done' });

  expect(banner.response).toMatch(/^xx?$/);
});

test('a server that sends nothing is silent', async () => {
  expect(await bannerFrom({ port: 4321 })).toEqual({ status: 'silent' });
});

test('a server that hangs up at once is silent', async () => {
  expect(await bannerFrom({ port: 80, script: 'exit' })).toEqual({ status: 'silent' });
});

test('a server that never answers the TLS handshake is not taken for a filtered port', async () => {
  expect(await bannerFrom({ port: 443 })).toEqual({ status: 'tlsFailed' });
});

test("an HTTPS server gives its Server header and its certificate's names", async () => {
  const { hosts } = await lanWith([{ ip }]);
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'nas.lan' }]);
  const server = createServer({ key, cert }, (_, reply) => reply.setHeader('Server', 'DSM').end());
  await hosts[0].serve(5001, server);
  const scanner = await startScanner();

  const { banner } = await scanner.grabBanner({ ip, port: 5001 });

  expect(banner).toMatchObject({ text: 'DSM', certificate: { names: ['nas.lan'] } });
});

test('nothing but a HEAD to its web server is ever written to a printer', async () => {
  const printerPorts = [515, ...portRange(9100, 9109), ...portRange(9112, 9116)];
  const ports = [80, ...printerPorts];
  const [printer] = (await lanWith([{ ip, tcp: ports, ping: false }])).hosts;
  const scanner = await startScanner();

  await scanner.discover({ extraPorts: ports });
  await scanner.checkPresence({ devices: [{ ip, openPorts: printerPorts }] });
  const { open } = await scanner.scanPorts({ ip, ports });
  await Promise.all(ports.map(port => scanner.grabBanner({ ip, port })));

  expect(open).toEqual(ports);
  expect(ports.filter(port => printer.received(port).length > 0)).toEqual([80]);
  expect(printer.received(80).toString()).toMatch(/^HEAD \/ /);
});
