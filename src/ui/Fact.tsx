import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  label: string;
  value: string;
  mono?: boolean;
}

/** A label and its value: side by side while they fit, else one above the other. */
export function Fact({ label, value, mono }: Props): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <Text tone="muted" style={styles.text}>
        {label}
      </Text>
      <Text variant={mono ? 'mono' : 'body'} selectable style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    columnGap: SPACE.l,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  text: { maxWidth: '100%' },
});
