import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ipv4ToNumber } from '../../net/ipv4';
import { useColors } from '../../ui/theme';

const ROWS = 5;
const PITCH = 10;

interface Props {
  /** A subnet in CIDR form. */
  range: string;
  litAddresses: string[];
}

/** The range as a field of lamps in reading order, lit where a device is. It is decoration. */
export function AddressMap({ range, litAddresses }: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const columns = Math.floor(width / PITCH) - 1;
  const lampCount = Math.max(0, columns * ROWS);
  const unlit = useMemo(() => dots([...Array(lampCount).keys()], columns), [lampCount, columns]);

  const [first = '', prefixLength] = range.split('/');
  const start = ipv4ToNumber(first);
  const size = 2 ** (32 - Number(prefixLength));
  const litLamps = litAddresses
    .map(ip => Math.floor(((ipv4ToNumber(ip) - start) / size) * lampCount))
    .filter(lamp => lamp >= 0 && lamp < lampCount);
  const lit = dots([...new Set(litLamps)], columns);

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.map}
    >
      <Svg width={width} height={(ROWS + 1) * PITCH} strokeLinecap="round">
        <Path d={unlit} stroke={colors.outline} strokeOpacity={0.55} strokeWidth={2.5} />
        <Path d={lit} stroke={colors.flame} strokeOpacity={0.2} strokeWidth={13} />
        <Path d={lit} stroke={colors.flame} strokeWidth={5} />
      </Svg>
    </View>
  );
}

/** One path for all of them: a very short line with round ends is a dot. */
function dots(lamps: number[], columns: number): string {
  const dotAt = (column: number, row: number) =>
    `M${(column + 1) * PITCH} ${(row + 1) * PITCH}h.01`;
  return lamps.map(lamp => dotAt(lamp % columns, Math.floor(lamp / columns))).join('');
}

const styles = StyleSheet.create({
  // The halos need a margin, and the lamps should line up with the text around them.
  map: { margin: -PITCH + 2 },
});
