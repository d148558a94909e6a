import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlowPanel } from '../../ui/GlowPanel';
import { Lamp } from '../../ui/Lamp';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

// Any larger, and one word no longer fits across a small phone.
const MAX_TITLE_SCALE = 1.5;

interface Props {
  icon: LucideIcon;
  lit: boolean;
  title: string;
  /** The address or name that the verdict is about. */
  subject: string;
  /** What the verdict means, in a sentence or two. */
  meaning?: string;
  children?: ReactNode;
}

/** A tool's answer at a glance. */
export function Verdict({ icon, lit, title, subject, meaning, children }: Props): ReactElement {
  return (
    <GlowPanel>
      <View accessible aria-live="polite" style={styles.head}>
        <Lamp icon={icon} lit={lit} size={56} />
        <View style={styles.texts}>
          <Text variant="title" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </Text>
          <Text variant="monoSmall" tone="muted">
            {subject}
          </Text>
        </View>
      </View>
      {meaning !== undefined && <Text>{meaning}</Text>}
      {children}
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  texts: { maxWidth: '100%' },
});
