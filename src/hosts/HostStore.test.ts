import { addHost } from '../../test/addHost';
import { loadApp } from '../../test/loadApp';
import { EMPTY_HOST_FIELDS, fieldsOf, hostFormSchema } from './hostForm';

const PASSWORD = 'harbour-light-9';
const HOST_KEY = { algorithm: 'ssh-rsa', fingerprint: 'SHA256:abc' };

async function appWithHost() {
  const { app, platform } = await loadApp({ pro: true });
  const id = await addHost(app, { label: 'NAS', password: PASSWORD, trustedKey: HOST_KEY });
  const { saved } = app.hosts;
  return {
    app,
    platform,
    host: () => saved.find(id),
    edit: changes =>
      saved.save(hostFormSchema.parse({ ...fieldsOf(saved.find(id)), ...changes }), id),
    keychain: () => JSON.stringify([...platform.secrets.items]),
  };
}

test('a host is still there after a restart', async () => {
  const { platform, host } = await appWithHost();

  const { app } = await loadApp(platform);

  expect(app.hosts.saved.all).toEqual([host()]);
});

test('a password goes to the keychain and never to storage', async () => {
  const { platform, keychain } = await appWithHost();

  expect(keychain()).toContain(PASSWORD);
  expect(JSON.stringify(platform.storage.everything())).not.toContain(PASSWORD);
});

test('hosts are listed by label, and one without a label goes by its address', async () => {
  const { app } = await appWithHost();

  await addHost(app, { host: 'attic.local' });

  expect(app.hosts.saved.all.map(host => host.label)).toEqual(['attic.local', 'NAS']);
});

test('a new address keeps the trusted host key', async () => {
  const { edit, host } = await appWithHost();

  await edit({ host: '192.0.2.99' });

  expect(host()).toMatchObject({ knownHostKey: 'SHA256:abc', knownHostKeyAlgorithm: 'ssh-rsa' });
});

test('an edit that leaves the password alone keeps it, without a prompt', async () => {
  const { edit, keychain, platform } = await appWithHost();

  await edit({ label: 'Attic NAS' });

  expect(keychain()).toContain(PASSWORD);
  expect(platform.secrets.prompts).toEqual([]);
});

test.each([
  ['replaced', { password: 'another' }],
  ['forgotten', { keepsPassword: false }],
  ['given up for a key', { authType: 'key', keyId: 'some-key' }],
])('a password that is %s leaves the keychain', async (_how, changes) => {
  const { edit, keychain } = await appWithHost();

  await edit(changes);

  expect(keychain()).not.toContain(PASSWORD);
});

test('deleting a host deletes its password', async () => {
  const { app, host, keychain } = await appWithHost();

  await app.hosts.saved.remove(host());

  expect(host()).toBeUndefined();
  expect(keychain()).not.toContain(PASSWORD);
});

test('an edit that storage has no room for changes nothing', async () => {
  const { edit, host, keychain, platform } = await appWithHost();
  platform.storage.writesLeft = 0;

  expect(await edit({ label: 'Other', password: 'another' })).toEqual({ kind: 'notSaved' });
  expect(host().label).toBe('NAS');
  expect(keychain()).toContain(PASSWORD);
  expect(keychain()).not.toContain('another');
});

test('a key trusted while an edit is being saved is kept', async () => {
  const { app, edit, host } = await appWithHost();
  const newKey = { algorithm: 'ssh-ed25519', fingerprint: 'SHA256:new' };

  await Promise.all([edit({ label: 'Other' }), app.hosts.saved.trustHostKey(host().id, newKey)]);

  expect(host()).toMatchObject({ label: 'Other', knownHostKey: 'SHA256:new' });
});

test('a free user cannot add a host', async () => {
  const { app } = await loadApp();
  const draft = hostFormSchema.parse({ ...EMPTY_HOST_FIELDS, host: 'nas', username: 'demo' });

  expect(await app.hosts.saved.save(draft)).toEqual({ kind: 'needsPro' });
});

test('after a lapse a host is kept but cannot be edited', async () => {
  const { edit, host, platform } = await appWithHost();
  platform.purchases.lapse();

  expect(await edit({ label: 'Other' })).toEqual({ kind: 'needsPro' });
  expect(host().label).toBe('NAS');
});

test('after a lapse a host can still be deleted', async () => {
  const { app, host, platform } = await appWithHost();
  platform.purchases.lapse();

  await app.hosts.saved.remove(host());

  expect(app.hosts.saved.all).toEqual([]);
});
