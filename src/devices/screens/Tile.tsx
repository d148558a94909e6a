import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';

interface Props {
  label: string;
  icon: LucideIcon;
  /** Without a card of its own, to stand beside a field. */
  compact?: boolean;
  onPress(): unknown;
}

/** A button with its icon above its label. */
export function Tile({ label, icon, compact, onPress }: Props): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[styles.tile, !compact && [styles.card, { backgroundColor: colors.surface }]]}
    >
      <Icon icon={icon} tone="accent" />
      <Text variant="captionStrong">{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 2, justifyContent: 'center' },
  card: {
    borderRadius: RADIUS.card,
    minWidth: 88,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.m,
  },
});
