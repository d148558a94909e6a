import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { utils } from 'ssh2';
import { startEngine } from '../../dev/engine/startEngine';
import { identify, RSA_KEY } from './servers/serveSsh';

const { engine, stop } = startEngine();
afterAll(stop);

const passphrase = 'open sesame';
const rsa = createPrivateKey(RSA_KEY);
const ecdsa = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
const ECDSA_KEY = ecdsa.export({ type: 'sec1', format: 'pem' });
const openSsh = utils.generateKeyPairSync('ecdsa', {
  bits: 256,
  passphrase,
  cipher: 'aes256-ctr',
  rounds: 1,
});

const fixture = name => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
const locked = (key, type, cipher) => key.export({ type, format: 'pem', cipher, passphrase });

describe.each([
  ['OpenSSH', openSsh.private, openSsh.public],
  ['PuTTY', fixture('locked.ppk'), fixture('locked.pub')],
  ['PKCS#8', locked(rsa, 'pkcs8', 'aes-256-cbc'), RSA_KEY],
  ['RSA PEM under AES-256', locked(rsa, 'pkcs1', 'aes-256-cbc'), RSA_KEY],
  ['RSA PEM under 3DES', locked(rsa, 'pkcs1', 'des-ede3-cbc'), RSA_KEY],
  ['ECDSA PEM under AES-128', locked(ecdsa, 'sec1', 'aes-128-cbc'), ECDSA_KEY],
])('a locked key as %s', (_format, text, sameKey) => {
  test('opens with its passphrase', async () => {
    expect(await engine.keyImport(text, passphrase)).toMatchObject(identify(sameKey));
  });

  test('asks for its passphrase', async () => {
    await expect(engine.keyImport(text)).rejects.toMatchObject({ kind: 'passphraseNeeded' });
  });

  test('refuses another passphrase', async () => {
    await expect(engine.keyImport(text, 'other')).rejects.toMatchObject({
      kind: 'wrongPassphrase',
    });
  });
});

test('both halves of a generated key have its fingerprint', async () => {
  const { privateKey, publicKey, fingerprint } = await engine.keyGenerate();

  expect(identify(privateKey)).toEqual({ algorithm: 'ssh-ed25519', fingerprint });
  expect(identify(publicKey)).toEqual({ algorithm: 'ssh-ed25519', fingerprint });
});

test('an imported key no longer needs its passphrase', async () => {
  const { privateKey } = await engine.keyImport(openSsh.private, passphrase);

  expect(identify(privateKey)).toEqual(identify(openSsh.public));
});

test('a passphrase that a key does not need is ignored', async () => {
  expect(await engine.keyImport(ECDSA_KEY, passphrase)).toMatchObject(identify(ECDSA_KEY));
});

test('a key of another type is unsupported', async () => {
  const text = generateKeyPairSync('ed448').privateKey.export({ type: 'pkcs8', format: 'pem' });

  await expect(engine.keyImport(text)).rejects.toMatchObject({ kind: 'unsupportedKey' });
});

test('half a key is refused without being quoted', async () => {
  await expect(engine.keyImport(RSA_KEY.slice(0, 800))).rejects.toMatchObject({
    kind: 'invalidKey',
    message: 'This is not a whole private key.',
  });
});
