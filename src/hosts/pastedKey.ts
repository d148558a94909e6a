import { accept, refuse, type Parsed } from '../net/Parsed';
import { tidy } from '../net/typedText';

/** Several times the length of the largest RSA key. */
const MAX_LENGTH = 65_536;

const PEM_BLOCK = /BEGIN ((?:[A-Z]+ )?PRIVATE KEY)-*(.*?)-*END \1/;
const PEM_CIPHER = /Proc-Type: ?4,ENCRYPTED[ >]*DEK-Info: ?([\w-]+,(?:[\dA-F]{16}){1,2})/i;
const PUTTY_START = 'PuTTY-User-Key-File-';
const PUBLIC_KEY = /BEGIN (\w+ )?PUBLIC KEY|(ssh|ecdsa)-\S{1,60} AAAA/;

/** Finds the private key in what was pasted, and lays it out as a clean file. */
export function parsePastedKey(pasted: string): Parsed<string> {
  if (pasted.length > MAX_LENGTH) return refuse('That is far too long for a key.');
  if (pasted.includes(PUTTY_START)) return accept(puttyFile(pasted));

  // Password managers turn line ends into spaces, and JSON turns them into `\n`.
  const text = tidy(pasted).replace(/(\s|\\[nr])+/g, ' ');
  const [, label, body] = PEM_BLOCK.exec(text) ?? [];
  return label && body ? accept(pemFile(label, body)) : refuse(whatItIsInstead(text));
}

function pemFile(label: string, body: string): string {
  const cipher = PEM_CIPHER.exec(body)?.[1];
  const headers = cipher ? ['Proc-Type: 4,ENCRYPTED', `DEK-Info: ${cipher}`, ''] : [];
  const base64 = body.replace(PEM_CIPHER, '').replace(/[^A-Za-z\d+/=]/g, '');
  const lines = base64.match(/.{1,64}/g) ?? [];
  return [`-----BEGIN ${label}-----`, ...headers, ...lines, `-----END ${label}-----`, ''].join(
    '\n',
  );
}

/** The file's checksum covers its comment, so nothing inside a line may be tidied. */
function puttyFile(pasted: string): string {
  const lines = pasted
    .slice(pasted.indexOf(PUTTY_START))
    .replace(/(Private-MAC: \w+)[^]*/, '$1')
    .split(/[\r\n]+/)
    .map(line => line.trim().replace(/^Comment:$/, 'Comment: '))
    .filter(line => line !== '');
  return `${lines.join('\n')}\n`;
}

function whatItIsInstead(text: string): string {
  if (text === '') return 'Paste a private key.';
  if (/BEGIN (PGP|SSH2 ENCRYPTED)/.test(text)) {
    return 'Lanterm reads keys in OpenSSH, PEM and PuTTY format. This one is in another.';
  }
  if (text.includes('PRIVATE KEY')) {
    return 'Part of this key is missing. Copy all of it, with its BEGIN and END lines.';
  }
  if (PUBLIC_KEY.test(text)) {
    return 'That is a public key. Paste the private one, from the file whose name lacks “.pub”.';
  }
  if (text.includes('BEGIN CERTIFICATE')) return 'That is a certificate. Paste a private key.';
  return 'That is not a private key. One starts with “-----BEGIN” or “PuTTY-User-Key-File”.';
}
