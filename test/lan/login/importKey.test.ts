import { readFileSync, writeFileSync } from 'node:fs';
import { keyFormSchema } from '../../../src/hosts/keyForm';
import { loadApp } from '../../loadApp';
import { withEngine } from '../../login/withEngine';
import { makeFolder } from '../harness/isolation';
import { run, script } from '../harness/run';
import { addUser } from '../harness/ssh/addUser';
import { generateKey } from '../harness/ssh/generateKey';
import { startOpenSsh } from '../harness/ssh/startOpenSsh';
import { onLan, whoAmI } from './onLan';

const PASSPHRASE = 'open sésame';
const ALL = ['ed25519', 'ecdsa', 'rsa'];
const NOT_ED25519 = ['ecdsa', 'rsa'];

const rewrite = (options, passphrase = '') =>
  `ssh-keygen -q -p -f key -N '${passphrase}' ${options}`;
const openssl = command => `${rewrite('-m PEM')}; openssl ${command} -in key -out new; mv new key`;
const puttygen = options => `puttygen key -o new ${options}; mv new key`;

const FORMATS = [
  ['OpenSSH', ALL, 'true'],
  ['OpenSSH with a passphrase', ALL, rewrite('', PASSPHRASE)],
  ['PEM', NOT_ED25519, rewrite('-m PEM')],
  ['PEM with a passphrase', NOT_ED25519, rewrite('-m PEM', PASSPHRASE)],
  ['PKCS#8', NOT_ED25519, rewrite('-m PKCS8')],
  ['PKCS#8 with a passphrase', NOT_ED25519, rewrite('-m PKCS8', PASSPHRASE)],
  [
    "OpenSSL's PEM with AES-256",
    NOT_ED25519,
    openssl('pkey -traditional -aes256 -passout file:pass'),
  ],
  ["OpenSSL's PKCS#8 with a passphrase", NOT_ED25519, openssl('pkcs8 -topk8 -passout file:pass')],
  ['PuTTY 2', ALL, puttygen('--ppk-param version=2')],
  ['PuTTY 2 with a passphrase', ALL, puttygen('--ppk-param version=2 -P --new-passphrase pass')],
  ['PuTTY 3', ALL, puttygen('')],
  ['PuTTY 3 with a passphrase', ALL, puttygen('-P --new-passphrase pass')],
  ['PuTTY 3 without a comment', ALL, puttygen("-C ''")],
].flatMap(([format, types, command]) => types.map(type => ({ format, type, command })));

const engine = withEngine();
const originals = {};

beforeAll(async () => {
  for (const type of ALL) originals[type] = await generateKey(type);
});

/** What `command` leaves in the file `key`, which starts as `text`. */
async function keyAfter(command, text = '') {
  const folder = makeFolder('format');
  writeFileSync(`${folder}/key`, text, { mode: 0o600 });
  writeFileSync(`${folder}/pass`, PASSPHRASE);
  await run(...script(`cd ${folder}`, command));
  return readFileSync(`${folder}/key`, 'utf8');
}

function paste(app, privateKey, passphrase = '') {
  return app.hosts.keys.import(keyFormSchema.parse({ name: '', privateKey, passphrase }));
}

const newApp = async () => (await loadApp({ pro: true, engine: engine() })).app;

test.each(FORMATS)('$type in $format, untidily pasted, keeps its fingerprint', async each => {
  const original = originals[each.type];
  const text = await keyAfter(each.command, original.privateKey);

  const outcome = await paste(await newApp(), text.replaceAll('\n', ' \r\n  '), PASSPHRASE);

  expect(outcome).toEqual({
    kind: 'done',
    value: expect.objectContaining({ algorithm: each.type, fingerprint: original.fingerprint }),
  });
});

test.each(FORMATS.filter(each => each.type === 'ecdsa' && each.format.includes(' with ')))(
  '$format tells a missing passphrase from a wrong one',
  async ({ command }) => {
    const app = await newApp();
    const text = await keyAfter(command, originals.ecdsa.privateKey);

    expect((await paste(app, text)).problem).toContain('has a passphrase');
    expect((await paste(app, text, 'barley')).problem).toContain('does not open');
  },
);

test.each([
  ['ed25519', 'genpkey -algorithm ed25519'],
  ['ecdsa', 'ecparam -genkey -name secp384r1'],
  ['ecdsa', 'ecparam -genkey -name secp521r1'],
  ['rsa', 'genrsa'],
])('an %s key from “openssl %s” is imported', async (algorithm, command) => {
  const outcome = await paste(await newApp(), await keyAfter(`openssl ${command} >key`));

  expect(outcome).toEqual({ kind: 'done', value: expect.objectContaining({ algorithm }) });
});

test('a DSA key is refused as a kind that cannot be used', async () => {
  const text = await keyAfter(
    'puttygen -q -t dsa -b 1024 -O private-openssh -o key --new-passphrase key',
  );

  expect((await paste(await newApp(), text)).problem).toContain('cannot use this kind of key');
});

test.each(ALL)('an imported %s key logs in', async type => {
  const { app, machine, startAndTrust } = await onLan();
  await addUser(machine, { authorizedKeys: [originals[type].publicKey] });
  await startOpenSsh(machine);

  const key = (await paste(app, originals[type].privateKey)).value;

  expect(await whoAmI(await startAndTrust({ keyId: key.id }))).toBe('demo');
});
