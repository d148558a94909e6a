import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, SPACE, useColors, type Colors, type Tone } from './theme';

const KINDS = {
  primary: { fill: 'flame', tone: 'onFlame' },
  secondary: { fill: 'raised', tone: 'text' },
  danger: { fill: 'dangerSoft', tone: 'danger' },
  quiet: { fill: undefined, tone: 'accent' },
} satisfies Record<string, { fill: keyof Colors | undefined; tone: Tone }>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  style?: ViewProps['style'];
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'secondary', icon, busy, disabled, style } = props;
  const colors = useColors();
  const { fill, tone } = KINDS[kind];
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy && <ActivityIndicator color={colors[tone]} />}
      {icon && !busy && <Icon icon={icon} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACE.s,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
