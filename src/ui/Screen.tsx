import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenFrame } from './ScreenFrame';
import { SPACE } from './theme';

interface Props {
  children: ReactNode;
  /** The main action, kept in reach below the content. */
  footer?: ReactNode;
}

/** A screen whose content scrolls. For many rows there is `ListScreen`. */
export function Screen({ children, footer }: Props): ReactElement {
  return (
    <ScreenFrame>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.s },
  footer: { gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.s },
});
