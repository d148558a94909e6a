import { createContext, useContext } from 'react';
import { Platform, useColorScheme, type TextStyle } from 'react-native';

export const LIGHT = {
  ground: '#FBF4E8',
  surface: '#FFFDF9',
  raised: '#F3E6CF',
  line: '#E9DAC0',
  outline: '#8C7755',
  text: '#2A1C0C',
  muted: '#6B563A',
  flame: '#FFB23E',
  onFlame: '#2A1700',
  accent: '#8A4700',
  accentSoft: '#FFE9C2',
  good: '#1B6B39',
  danger: '#AE231B',
  dangerSoft: '#FCE2DC',
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  ground: '#17110B',
  surface: '#241B12',
  raised: '#33271A',
  line: '#3E3020',
  outline: '#8F7A58',
  text: '#FBF1E1',
  muted: '#C4AF93',
  flame: '#FFB23E',
  onFlame: '#2A1700',
  accent: '#FFBE5C',
  accentSoft: '#3D2A0E',
  good: '#84DD9E',
  danger: '#FF9685',
  dangerSoft: '#421C16',
};

/** The colours that text and icons take. */
export type Tone = 'text' | 'muted' | 'accent' | 'good' | 'danger' | 'onFlame';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { field: 16, card: 24, pill: 999 };
export const ICON_SIZE = { small: 16, regular: 20 };
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

const sans = Platform.select({ ios: 'ui-rounded' });
const mono = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const TYPE = {
  title: { fontFamily: sans, fontSize: 28, fontWeight: '800' },
  heading: { fontFamily: sans, fontSize: 19, fontWeight: '700' },
  label: { fontFamily: sans, fontSize: 16, fontWeight: '600' },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: sans, fontSize: 13, lineHeight: 18, fontWeight: '700' },
  mono: { fontFamily: mono, fontSize: 15, lineHeight: 22 },
  monoSmall: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** True around what stays dark in light mode: glow panels and the terminal. */
export const AlwaysNight = createContext(false);

export function useColors(): Colors {
  const alwaysNight = useContext(AlwaysNight);
  const scheme = useColorScheme();
  return alwaysNight || scheme === 'dark' ? DARK : LIGHT;
}
