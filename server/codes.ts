import { createHash, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, CODE_PATTERN } from '../src/pro/purchaseCode';

export function newCode(): string {
  const randomCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, randomCharacter).join('');
}

/** A code is too random to be searched for, so it needs no salt and no slow hash. */
export function hashOf(code: string): Buffer {
  return createHash('sha256').update(code).digest();
}

export function withoutCodes(text: string): string {
  return text.replace(new RegExp(CODE_PATTERN, 'g'), '[code]');
}
