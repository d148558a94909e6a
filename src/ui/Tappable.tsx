import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  /** What a screen reader says. */
  label: string;
  /** If it returns a promise, further taps do nothing until that has settled. */
  onPress(): unknown;
  style?: ViewProps['style'];
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, style, disabled, onPress, ...rest }: Props): ReactElement {
  const isAtWork = useRef(false);

  function press(): void {
    if (isAtWork.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    isAtWork.current = true;
    void work.finally(() => (isAtWork.current = false));
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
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
