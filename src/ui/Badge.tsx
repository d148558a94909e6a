import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, useColors, type Tone } from './theme';

/** A word in a pill, such as "New" or "Pro". */
export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  const backgroundColor = tone === 'accent' ? colors.accentSoft : colors.raised;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.s, paddingVertical: 2 },
});
