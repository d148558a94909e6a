import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'tone' | 'children'> {
  icon: LucideIcon;
}

/** One point of a short list, with an icon for its bullet. */
export function IconLine({ icon, ...text }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} tone="accent" />
      <Text {...text} style={styles.words} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACE.m },
  words: { flex: 1 },
});
