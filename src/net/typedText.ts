const INVISIBLE = /\p{Cf}/gu;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;
const QUOTED = /^["'`“‘<](.*)["'`”’>]$/;

/** Undoes what keyboards, web pages and word processors do to an address or a number. */
export function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replaceAll('。', '.')
    .trim()
    .replace(QUOTED, '$1')
    .trim();
}
