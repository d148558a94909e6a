import Check from 'lucide-react-native/icons/check';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { GlowPanel } from '../../ui/GlowPanel';
import { Icon } from '../../ui/Icon';
import { Lamp } from '../../ui/Lamp';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const BENEFITS = [
  'A full terminal for vim, htop and tmux',
  'Up to eight sessions at once',
  'Passwords and keys behind your face or fingerprint',
];

/** What the Hosts tab shows a user without Pro. */
export function SshOffer({ onAccept }: { onAccept(): void }): ReactElement {
  return (
    <GlowPanel>
      <Lamp icon={SquareTerminal} lit size={60} />
      <Text variant="heading" role="heading">
        SSH is part of Pro
      </Text>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={Check} tone="accent" />
          <Text tone="muted" style={styles.words}>
            {benefit}
          </Text>
        </View>
      ))}
      <Button kind="primary" label="See Pro plans" onPress={onAccept} />
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: SPACE.s },
  words: { flex: 1 },
});
