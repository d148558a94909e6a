import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

/** The name above an input. Screen readers skip it, as the input says its own name. */
export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="captionStrong" tone="muted" aria-hidden style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.xs },
});
