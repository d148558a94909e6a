import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { ICON_SIZE, RADIUS, SPACE, useColors } from './theme';

const BORDER_WIDTH = 2;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Puts the chips on one line that scrolls. Otherwise they share the width, and wrap. */
  scrolls?: boolean;
}

/** One choice among a few. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  scrolls,
}: Props<Value>): ReactElement {
  const group = (
    <View role="radiogroup" aria-label={label} style={scrolls ? styles.line : styles.wrapped}>
      {choices.map(choice => (
        <Chip
          key={choice.label}
          choice={choice}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

interface ChipProps {
  choice: Choice<unknown>;
  chosen: boolean;
  onPress(): void;
}

function Chip({ choice, chosen, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const tone = chosen ? 'accent' : 'muted';
  const look = chosen
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: colors.raised, borderColor: colors.raised };
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={choice.label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, look]}>
        {choice.icon && <Icon icon={choice.icon} tone={tone} size={ICON_SIZE.small} />}
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {choice.label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.l },
  line: { columnGap: SPACE.s, flexDirection: 'row', paddingHorizontal: SPACE.l },
  wrapped: { columnGap: SPACE.s, flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    gap: SPACE.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m - BORDER_WIDTH,
    paddingVertical: SPACE.s,
  },
  label: { flexShrink: 1 },
});
