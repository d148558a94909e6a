import { addHost } from '../../test/addHost';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { loadApp } from '../../test/loadApp';
import { fieldsOf, hostFormSchema } from './hostForm';

async function appWithPasswords({ locked = true } = {}) {
  const { app, platform } = await loadApp({ pro: true });
  await app.settings.update({ onboarded: true });
  await app.hosts.vault.setLocked(locked);
  for (const label of ['nas', 'pi', 'router']) {
    await addHost(app, { label, password: `${label}-secret` });
  }
  platform.secrets.prompts = [];
  return { app, platform, secrets: platform.secrets };
}

async function savedPasswords(app) {
  const { secrets } = (await app.hosts.vault.unlock('Look')).value;
  return Object.fromEntries(
    app.hosts.saved.all.map(host => [host.label, secrets[host.passwordId]]),
  );
}

const locksOf = secrets => [...secrets.items.values()].map(item => item.locked);
const PASSWORDS = { nas: 'nas-secret', pi: 'pi-secret', router: 'router-secret' };

describe('the biometric lock', () => {
  test('is the access control of the keychain item', async () => {
    const { secrets } = await appWithPasswords();

    expect(locksOf(secrets)).toEqual([true]);
  });

  test('takes one unlock to turn off, however many secrets there are', async () => {
    const { app, secrets } = await appWithPasswords();

    await app.hosts.vault.setLocked(false);

    expect(await savedPasswords(app)).toEqual(PASSWORDS);
    expect(secrets.prompts).toEqual(['Turn off the biometric lock']);
  });

  test('stays on when the user cancels the prompt', async () => {
    const { app, secrets } = await appWithPasswords();
    secrets.userUnlocks = false;

    expect(await app.hosts.vault.setLocked(false)).toEqual({ kind: 'cancelled' });
    expect(app.hosts.vault.locked).toBe(true);
    expect(locksOf(secrets)).toEqual([true]);
  });

  test('leaves no unlocked copy when it is turned on', async () => {
    const { app, secrets } = await appWithPasswords({ locked: false });

    await app.hosts.vault.setLocked(true);

    expect(locksOf(secrets)).toEqual([true]);
  });

  test('shows as off while an unlocked copy could not be removed', async () => {
    const { app, secrets } = await appWithPasswords({ locked: false });
    secrets.writesLeft = 1;

    await app.hosts.vault.setLocked(true);

    expect(app.hosts.vault.locked).toBe(false);
    expect(app.records.problems.messages).toEqual([expect.stringContaining('keychain')]);
  });

  test('cannot be turned on without a passcode', async () => {
    const { app, secrets } = await appWithPasswords({ locked: false });
    secrets.hasPasscode = false;

    expect(await app.hosts.vault.setLocked(true)).toEqual({ kind: 'noPasscode' });
    expect(await savedPasswords(app)).toEqual(PASSWORDS);
  });

  test('prompts even while there is no secret', async () => {
    const { app, platform } = await loadApp();

    await app.hosts.vault.unlock('Connect');

    expect(platform.secrets.prompts).toEqual(['Connect']);
  });

  test('raises no prompt at launch', async () => {
    const { platform, secrets } = await appWithPasswords();

    await loadApp(platform);

    expect(secrets.prompts).toEqual([]);
  });
});

describe.each([0, 1, 2, 3, 4, 5])('an app that dies after %i writes', writes => {
  /** Storage and the keychain share one allowance of writes. Gives the app that starts next. */
  async function dieDuring(task, options = {}) {
    const { app, platform, secrets } = await appWithPasswords(options);
    let writesLeft = writes;
    const shared = { get: () => writesLeft, set: left => (writesLeft = left) };
    Object.defineProperty(platform.storage, 'writesLeft', shared);
    Object.defineProperty(secrets, 'writesLeft', shared);
    await task(app.hosts, app.hosts.saved.all[0]);
    writesLeft = Infinity;
    return { app: (await loadApp(platform)).app, secrets };
  }

  test.each([true, false])('loses nothing while setting the lock to %s', async locked => {
    const { app } = await dieDuring(hosts => hosts.vault.setLocked(locked), { locked: !locked });

    expect(await savedPasswords(app)).toEqual(PASSWORDS);
  });

  test.each([true, false])('shows the true lock after setting it to %s', async locked => {
    const setLock = hosts => hosts.vault.setLocked(locked);

    const { app, secrets } = await dieDuring(setLock, { locked: !locked });

    expect(locksOf(secrets)).toEqual([app.hosts.vault.locked]);
    expect(app.settings.biometricLock).toBe(app.hosts.vault.locked);
  });

  test('keeps the old address and password, or the new, and never a mix', async () => {
    const { app } = await dieDuring((hosts, nas) => {
      const fields = { ...fieldsOf(nas), host: 'new.test', password: 'new-secret' };
      return hosts.saved.save(hostFormSchema.parse(fields), nas.id);
    });

    const nas = app.hosts.saved.all[0].host === 'new.test' ? 'new-secret' : 'nas-secret';
    expect(await savedPasswords(app)).toEqual({ ...PASSWORDS, nas });
  });

  test('leaves no host without its password while deleting one', async () => {
    const { app } = await dieDuring((hosts, nas) => hosts.saved.remove(nas));

    const { nas, ...others } = PASSWORDS;
    expect([{ nas, ...others }, others]).toContainEqual(await savedPasswords(app));
    expect(Object.values(await savedPasswords(app))).not.toContain(undefined);
  });
});

