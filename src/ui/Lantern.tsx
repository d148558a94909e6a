import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { DARK } from './theme';

/** Our mark: a lantern whose flame is a prompt. It is drawn for a dark ground. */
export function Lantern({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
        <Rect x={12} y={14} width={24} height={26} rx={7} fill={DARK.flame} />
        <Path d="M18 22l5 5-5 5m8 0h5" stroke={DARK.onFlame} strokeWidth={3} />
      </Svg>
    </View>
  );
}
