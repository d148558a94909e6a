import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { KeyboardSafeView } from './KeyboardSafeView';
import { useScreen } from './ScreenContext';
import { useColors } from './theme';

/** The ground of every screen, clear of notches, bars and the keyboard. It does not scroll. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const { appNotice } = useScreen();
  return (
    <SafeAreaView style={[styles.frame, { backgroundColor: colors.ground }]}>
      <KeyboardSafeView>
        {appNotice}
        {children}
      </KeyboardSafeView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
