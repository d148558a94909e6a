import { accept, refuse, type Parsed } from '../net/Parsed';
import { tidy } from '../net/typedText';

/** Crockford's base 32, which leaves out the letters that people misread. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** At five bits each, these make 140. */
export const CODE_LENGTH = 28;
export const CODE_PATTERN = `[${CODE_ALPHABET}]{${CODE_LENGTH}}`;

/** Reads a code whatever its capitals, spaces or dashes. */
export function parseCode(typed: string): Parsed<string> {
  const code = tidy(typed)
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (code === '') return refuse('Enter your purchase code.');
  const stranger = [...code].find(character => !CODE_ALPHABET.includes(character));
  if (stranger) return refuse(`A purchase code has no “${stranger}” in it.`);
  if (code.length !== CODE_LENGTH) {
    return refuse(`A purchase code has ${CODE_LENGTH} letters and digits, not ${code.length}.`);
  }
  return accept(code);
}

/** In groups of four, for reading and copying by hand. */
export function codeText(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
