import { generateKeyPairSync } from 'node:crypto';
import { utils } from 'ssh2';
import { parsePastedKey } from './pastedKey';

const ecdsa = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const openSsh = utils.generateKeyPairSync('ecdsa', { bits: 256 });
const encryption = { cipher: 'aes-128-cbc', passphrase: 'secret' };

const KEYS = [
  ['an OpenSSH key', openSsh.private],
  ['a PEM key', ecdsa.privateKey.export({ type: 'pkcs8', format: 'pem' })],
  ['an encrypted PEM key', ecdsa.privateKey.export({ type: 'sec1', format: 'pem', ...encryption })],
];

const PUTTY_FILE = [
  'PuTTY-User-Key-File-3: ssh-ed25519',
  'Encryption: none',
  'Comment: ',
  'Public-Lines: 1',
  'cHVibGlj',
  'Private-Lines: 1',
  'cHJpdmF0ZQ==',
  'Private-MAC: 0a1b',
  '',
].join('\n');

const LINE_MISHAPS = [
  ['Windows line ends', key => key.replaceAll('\n', '\r\n')],
  ['spaces around its lines', key => key.replace(/^.+$/gm, '  $& \u00a0')],
  ['blank lines', key => key.replaceAll('\n', '\n\n')],
  ['no last line end', key => key.trim()],
  ['a byte order mark', key => `\ufeff${key}`],
  ['a shell session around it', key => `$ cat key\n${key}$ `],
];

const PEM_MISHAPS = [
  ['spaces for line ends', key => key.replaceAll('\n', ' ')],
  ['no line ends', key => key.replaceAll('\n', '')],
  ['the quoting of JSON', key => JSON.stringify(key)],
  ['the quoting of a mail', key => key.replace(/^/gm, '> ')],
  ['typographic dashes', key => key.replaceAll('--', '—')],
];

describe.each(KEYS)('%s', (_name, key) => {
  test.each([...LINE_MISHAPS, ...PEM_MISHAPS])('is the same with %s', (_mishap, mangle) => {
    expect(parsePastedKey(mangle(key))).toEqual({ ok: true, value: key });
  });
});

test.each(LINE_MISHAPS)('a PuTTY key is the same with %s', (_mishap, mangle) => {
  expect(parsePastedKey(mangle(PUTTY_FILE))).toEqual({ ok: true, value: PUTTY_FILE });
});

test.each([
  ['nothing', ' \n', 'Paste a private key'],
  ['a public key', openSsh.public, 'That is a public key'],
  ['a PEM public key', ecdsa.publicKey.export({ type: 'spki', format: 'pem' }), 'a public key'],
  ['a PuTTY public key', '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA', 'a public key'],
  ['half a key', openSsh.private.slice(0, 200), 'Part of this key is missing'],
  ['a certificate', '-----BEGIN CERTIFICATE-----\nMIIB', 'a certificate'],
  ['a PGP key', '-----BEGIN PGP PRIVATE KEY BLOCK-----', 'This one is in another'],
  ['a password', 'harbour-light-9', 'not a private key'],
  ['a whole book', 'a'.repeat(1_000_000), 'too long'],
])('%s is refused as what it is', (_name, pasted, problem) => {
  expect(parsePastedKey(pasted).problem).toContain(problem);
});
