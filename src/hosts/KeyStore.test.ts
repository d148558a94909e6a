import { addHost } from '../../test/addHost';
import { loadApp } from '../../test/loadApp';
import { encryptedKey } from '../../test/login/encryptedKey';
import { withEngine } from '../../test/login/withEngine';
import { publicKeyLine } from './SshKey';

const engine = withEngine();
const pair = encryptedKey('open sesame');
const DRAFT = { name: 'Work', privateKey: pair.private, passphrase: 'open sesame' };

async function load({ pro = true } = {}) {
  const { app, platform } = await loadApp({ pro, engine: engine() });
  const keychain = () => JSON.stringify([...platform.secrets.items]);
  return { app, platform, keys: app.hosts.keys, keychain };
}

test('a generated key is Ed25519, and its private half is in the keychain only', async () => {
  const { keys, keychain, platform } = await load();

  await keys.generate();

  expect(keys.all).toMatchObject([
    { algorithm: 'ed25519', publicKey: expect.stringMatching(/^ssh-ed25519 \S+$/) },
  ]);
  expect(keychain()).toContain('PRIVATE KEY');
  expect(JSON.stringify(platform.storage.everything())).not.toContain('PRIVATE KEY');
});

test('generated keys get names that tell them apart', async () => {
  const { keys } = await load();

  await keys.generate();
  await keys.generate();

  expect(keys.all.map(key => key.name)).toEqual(['Lanterm key', 'Lanterm key 2']);
});

test('an imported key has the public half that it was made with', async () => {
  const { keys } = await load();

  await keys.import(DRAFT);

  expect(keys.all).toMatchObject([{ name: 'Work', algorithm: 'ecdsa', publicKey: pair.public }]);
});

test.each([
  ['no passphrase', { passphrase: '' }, 'passphrase', 'This key has a passphrase'],
  ['a wrong passphrase', { passphrase: 'barley' }, 'passphrase', 'does not open this key'],
  ['a lost line', { privateKey: pair.private.replace(/\n.*/, '') }, 'privateKey', 'damaged'],
])('an import with %s says so beside its field', async (_name, changes, field, problem) => {
  const { keys } = await load();

  const outcome = await keys.import({ ...DRAFT, ...changes });

  expect(outcome).toEqual({ kind: 'badKey', field, problem: expect.stringContaining(problem) });
});

test('importing a key again makes no second one', async () => {
  const { keys } = await load();
  const first = await keys.import(DRAFT);

  await keys.import({ ...DRAFT, name: '' });

  expect(keys.all).toEqual([first.value]);
});

test('importing a key again brings back a private half that stayed on another phone', async () => {
  const { app, keys, platform } = await load();
  const { id } = (await keys.import(DRAFT)).value;
  platform.secrets.items.clear();

  await keys.import(DRAFT);

  expect((await app.hosts.vault.unlock('Look')).value.secrets[id]).toContain('PRIVATE KEY');
});

test('importing a key again with storage full does not lose it', async () => {
  const { keys, keychain, platform } = await load();
  await keys.import(DRAFT);
  platform.storage.writesLeft = 0;

  await keys.import({ ...DRAFT, name: 'Other' });

  expect(keychain()).toContain('PRIVATE KEY');
});

test('a key stays unless the user, told which hosts use it, confirms', async () => {
  const { app, keys } = await load();
  const key = (await keys.generate()).value;
  await addHost(app, { label: 'NAS', keyId: key.id });
  await addHost(app, { label: 'Router' });
  const confirm = jest.fn(async () => false);

  await keys.remove(key, confirm);

  expect(confirm).toHaveBeenCalledWith([expect.objectContaining({ label: 'NAS' })]);
  expect(keys.all).toEqual([key]);
});

test('a deleted key leaves the keychain', async () => {
  const { keys, keychain } = await load();
  const key = (await keys.generate()).value;

  await keys.remove(key, async () => true);

  expect(keys.all).toEqual([]);
  expect(keychain()).not.toContain('PRIVATE KEY');
});

test('a free user can neither generate nor import a key', async () => {
  const { keys } = await load({ pro: false });

  expect(await keys.generate()).toEqual({ kind: 'needsPro' });
  expect(await keys.import(DRAFT)).toEqual({ kind: 'needsPro' });
});

test("nothing in a key's name can break out of its public line", () => {
  const key = { publicKey: 'ssh-ed25519 AAAA', name: "it's $(mine)\nssh-rsa" };

  expect(publicKeyLine(key)).toBe('ssh-ed25519 AAAA it-s-mine-ssh-rsa');
});
