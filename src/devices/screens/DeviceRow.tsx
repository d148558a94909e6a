import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../text/numberText';
import { Badge } from '../../ui/Badge';
import { Lamp } from '../../ui/Lamp';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import type { DeviceSummary } from '../DeviceSummary';
import { LIKELY_TYPE_NAMES } from '../type/likelyType';
import { Presence, presenceText } from './Presence';
import { TYPE_ICONS } from './typeIcons';

interface Props {
  device: DeviceSummary;
  /** Left out in a snapshot, which says nothing of the present. */
  online?: boolean;
  isNew?: boolean;
  onPress?(): void;
}

export function DeviceRow({ device, online, isNew, onPress }: Props): ReactElement {
  const colors = useColors();
  const { isNarrow } = useRoom();
  const { ip, name, model, likelyType, openPorts } = device;
  const kind = [LIKELY_TYPE_NAMES[likelyType], model !== name && model].filter(Boolean).join(' · ');
  const ports = counted(openPorts.length, 'port');
  const presence = online !== undefined && presenceText(online);
  const label = [name, ip, kind, `${ports} open`, presence, isNew && 'New']
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      {!isNarrow && <Lamp icon={TYPE_ICONS[likelyType]} lit={online ?? true} />}
      <View style={[styles.texts, { borderColor: colors.line }]}>
        <View style={styles.titleLine}>
          <Text
            variant="label"
            tone={online === false ? 'muted' : 'text'}
            numberOfLines={2}
            style={styles.shrinks}
          >
            {name ?? ip}
          </Text>
          {isNew && <Badge label="New" />}
        </View>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {kind}
        </Text>
        <View style={styles.facts}>
          {name !== undefined && (
            <Text variant="monoSmall" tone="muted">
              {ip}
            </Text>
          )}
          <Text variant="caption" tone="muted" style={styles.grows}>
            {ports}
          </Text>
          {online !== undefined && <Presence online={online} />}
        </View>
      </View>
    </>
  );

  return onPress ? (
    <Tappable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.m, paddingHorizontal: SPACE.l },
  texts: { borderBottomWidth: StyleSheet.hairlineWidth, flex: 1, paddingVertical: SPACE.s },
  titleLine: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.s,
    justifyContent: 'space-between',
    minHeight: 22,
  },
  facts: { columnGap: SPACE.m, flexDirection: 'row', flexWrap: 'wrap' },
  shrinks: { flexShrink: 1 },
  grows: { flexGrow: 1 },
});
