import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors, type Tone } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const colors = useColors();
  return <NativeText style={[TYPE[variant], { color: colors[tone] }, style]} {...rest} />;
}
