import ipaddr from 'ipaddr.js';
import { ipv4ToNumber, numberToIpv4 } from '../../net/ipv4';
import { accept, refuse, type Parsed } from '../../net/Parsed';
import { parseIpv4 } from '../../net/typedHost';
import { tidy } from '../../net/typedText';

export const ADDRESS_BITS = 32;
export const ADD_SIZE = 'Add a CIDR like /24, or a mask like 255.255.255.0.';

const SEPARATOR = / ?[/,] ?| (?:(?:subnet |net)?mask:? )?/i;
const UNFINISHED_ADDRESS = /^(\d{1,3}\.){0,3}$|^\d{1,3}(\.\d{1,3}){0,2}$/;
const MASKS = Array.from({ length: ADDRESS_BITS + 1 }, (_, prefixLength) =>
  ipaddr.IPv4.subnetMaskFromPrefixLength(prefixLength).toString(),
);

export interface TypedSubnet {
  address: string;
  prefixLength: number;
}

/** Reads `192.168.1.77/26` or `192.168.1.77 255.255.255.192`. */
export function parseSubnet(typed: string): Parsed<TypedSubnet> {
  const [addressText = '', size = '', ...rest] = partsOf(typed);
  if (addressText.includes('::')) return refuse('The calculator takes IPv4 addresses only.');
  const address = parseIpv4(addressText);
  if (!address.ok) return address;
  if (size === '') return refuse(ADD_SIZE);
  if (rest.length > 0) return refuse('Enter one address with one CIDR or mask.');
  const prefixLength = size.includes('.') ? parseMask(size) : parseCidr(size);
  if (!prefixLength.ok) return prefixLength;
  return accept({ address: address.value, prefixLength: prefixLength.value });
}

/** Whether text that cannot be read yet has nothing wrong with it so far. */
export function isUnfinished(typed: string): boolean {
  const [address = '', size, ...rest] = partsOf(typed);
  if (!parseIpv4(address).ok) return size === undefined && UNFINISHED_ADDRESS.test(address);
  if (rest.length > 0) return false;
  return !size || MASKS.some(mask => mask.startsWith(size));
}

function partsOf(typed: string): string[] {
  return tidy(typed).replace(/\s+/g, ' ').split(SEPARATOR);
}

function parseCidr(text: string): Parsed<number> {
  if (/^\d+$/.test(text) && Number(text) <= ADDRESS_BITS) return accept(Number(text));
  return refuse(`A CIDR is a number from 0 to ${ADDRESS_BITS}.`);
}

function parseMask(text: string): Parsed<number> {
  if (!parseIpv4(text).ok) {
    return refuse(
      'A mask is four numbers from 0 to 255 with no leading zeros, like 255.255.255.0.',
    );
  }
  const prefixLength = prefixLengthOf(text);
  if (prefixLength !== null) return accept(prefixLength);
  const inverse = numberToIpv4(~ipv4ToNumber(text));
  return prefixLengthOf(inverse) === null
    ? refuse(`The mask ${text} has gaps. All its ones must come before its zeros.`)
    : refuse(`${text} is a wildcard mask. Its subnet mask is ${inverse}.`);
}

function prefixLengthOf(mask: string): number | null {
  return ipaddr.IPv4.parse(mask).prefixLengthFromSubnetMask();
}
