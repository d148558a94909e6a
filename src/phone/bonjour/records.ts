import { decode, fromUint8Array, toUint8Array } from 'js-base64';

/** Reads a raw TXT record from base64. Keys ignore case, and the first of each counts (RFC 6763). */
export function parseTxt(base64: string): Record<string, string> {
  const entries = new Map<string, string>();
  for (const text of txtStrings(toUint8Array(base64))) {
    const [name = '', ...value] = text.split('=');
    const key = name.toLowerCase();
    if (key !== '' && !entries.has(key)) entries.set(key, value.join('='));
  }
  return Object.fromEntries(entries);
}

/** Each string follows one byte that gives its length. */
function txtStrings(record: Uint8Array): string[] {
  const strings: string[] = [];
  let rest = record;
  while (rest[0] !== undefined) {
    const end = 1 + rest[0];
    // Hermes has no TextDecoder, and js-base64 reads UTF-8 without one.
    strings.push(decode(fromUint8Array(rest.subarray(1, end))));
    rest = rest.subarray(end);
  }
  return strings;
}

/** Turns Bonjour's `Living\032Room.local.` into `Living Room.local`. */
export function plainHostname(escaped: string): string {
  return escaped
    .replace(/\.$/, '')
    .replace(/\\(\d{3}|.)/g, (_, code: string) =>
      code.length === 3 ? String.fromCharCode(Number(code)) : code,
    );
}
