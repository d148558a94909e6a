import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenFrame } from './ScreenFrame';
import { COLUMN, SPACE } from './theme';
import { useRoom } from './useRoom';

interface Props {
  children: ReactNode;
  /** The main action. It stays in reach below the content, or in a short window follows it. */
  footer?: ReactNode;
}

/** A screen whose content scrolls. For many rows there is `ListScreen`. */
export function Screen({ children, footer }: Props): ReactElement {
  const { isShort } = useRoom();
  const foot = footer && <View style={[COLUMN, styles.footer]}>{footer}</View>;
  return (
    <ScreenFrame>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={[COLUMN, styles.content]}>{children}</View>
        {isShort && foot}
      </ScrollView>
      {!isShort && foot}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.s },
  footer: { gap: SPACE.s, padding: SPACE.l, paddingTop: SPACE.s },
});
