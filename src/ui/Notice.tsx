import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

const KINDS = {
  info: { fill: 'accentSoft', tone: 'accent', icon: Info },
  error: { fill: 'dangerSoft', tone: 'danger', icon: TriangleAlert },
} as const;

interface Props {
  title: string;
  detail?: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  /** What the user can do about it. */
  children?: ReactNode;
}

export function Notice({ title, detail, kind = 'info', icon, children }: Props): ReactElement {
  const colors = useColors();
  const look = KINDS[kind];
  return (
    <Card style={{ backgroundColor: colors[look.fill] }}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon icon={icon ?? look.icon} tone={look.tone} />
        <View style={styles.texts}>
          <Text variant="label" tone={look.tone}>
            {title}
          </Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACE.m },
  texts: { flex: 1, gap: SPACE.xs },
});
