import { resolveHost } from './resolveHost';

const knowsNoName = { resolveHost: () => Promise.reject(new Error('no such name')) };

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
