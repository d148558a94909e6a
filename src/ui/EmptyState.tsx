import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Lamp } from './Lamp';
import { Text } from './Text';
import { SPACE } from './theme';
import { useRoom } from './useRoom';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props): ReactElement {
  const { isShort } = useRoom();
  return (
    <View style={styles.empty}>
      {!isShort && <Lamp icon={icon} size={84} />}
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      {detail !== undefined && (
        <Text tone="muted" centred>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.m, padding: SPACE.l, paddingVertical: SPACE.xl },
});
