export interface Modifiers {
  ctrl: boolean;
  alt: boolean;
}

const ESC = '\x1b';
const DELETE = '\x7f';

// xterm names a key by a final letter, or by a number before a tilde.
const NAMED_KEYS = {
  Up: 'A',
  Down: 'B',
  Right: 'C',
  Left: 'D',
  Home: 'H',
  End: 'F',
  Insert: 2,
  Delete: 3,
  'Page up': 5,
  'Page down': 6,
  F1: 'P',
  F2: 'Q',
  F3: 'R',
  F4: 'S',
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};

export type KeyName = keyof typeof NAMED_KEYS;

const CONTROL_CODES = new Map([
  [' ', '\x00'],
  ['2', '\x00'],
  ['6', '\x1e'],
  ['|', '\x1c'],
  ['~', '\x1e'],
  ['/', '\x1f'],
  ['-', '\x1f'],
  ['?', DELETE],
  [DELETE, '\b'],
]);

/** What a key that types no character sends. Full-screen programs turn `applicationCursor` on. */
export function keySequence(name: KeyName, held: Modifiers, applicationCursor: boolean): string {
  const code = NAMED_KEYS[name];
  const chord = 1 + (held.alt ? 2 : 0) + (held.ctrl ? 4 : 0);
  if (typeof code === 'number') return chord > 1 ? `${ESC}[${code};${chord}~` : `${ESC}[${code}~`;
  if (chord > 1) return `${ESC}[1;${chord}${code}`;
  return applicationCursor || name.startsWith('F') ? `${ESC}O${code}` : `${ESC}[${code}`;
}

/** What typed text sends. Ctrl and Alt apply to its first character. */
export function textSequence(text: string, held: Modifiers): string {
  const keys = held.ctrl ? controlCode(text.charAt(0)) + text.slice(1) : text;
  return held.alt ? ESC + keys : keys;
}

/** The keys that turn a line that ends in `before` into one that ends in `after`. */
export function editSequence(before: string, after: string): string {
  const [old, next] = [[...before], [...after]];
  let kept = 0;
  while (kept < old.length && old[kept] === next[kept]) kept++;
  return DELETE.repeat(old.length - kept) + next.slice(kept).join('').replaceAll('\n', '\r');
}

function controlCode(character: string): string {
  if (/[@-_a-z]/.test(character)) return String.fromCharCode(character.charCodeAt(0) % 32);
  return CONTROL_CODES.get(character) ?? character;
}
