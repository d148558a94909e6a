import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlowPanel } from './GlowPanel';
import { Lamp } from './Lamp';
import { Text } from './Text';
import { SPACE } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useRoom } from './useRoom';

interface Props {
  icon: LucideIcon;
  lit?: boolean;
  title: string;
  /** For a title of a word or two. */
  large?: boolean;
  /** The address or name that the title is about. */
  subject?: string;
  detail?: string;
  children?: ReactNode;
}

/** A glow panel that leads with a lamp and a title: a tool's answer, a question, a state. */
export function LampPanel(props: Props): ReactElement {
  const { icon, lit, title, large, subject, detail, children } = props;
  const { isNarrow } = useRoom();
  useAnnouncement(title);
  return (
    <GlowPanel>
      <View style={styles.head}>
        {!isNarrow && <Lamp icon={icon} lit={lit} size={56} />}
        <View style={styles.texts}>
          <Text variant={large ? 'title' : 'heading'} role="heading" aria-live="polite">
            {title}
          </Text>
          {subject !== undefined && (
            <Text variant="monoSmall" tone="muted">
              {subject}
            </Text>
          )}
        </View>
      </View>
      {detail !== undefined && <Text tone="muted">{detail}</Text>}
      {children}
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', flexDirection: 'row', gap: SPACE.m },
  texts: { flex: 1 },
});
