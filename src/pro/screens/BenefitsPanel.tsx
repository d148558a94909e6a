import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProFeature } from '../../platform/routes';
import { GlowPanel } from '../../ui/GlowPanel';
import { Icon } from '../../ui/Icon';
import { Lantern } from '../../ui/Lantern';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { BENEFITS } from './benefits';

interface Props {
  feature?: ProFeature;
  isSubscriber: boolean;
}

export function BenefitsPanel({ feature, isSubscriber }: Props): ReactElement {
  const wanted = feature && BENEFITS[feature];
  return (
    <GlowPanel>
      <View style={styles.line}>
        <Text variant="title" role="heading" style={styles.words}>
          {isSubscriber ? 'Keep Pro for good' : `${wanted?.headline ?? 'Do more'} with Pro`}
        </Text>
        <Lantern size={64} />
      </View>
      <View style={styles.list}>
        {Object.values(BENEFITS).map(benefit => (
          <View key={benefit.line} style={styles.line}>
            <Icon icon={benefit.icon} tone="accent" />
            <Text
              variant={benefit === wanted ? 'label' : 'body'}
              tone={benefit === wanted ? 'accent' : 'text'}
              style={styles.words}
            >
              {benefit.line}
            </Text>
          </View>
        ))}
      </View>
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACE.m },
  words: { flex: 1 },
});
