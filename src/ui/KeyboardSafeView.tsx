import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Ends above the keyboard, inside a safe area that reaches the bottom of the window.
 * Only iOS sends these events. On Android, react-native-navigation makes the room.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  const paddingBottom = Math.max(0, keyboardHeight - insets.bottom);
  return <View style={[styles.fill, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
