import { startEngine } from '../../dev/engine/startEngine';
import { closedPort, LOOPBACK, openUdp, PATIENT_MS, serveTcp } from './servers/loopback';

const { engine, stop } = startEngine();
afterAll(stop);

test('a port that accepts is open', async () => {
  const probe = await engine.tcpProbe(LOOPBACK, await serveTcp(), PATIENT_MS);

  expect(probe).toEqual({ state: 'open', rttMs: expect.any(Number) });
});

test('a port that accepts and at once resets is open', async () => {
  const port = await serveTcp(socket => socket.resetAndDestroy());

  expect(await engine.tcpProbe(LOOPBACK, port, PATIENT_MS)).toMatchObject({ state: 'open' });
});

test('a port that refuses is closed', async () => {
  const probe = await engine.tcpProbe(LOOPBACK, await closedPort(), PATIENT_MS);

  expect(probe.state).toBe('closed');
});

test('a name is refused in place of an address', async () => {
  await expect(engine.tcpProbe('nas.test', 22, PATIENT_MS)).rejects.toMatchObject({
    kind: 'invalidRequest',
    message: 'nas.test is not an IP address.',
  });
});

test('running out of descriptors is an error and not a port state', async () => {
  const limited = startEngine({ commandPrefix: ['sh', '-c', 'ulimit -n 32 && exec "$0"'] });
  const silent = {
    servers: [`${LOOPBACK}:${(await openUdp()).address().port}`],
    timeoutMs: PATIENT_MS,
  };
  const lookups = Array.from({ length: 40 }, () =>
    limited.engine.dnsLookup('nas.test', 'A', silent),
  );
  await Promise.race(lookups).catch(() => 'every descriptor is in use');

  const probe = limited.engine.tcpProbe(LOOPBACK, await serveTcp(), PATIENT_MS);

  await expect(probe.finally(limited.stop)).rejects.toMatchObject({ kind: 'noDescriptors' });
});
