import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from './theme';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: Props): ReactElement {
  const colors = useColors();
  const percent = total === 0 ? 0 : (100 * done) / total;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, height: SPACE.s },
});
