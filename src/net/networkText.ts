// Marks that turn the text around them, with which a name could disguise itself or its neighbours.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;

const MAX_NAME_LENGTH = 120;

/** Text that a device sent, made fit for one line: visible characters only, and of bounded length. */
export function oneLine(text: string, maxLength: number = MAX_NAME_LENGTH): string {
  const line = text.replace(DIRECTION_MARKS, '').replace(SPACES_AND_CONTROLS, ' ').trim();
  if (line.length <= maxLength) return line;
  // The cut may fall between the two halves of an emoji.
  return `${line.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
