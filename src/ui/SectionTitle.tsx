import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" tone="muted" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.l },
});
