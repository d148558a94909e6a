import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACE, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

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
  onDismiss?(): void;
}

export function Notice(props: Props): ReactElement {
  const { title, detail, kind = 'info', icon, children, onDismiss } = props;
  const colors = useColors();
  const look = KINDS[kind];
  useAnnouncement(kind === 'error' ? title : undefined);
  return (
    <Card style={{ backgroundColor: colors[look.fill] }}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.message, onDismiss && styles.besideDismiss]}
      >
        <Icon icon={icon ?? look.icon} tone={look.tone} />
        <View style={styles.texts}>
          <Text variant="label" tone={look.tone}>
            {title}
          </Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton label="Dismiss" icon={X} tone={look.tone} onPress={onDismiss} />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACE.m },
  besideDismiss: { paddingRight: SPACE.xl },
  dismiss: { position: 'absolute', right: SPACE.xs, top: SPACE.xs },
  texts: { flex: 1, gap: SPACE.xs },
});
