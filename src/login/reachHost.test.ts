import { answer } from '../../test/login/questions';
import { scriptedLogin } from '../../test/login/scriptedLogin';
import { SUCCESS } from '../../test/login/ScriptedServer';

const [FIRST, SECOND] = ['192.0.2.1', '192.0.2.2'];

async function namedHost(failures, hostFields = {}) {
  const scripted = await scriptedLogin([SUCCESS], { host: 'nas.test', ...hostFields });
  Object.assign(scripted.server, { addresses: [FIRST, SECOND], failures });
  return scripted;
}

test.each(['timedOut', 'hostUnreachable'])('%s means unreachable, after 10 s', async kind => {
  const { clock, start } = await namedHost({ [FIRST]: kind, [SECOND]: kind });

  const result = await clock.finish(start().result);

  expect(result.message).toBe('Host unreachable (10 s).');
  expect(clock.uptimeMs()).toBe(10_000);
});

test('a host that wakes within the limit is reached', async () => {
  const { clock, server, start } = await namedHost({ [FIRST]: 'hostUnreachable' }, { host: FIRST });
  const login = start();

  await clock.advance(6000);
  server.failures = {};

  expect((await clock.finish(login.result)).kind).toBe('loggedIn');
});

test('the next address is tried when the first refuses', async () => {
  const { start } = await namedHost({ [FIRST]: 'refused' });

  expect((await start().result).kind).toBe('loggedIn');
});

test('the login goes on with the address whose key the user trusted', async () => {
  const { server, start } = await namedHost({ [FIRST]: 'refused' }, { trustedKey: undefined });
  const login = start();

  await answer(login, 'hostKeyUnknown', true);
  await login.result;

  expect(server.connects.map(connect => connect.ip)).toEqual([FIRST, SECOND, SECOND]);
});

test('a name without an address is not found', async () => {
  const { server, start } = await namedHost({});
  server.addresses = [];

  expect((await start().result).message).toBe('Host not found.');
});

test('without the local network permission, silence points to it', async () => {
  const { app, clock, platform, start } = await namedHost({ [FIRST]: 'timedOut' }, { host: FIRST });
  platform.networkStatus.permission = 'denied';
  await app.network.checkPermission();

  const result = await clock.finish(start().result);

  expect(result.detail).toContain('Local network access is off');
});

test('the next address is tried while the first stays silent', async () => {
  const { clock, start } = await namedHost({ [FIRST]: 'timedOut' });

  expect((await clock.finish(start().result)).kind).toBe('loggedIn');
  expect(clock.uptimeMs()).toBe(2000);
});

test('the next address is left alone when the first answers', async () => {
  const { clock, server, start } = await namedHost({ [FIRST]: 'notSsh' });

  await clock.finish(start().result);

  expect(server.connects.map(connect => connect.ip)).toEqual([FIRST]);
});

test('an address that answers after another leaves no connection open', async () => {
  const { clock, server, start } = await namedHost({});
  server.delaysMs = { [FIRST]: 5000 };

  start();
  await clock.advance(10_000);

  expect(server.connects).toHaveLength(2);
  expect(server.connectionsOpen).toBe(1);
});
