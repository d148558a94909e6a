import ipaddr from 'ipaddr.js';
import { accept, refuse, type Parsed } from './Parsed';
import { tidy } from './typedText';

const MAX_NAME_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;
export const MAX_PORT = 65535;

/** A bare address or host name, in the one spelling that the app uses for it. */
export function parseHost(typed: string): Parsed<string> {
  const text = tidy(typed).replace(/\.$/, '');
  if (text === '') return refuse('Enter an address or a host name.');
  if (isIpv6(text)) return parseIpv6(text);
  // No host name ends in a number, so this is an address, well typed or not.
  if (/(^|[.,])(\d+|0x[\da-f]+)$/i.test(text)) return parseIpv4(text);
  return parseHostName(text.toLowerCase());
}

export function parseIpv4(typed: string): Parsed<string> {
  const text = tidy(typed);
  if (!/^\d+(\.\d+){3}$/.test(text)) {
    return refuse('An IPv4 address is four numbers with dots between, like 192.168.1.10.');
  }
  for (const number of text.split('.')) {
    if (Number(number) > 255) return refuse(`${number} is too large. Each number is 0 to 255.`);
    if (/^0\d/.test(number)) {
      return refuse(`Write ${number} without leading zeros. Some systems read them as octal.`);
    }
  }
  return accept(text);
}

export function isIpv6(host: string): boolean {
  return host.includes(':');
}

function parseIpv6(text: string): Parsed<string> {
  const [, address = '', zone = ''] = /^([^%]*)(%[\w.-]+)?$/.exec(text) ?? [];
  if (!ipaddr.IPv6.isValid(address)) return refuse('That is not a valid IPv6 address.');
  return accept(ipaddr.IPv6.parse(address).toRFC5952String() + zone);
}

function parseHostName(name: string): Parsed<string> {
  if (name.length > MAX_NAME_LENGTH) {
    return refuse(`A host name has at most ${MAX_NAME_LENGTH} characters.`);
  }
  const stray = /[^\p{L}\p{M}\d._-]/u.exec(name);
  if (stray) return refuse(`A host name cannot contain “${stray[0]}”.`);
  for (const label of name.split('.')) {
    if (label === '') return refuse('A host name needs something before and after each dot.');
    if (/^-|-$/.test(label)) return refuse('No part of a host name starts or ends with a hyphen.');
    if (label.length > MAX_LABEL_LENGTH) {
      return refuse(`A host name has at most ${MAX_LABEL_LENGTH} characters between dots.`);
    }
  }
  return accept(name);
}

export function parsePort(typed: string): Parsed<number> {
  const text = tidy(typed);
  const port = Number(text);
  if (/^\d+$/.test(text) && port >= 1 && port <= MAX_PORT) return accept(port);
  return refuse(`A port is a number from 1 to ${MAX_PORT}.`);
}
