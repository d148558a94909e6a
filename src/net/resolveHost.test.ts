import { EngineError } from 'lanterm-engine/client/EngineError';
import { resolveHost } from './resolveHost';

const knowsNoName = { resolveHost: () => Promise.reject(new EngineError('noSuchName')) };

test('an address needs no lookup', async () => {
  expect(await resolveHost(knowsNoName, 'fe80::1%en0')).toEqual(['fe80::1%en0']);
});

test('an unknown name has no addresses', async () => {
  expect(await resolveHost(knowsNoName, 'nas.test')).toEqual([]);
});

test('IPv4 addresses come first', async () => {
  const engine = { resolveHost: async () => ['fd00::20', '192.168.1.20'] };

  expect(await resolveHost(engine, 'nas.test')).toEqual(['192.168.1.20', 'fd00::20']);
});

test('a failure of the phone is not taken for an unknown name', async () => {
  const engine = { resolveHost: () => Promise.reject(new EngineError('noLocalNetwork')) };

  await expect(resolveHost(engine, 'pi.local')).rejects.toMatchObject({ kind: 'noLocalNetwork' });
});
