import type { Pane } from '../Pane';
import type { KeyName } from './sequences';

export interface BarKey {
  face: string;
  /** What a screen reader says. */
  label: string;
  repeats?: boolean;
  press(pane: Pane): void;
}

function typing(text: string, label: string, face: string = text): BarKey {
  return { face, label, press: pane => pane.keyboard.type(text) };
}

function named(name: KeyName, face: string = name): BarKey {
  return { face, label: name, press: pane => pane.keyboard.press(name) };
}

function repeating(name: KeyName, face: string): BarKey {
  return { ...named(name, face), repeats: true };
}

function textSize(step: number, label: string, face: string): BarKey {
  return { face, label, press: pane => pane.askForFontSize(pane.fontSize + step) };
}

export const KEYS_BEFORE_MODIFIERS = [typing('\x1b', 'Esc', 'Esc'), typing('\t', 'Tab', 'Tab')];

export const KEYS_AFTER_MODIFIERS = [
  repeating('Left', '←'),
  repeating('Up', '↑'),
  repeating('Down', '↓'),
  repeating('Right', '→'),
  typing('|', 'Pipe'),
  typing('~', 'Tilde'),
  typing('/', 'Slash'),
  typing('-', 'Hyphen'),
  typing('\x03', 'Ctrl-C', '^C'),
  typing('\x04', 'Ctrl-D', '^D'),
  typing('\x1b[Z', 'Shift-Tab', '⇧Tab'),
  typing('\n', 'New line', '⇧↵'),
  named('Home'),
  named('End'),
  repeating('Page up', 'PgUp'),
  repeating('Page down', 'PgDn'),
  textSize(+1, 'Larger text', 'A+'),
  textSize(-1, 'Smaller text', 'A−'),
  named('Insert', 'Ins'),
  repeating('Delete', 'Del'),
  ...Array.from({ length: 12 }, (_, index) => named(`F${index + 1}` as KeyName)),
];

export const PASTE_KEY: BarKey = {
  face: 'Paste',
  label: 'Paste',
  press: pane => pane.tell({ kind: 'pasteWanted' }),
};