describe('the first launch', () => {
  test('sweeps the secrets of an earlier install, and leaves other items', async () => {
    const { secrets } = await appWithPasswords();
    await secrets.write('purchase', 'code', { locked: false });

    await loadApp({ secrets, storage: new FakeStorage() });

    expect(await secrets.names()).toEqual(['purchase']);
  });

  test('is not mistaken for a launch with unreadable storage', async () => {
    const { platform } = await appWithPasswords();
    platform.storage.readable = false;
    await loadApp(platform);
    platform.storage.readable = true;

    const { app } = await loadApp(platform);

    expect(await savedPasswords(app)).toEqual(PASSWORDS);
  });

  test('is not mistaken for a launch with damaged settings', async () => {
    const { platform } = await appWithPasswords();
    await platform.storage.open('settings').setMany({ settings: '{' });

    const { app } = await loadApp(platform);

    expect(await savedPasswords(app)).toEqual(PASSWORDS);
  });
});

test('a keychain that cannot list its items is not written to', async () => {
  const { app, secrets } = await appWithPasswords();
  const before = new Map(secrets.items);
  secrets.names = () => Promise.reject(new Error('The keychain is unavailable.'));

  await expect(addHost(app, { password: 'another' })).rejects.toThrow('failed');
  expect(secrets.items).toEqual(before);
});

test('a damaged keychain item is not written over', async () => {
  const { app, secrets } = await appWithPasswords();
  const [item] = secrets.items.values();
  item.value = '{"version":';

  await expect(addHost(app, { password: 'another' })).rejects.toThrow('failed');
  expect([...secrets.items.values()]).toEqual([item]);
});

test('clearing all data removes hosts and their secrets, and leaves other items', async () => {
  const { app, platform, secrets } = await appWithPasswords();
  await secrets.write('purchase', 'code', { locked: false });

  await app.clearAllData();

  expect(await secrets.names()).toEqual(['purchase']);
  expect(platform.storage.contents('hosts')).toEqual({});
  expect(app.hosts.saved.all).toEqual([]);
});

describe.each([
  ['is not listed', secrets => jest.spyOn(secrets, 'names').mockResolvedValueOnce([])],
  [
    'is not found',
    secrets => jest.spyOn(secrets, 'read').mockResolvedValueOnce({ kind: 'missing' }),
  ],
])('a keychain item that %s', (_how, hideOnce) => {
  test('is kept unless the user gives it up', async () => {
    const { app, platform } = await loadApp({ pro: true });
    await addHost(app, { label: 'nas', password: 'nas-secret' });
    platform.dialogs.userAgrees = false;
    hideOnce(platform.secrets);

    await app.hosts.vault.unlock('Connect');

    expect(await savedPasswords(app)).toEqual({ nas: 'nas-secret' });
  });
});

test.each([true, false])('lost secrets are asked about once, with the lock %s', async locked => {
  const { app, platform, secrets } = await appWithPasswords({ locked });
  secrets.items.clear();

  await app.hosts.vault.unlock('Connect');
  await app.hosts.vault.unlock('Connect');

  expect(platform.dialogs.asked).toMatchObject([{ action: 'Go on without them' }]);
});

describe('saving and connecting with one tap', () => {
  const saveAndConnect = app =>
    app.hosts.vault.withOneUnlock(async () => {
      await addHost(app, { label: 'new', password: 'new-secret' });
      void app.hosts.vault.unlock('Connect');
    });

  test('prompts once', async () => {
    const { app, secrets } = await appWithPasswords();

    await saveAndConnect(app);

    expect(secrets.prompts).toEqual(['Save new']);
  });

  test('prompts for the connection if saving did not', async () => {
    const { app, platform } = await loadApp({ pro: true });

    await saveAndConnect(app);

    expect(platform.secrets.prompts).toEqual(['Connect']);
  });

  test('leaves the next connection to prompt again', async () => {
    const { app, secrets } = await appWithPasswords();
    await saveAndConnect(app);

    await app.hosts.vault.unlock('Connect again');

    expect(secrets.prompts).toContain('Connect again');
  });
});
