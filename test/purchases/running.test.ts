import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { listenOnLoopback } from '../../dev/demo/listenOnLoopback';
import { waitUntil } from '../lan/harness/waitUntil';
import { createDatabase } from './database';
import { storeForTests } from './storeForTests';

const store = storeForTests();

function health(server) {
  return fetch(`${server.url}/health`).then(
    response => response.status,
    () => 'no answer',
  );
}

function failureOf(script, env) {
  return promisify(execFile)(process.execPath, ['--import=tsx', script], { env }).catch(
    error => error,
  );
}

test('the health check follows the database', async () => {
  expect(await health(store.server)).toBe(200);

  store.relay.goDown();

  expect(await health(store.server)).toBe(503);
});

test('a server that is told to stop finishes the request under way', async () => {
  const { code } = await store.checkOut('lifetime');
  const server = await store.startServer();
  const paused = store.stripe.pauseNextReading();
  const answer = server.post('/entitlement', { code });
  const resume = await paused;

  const exitStatus = server.stop('SIGTERM');
  await waitUntil('it takes no new requests', async () => (await health(server)) !== 200);
  resume();

  expect((await answer).body.kind).toBe('found');
  expect(await exitStatus).toBe(0);
});

test('two servers can start at once on an empty database', async () => {
  const { url: databaseUrl, drop } = await createDatabase();
  try {
    const servers = await Promise.all([1, 2].map(() => store.startServer({ databaseUrl })));

    expect(await Promise.all(servers.map(health))).toEqual([200, 200]);
  } finally {
    await drop();
  }
});

test('the real entry refuses to start without its keys', async () => {
  const { code, stderr } = await failureOf('server/main.ts', { DATABASE_URL: store.database.url });

  expect(code).toBe(1);
  expect(stderr).toContain('STRIPE_SECRET_KEY is not set.\nSTRIPE_WEBHOOK_SECRET is not set.');
});

test('the tests say in one line that no database answers', async () => {
  const dead = await listenOnLoopback(socket => socket.destroy());
  const DATABASE_URL = `postgres://nobody@127.0.0.1:${dead.port}/postgres`;

  const { code, stderr } = await failureOf('test/purchases/checkDatabase.ts', { DATABASE_URL });
  await dead.stop();

  expect(code).toBe(1);
  expect(stderr).toMatch(/^No PostgreSQL answers the tests .* set DATABASE_URL\.\n$/);
});
