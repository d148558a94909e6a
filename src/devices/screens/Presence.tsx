import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';

/** The online dot, with the word for it. */
export function Presence({ online }: { online: boolean }): ReactElement {
  const colors = useColors();
  const dot = online
    ? { backgroundColor: colors.flame, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <View style={styles.presence}>
      <View style={[styles.dot, dot]} />
      <Text variant="captionStrong" tone={online ? 'accent' : 'muted'}>
        {presenceText(online)}
      </Text>
    </View>
  );
}

export function presenceText(online: boolean): string {
  return online ? 'Online' : 'Offline';
}

const styles = StyleSheet.create({
  presence: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  dot: { borderRadius: RADIUS.pill, borderWidth: 1, height: SPACE.s, width: SPACE.s },
});
