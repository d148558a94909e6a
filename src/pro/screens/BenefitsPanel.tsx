import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProFeature } from '../../platform/routes';
import { GlowPanel } from '../../ui/GlowPanel';
import { IconLine } from '../../ui/IconLine';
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
      <View style={styles.head}>
        <Text variant="title" role="heading" style={styles.title}>
          {isSubscriber ? 'Keep Pro for good' : `${wanted?.headline ?? 'Do more'} with Pro`}
        </Text>
        <Lantern size={64} />
      </View>
      <View style={styles.list}>
        {Object.values(BENEFITS).map(benefit => (
          <IconLine
            key={benefit.line}
            icon={benefit.icon}
            variant={benefit === wanted ? 'label' : 'body'}
            tone={benefit === wanted ? 'accent' : 'text'}
          >
            {benefit.line}
          </IconLine>
        ))}
      </View>
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  head: { alignItems: 'center', flexDirection: 'row', gap: SPACE.m },
  title: { flex: 1 },
});
