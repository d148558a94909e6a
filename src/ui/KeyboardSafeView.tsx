import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Ends above the keyboard. Neither iOS nor an edge-to-edge Android window makes room by itself. */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  // The top bar is native, so only a measurement tells how far down the screen this view starts.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      collapsable={false}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      style={styles.fill}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
