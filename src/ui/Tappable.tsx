import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: ViewProps['style'];
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, style, disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
