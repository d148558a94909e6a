import type { ITheme } from '@xterm/xterm';
import { DARK } from '../src/ui/colors';

export const FONT_FAMILY = 'Menlo, monospace';
export const SCROLLBACK_LINES = 5000;

export const THEME: ITheme = {
  background: DARK.ground,
  foreground: DARK.text,
  cursor: DARK.flame,
  cursorAccent: DARK.onFlame,
  selectionBackground: `${DARK.flame}55`,
  selectionInactiveBackground: `${DARK.flame}55`,
  scrollbarSliderBackground: `${DARK.outline}99`,
  // Programs use these behind text too, so the first eight are mid-tones.
  black: DARK.surface,
  red: '#EE6352',
  green: '#5DB86F',
  yellow: '#E0A43A',
  blue: '#4F86DE',
  magenta: '#C678C9',
  cyan: '#45B5B0',
  white: '#DDD0BC',
  brightBlack: DARK.outline,
  brightRed: DARK.danger,
  brightGreen: DARK.good,
  brightYellow: '#FFD67A',
  brightBlue: '#8FB8FF',
  brightMagenta: '#EBA6EC',
  brightCyan: '#83E0DA',
  brightWhite: '#FFFFFF',
};

/** Gives the style sheets the app's colours, as `var(--flame)` and so on. */
export function applyColors(root: HTMLElement): void {
  for (const [name, color] of Object.entries(DARK)) root.style.setProperty(`--${name}`, color);
}
