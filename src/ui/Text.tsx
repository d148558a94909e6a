import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useColors, type Tone } from './theme';

// Any larger, and one word no longer fits across a small phone.
const MAX_TITLE_SCALE = 1.5;

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function Text(props: Props): ReactElement {
  const { variant = 'body', tone = 'text', centred, style, ...rest } = props;
  const colors = useColors();
  const alignment = centred ? styles.centred : styles.leading;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      style={[TYPE[variant], alignment, { color: colors[tone] }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Left to itself, a name in Arabic or Hebrew would move away from the lines around it.
  leading: { textAlign: 'left' },
  centred: { textAlign: 'center' },
});
