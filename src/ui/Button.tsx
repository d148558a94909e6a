import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';

// The edge keeps a soft fill in sight on a glow panel or a notice.
const KINDS = {
  primary: { fill: 'flame', edge: 'flame', tone: 'onFlame' },
  secondary: { fill: 'raised', edge: 'outline', tone: 'text' },
  danger: { fill: 'dangerSoft', edge: 'danger', tone: 'danger' },
  quiet: { fill: undefined, edge: undefined, tone: 'accent' },
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'secondary', icon, busy, disabled } = props;
  const colors = useColors();
  const { fill, edge, tone } = KINDS[kind];
  const paint = fill && {
    backgroundColor: colors[fill],
    borderColor: colors[edge],
    borderWidth: 1,
  };
  return (
    <Tappable
      label={label}
      onPress={onPress}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, paint]}
    >
      {busy && <ActivityIndicator color={colors[tone]} />}
      {icon && !busy && <Icon icon={icon} tone={tone} />}
      <Text variant="label" tone={tone} centred style={styles.label}>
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
  label: { flexShrink: 1 },
});
