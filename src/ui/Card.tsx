import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, useColors } from './theme';

/** A padded surface for free content. Rows go in a `Section`. */
export function Card({ style, ...rest }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, gap: SPACE.m, padding: SPACE.l },
});
