import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../text/numberText';
import { dateTimeText } from '../../time/timeText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useScreen } from '../../ui/ScreenContext';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { ICON_SIZE, SPACE, type Tone } from '../../ui/theme';
import { CHANGE_KINDS, type ChangeCounts } from '../changes';
import type { ScanRecord } from '../ScanRecord';
import { CHANGE_LOOKS } from './changeLook';
import { STATUS_LOOKS } from './scanLook';

export function ScanRow({ scan }: { scan: ScanRecord }): ReactElement {
  const { navigation } = useScreen();
  const { word, ...mark } = STATUS_LOOKS[scan.status];
  const date = dateTimeText(scan.startedAt);
  const count = counted(scan.deviceIds.length, 'device');
  const badges = badgesOf(scan.changeCounts);
  return (
    <Tappable
      label={[date, scan.networkName, count, word, ...badges.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.open('ScanDetail', { scanId: scan.id })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="label">{date}</Text>
          <Text variant="label" tone="accent">
            {count}
          </Text>
        </View>
        <View style={styles.status}>
          <Icon {...mark} size={ICON_SIZE.small} />
          <Text variant="caption" tone="muted" style={styles.statusText}>
            {scan.networkName} · {word}
          </Text>
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </Card>
    </Tappable>
  );
}

/** "2 new", "1 gone", "1 port opened". */
function badgesOf(counts: ChangeCounts = {}): { label: string; tone: Tone }[] {
  return CHANGE_KINDS.flatMap(kind => {
    const count = counts[kind];
    if (!count) return [];
    const amount = kind === 'opened' || kind === 'closed' ? counted(count, 'port') : count;
    return { label: `${amount} ${kind}`, tone: CHANGE_LOOKS[kind].tone };
  });
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.s, paddingHorizontal: SPACE.l },
  card: { gap: SPACE.s },
  heading: {
    columnGap: SPACE.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  status: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  statusText: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
