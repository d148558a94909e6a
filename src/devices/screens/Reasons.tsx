import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import type { Device } from '../Device';
import { LIKELY_TYPE_NAMES } from '../type/likelyType';
import { TYPE_ICONS } from './typeIcons';

/** The likely type with the reason that decided it, and then every other rule that matched. */
export function Reasons({ device }: { device: Device }): ReactElement {
  const [deciding, ...others] = device.matches;
  return (
    <Section title="Likely type">
      <Row
        leading={<Icon icon={TYPE_ICONS[device.likelyType]} tone="accent" />}
        title={LIKELY_TYPE_NAMES[device.likelyType]}
        detail={deciding?.reason ?? 'It shows nothing that says what it is. A port scan may tell.'}
      />
      {others.map(({ type, reason }, index) => (
        <View key={index} style={styles.other}>
          <Icon icon={TYPE_ICONS[type]} tone="muted" />
          <Text variant="caption" tone="muted" style={styles.reason}>
            {reason}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  other: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  reason: { flex: 1 },
});
