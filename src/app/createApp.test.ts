import { addHost } from '../../test/addHost';
import { HOUSEHOLD } from '../../test/devices/hosts';
import { loadHome } from '../../test/devices/loadHome';
import { fakePlatform } from '../../test/fakes/fakePlatform';
import { loadApp } from '../../test/loadApp';

async function wellUsedApp() {
  const home = await loadHome(HOUSEHOLD, { pro: true });
  await home.scan();
  await addHost(home.app, { password: 'hunter2' });
  return home;
}

test('a reloaded app first closes whatever the engine still has open', async () => {
  const engine = { ...fakePlatform().engine, reset: jest.fn() };

  await loadApp({ engine });

  expect(engine.reset).toHaveBeenCalledTimes(1);
});

test('clearing all data leaves only the settings and the entitlement in storage', async () => {
  const { app, storage } = await wellUsedApp();

  await app.clearAllData();

  expect(Object.keys(storage.everything()).sort()).toEqual(['entitlement', 'settings']);
});

test('clearing all data removes SSH secrets and keeps the purchase code', async () => {
  const { app, platform } = await wellUsedApp();
  await platform.secrets.write('purchase-code', 'CODE', { locked: false });

  await app.clearAllData();

  expect(await platform.secrets.names()).toEqual(['purchase-code']);
});

test('clearing all data removes an exported file', async () => {
  const { app, platform } = await loadApp();
  await platform.sharing.shareFile({ name: 'devices.csv' });

  await app.clearAllData();

  expect(platform.sharing.files).toEqual([]);
});

test('Pro outlasts clearing all data', async () => {
  const { app, platform } = await wellUsedApp();

  await app.clearAllData();
  const restarted = await loadApp(platform);

  expect(restarted.app.pro.entitlement.isPro).toBe(true);
});

test('a clearing that storage refused is not called done', async () => {
  const { app, storage } = await wellUsedApp();
  storage.writesLeft = 0;

  expect(await app.clearAllData()).toBe(false);
});

test('the app opens, and says why it is empty, when storage cannot be read', async () => {
  const { platform } = await wellUsedApp();
  platform.storage.readable = false;

  const { app } = await loadApp(platform);

  expect(app.records.problems.messages).toContain(
    'Your saved hosts could not be read. Restart Lanterm.',
  );
});
