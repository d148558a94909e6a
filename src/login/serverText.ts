/** Colours and cursor moves, whose digits would be left over if only the escape byte went. */
const ESCAPE_SEQUENCES = /\p{Cc}\[[\d;?]*[A-Za-z]/gu;
const INVISIBLE = /[\p{Cc}\p{Cf}]/gu;
const LINK = /https?:\/\/[^\s<>"]*[^\s<>"'.,;:!?)\]]/g;

const MAX_LENGTH = 8192;
const MAX_LINKS = 5;

/** What a server says during login, as plain lines. Of a long text, the end matters most. */
export function plainLines(text: string): string {
  return text
    .slice(-MAX_LENGTH)
    .split('\n')
    .map(line => line.replaceAll('\t', '  ').replace(ESCAPE_SEQUENCES, '').replace(INVISIBLE, ''))
    .join('\n')
    .replace(/^\n+/, '')
    .trimEnd();
}

export function linksIn(text: string): string[] {
  return [...new Set(text.match(LINK))].slice(-MAX_LINKS);
}
