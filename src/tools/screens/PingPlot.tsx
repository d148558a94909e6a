import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { PING_COUNT, type Reply } from '../ping/ping';
import { replyText, roundTrips } from '../ping/pingText';

const PLOT_HEIGHT = 72;
// On a smaller scale, differences that nobody could feel would look dramatic.
const MIN_SCALE_MS = 5;

/** One column for each ping, filled as high as its round trip was long. */
export function PingPlot({ replies }: { replies: Reply[] }): ReactElement {
  const scaleMs = Math.max(MIN_SCALE_MS, ...roundTrips(replies));
  return (
    <View style={styles.plot}>
      {Array.from({ length: PING_COUNT }, (_, index) => (
        <Column key={index} number={index + 1} reply={replies[index]} scaleMs={scaleMs} />
      ))}
    </View>
  );
}

interface ColumnProps {
  number: number;
  reply: Reply | undefined;
  scaleMs: number;
}

function Column({ number, reply, scaleMs }: ColumnProps): ReactElement {
  const colors = useColors();
  const text = reply === undefined ? undefined : replyText(reply);
  const isLost = reply === 'lost';
  return (
    <View accessible aria-label={`Ping ${number}: ${text ?? 'not sent'}`} style={styles.column}>
      <View style={[styles.track, { backgroundColor: isLost ? colors.dangerSoft : colors.line }]}>
        {typeof reply === 'number' && (
          <View
            style={[
              styles.bar,
              { backgroundColor: colors.flame, height: (PLOT_HEIGHT * reply) / scaleMs },
            ]}
          />
        )}
      </View>
      <Text variant="captionStrong" tone={isLost ? 'danger' : 'text'} centred>
        {text ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: SPACE.xs, paddingTop: SPACE.xs },
  column: { alignItems: 'center', flex: 1, gap: SPACE.s },
  track: {
    borderRadius: SPACE.m,
    height: PLOT_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    width: SPACE.xxl,
  },
  bar: { minHeight: SPACE.xs },
});
