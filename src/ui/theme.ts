import { createContext, useContext } from 'react';
import { Platform, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { DARK, LIGHT, type Colors } from './colors';

/** The colours that text and icons take. */
export type Tone = 'text' | 'muted' | 'accent' | 'good' | 'danger' | 'onFlame';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { field: 16, card: 24, pill: 999 };
export const ICON_SIZE = { small: 16, regular: 20 };
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** On a tablet or a phone on its side, content keeps to a column that the eye can cross. */
export const COLUMN = { alignSelf: 'center', maxWidth: 640, width: '100%' } satisfies ViewStyle;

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
