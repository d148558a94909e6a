import { listenOnLoopback } from '../../dev/demo/listenOnLoopback';
import { FakeClock } from '../../test/fakes/FakeClock';
import { HOME_WIFI } from '../../test/fakes/FakeNetworkStatus';
import { NEW_CODE } from '../../test/fakes/FakePurchases';
import { waitUntil } from '../../test/lan/harness/waitUntil';
import { loadApp } from '../../test/loadApp';
import { phoneOn } from '../../test/purchases/phoneOn';
import { DAY_MS, noEntitlement } from './entitlementRules';

let server;

afterEach(() => server.stop());

function http(status, body, length = body.length) {
  return `HTTP/1.1 ${status} X\r\nConnection: close\r\nContent-Length: ${length}\r\n\r\n${body}`;
}

function found(source) {
  return http(200, JSON.stringify({ kind: 'found', entitlement: { ...noEntitlement(0), source } }));
}

/** `asked` holds a socket for each request that has arrived. */
async function phoneWithServer(answer = () => undefined) {
  const asked = [];
  server = await listenOnLoopback(socket =>
    socket.once('data', () => {
      asked.push(socket);
      answer(socket);
    }),
  );
  const platform = phoneOn(`http://127.0.0.1:${server.port}`, { clock: new FakeClock() });
  const updates = [];
  platform.purchases.onUpdate(update => updates.push(update.source));
  const arrived = count => waitUntil('the request arrives', () => asked.length === count);
  const keepCode = () => platform.secrets.write('purchase-code', NEW_CODE, { locked: false });
  return { platform, asked, updates, arrived, keepCode };
}

describe.each([
  ['never answers', 10_000, () => undefined],
  ['stalls in the middle of an answer', 10_000, socket => socket.write(http(200, '[', 100))],
  ['hangs up', 0, socket => socket.destroy()],
  ['does not speak HTTP', 0, socket => socket.end('SSH-2.0-OpenSSH\r\n')],
  ['sends a web page', 0, socket => socket.end(http(200, '<h1>Sign in to this Wi-Fi</h1>'))],
  ['sends JSON of another shape', 0, socket => socket.end(found('platinum'))],
  ['has no such page', 0, socket => socket.end(http(404, '{}'))],
  ['fails', 0, socket => socket.end(http(503, '{}'))],
])('a server that %s, after %i ms,', (_, waitMs, answer) => {
  test('is unavailable to the paywall', async () => {
    const { platform, arrived } = await phoneWithServer(answer);
    const { purchase } = (await loadApp(platform)).app.pro;

    const attempts = Promise.all([purchase.loadProducts(), purchase.buy('yearly')]);
    await arrived(2);
    await platform.clock.advance(waitMs);
    await attempts;

    expect(purchase.catalogue).toEqual({ kind: 'unavailable' });
    expect(purchase.state).toEqual({ kind: 'failed', problem: 'unavailable' });
  });

  test('leaves the entitlement as it was', async () => {
    const { platform, arrived, keepCode, updates } = await phoneWithServer(answer);
    await keepCode();

    const result = platform.purchases.restore().catch(() => 'rejected');
    await arrived(1);
    await platform.clock.advance(waitMs);

    expect(await result).toBe('rejected');
    expect(updates).toEqual([]);
  });
});

test('a kept code that the server does not know ends Pro', async () => {
  const unknownCode = socket => socket.end(http(200, '{"kind":"unknownCode"}'));
  const { platform, keepCode, updates } = await phoneWithServer(unknownCode);
  await keepCode();

  await platform.purchases.restore();

  expect(updates).toEqual(['none']);
});

test('a slow answer does not undo a newer one', async () => {
  const { platform, asked, arrived, keepCode, updates } = await phoneWithServer();
  await keepCode();
  const older = platform.purchases.restore();
  await arrived(1);
  const newer = platform.purchases.restore();
  await arrived(2);

  asked[1].end(found('lifetime'));
  await newer;
  asked[0].end(found('none'));
  await older;

  expect(updates).toEqual(['lifetime']);
});

test('a free user causes no request until they open the paywall', async () => {
  const { platform } = await phoneWithServer(socket => socket.destroy());
  const { app } = await loadApp(platform);

  platform.appState.set('background');
  await platform.clock.advance(8 * DAY_MS);
  platform.appState.set('active');
  platform.networkStatus.changeTo([HOME_WIFI]);
  await app.pro.purchase.loadCode();
  await app.clearAllData();
  await loadApp(platform);
  await app.pro.purchase.loadProducts();

  expect(server.connectionsAccepted()).toBe(1);
});
