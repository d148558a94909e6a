import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DARK } from './colors';

const HANDLE = 'M47.6,33.4 a6.9,6.9 0 1 1 12.8,0';
const LID_AND_FOOT =
  'M49,32.6 h10 q1.5,0 2.5,1 l3.9,3.9 q1.6,1.9 -0.9,1.9 h-21 q-2.5,0 -0.9,-1.9 l3.9,-3.9 q1,-1 2.5,-1 z M44.5,76.2 h19 q1.5,0 2.4,1.1 l2,2.4 q1.5,2.1 -1,2.1 h-25.8 q-2.5,0 -1,-2.1 l2,-2.4 q0.9,-1.1 2.4,-1.1 z';
const GLASS =
  'M45.4,41.2 h17.2 q1.7,0 2.7,1.3 c7.3,9.2 7.3,21.4 0,30.6 q-1,1.3 -2.7,1.3 h-17.2 q-1.7,0 -2.7,-1.3 c-7.3,-9.2 -7.3,-21.4 0,-30.6 q1,-1.3 2.7,-1.3 z M44.2,52.9 a1.77,1.77 0 0 1 2.5,-2.5 l6.15,6.15 a1.77,1.77 0 0 1 0,2.5 l-6.15,6.15 a1.77,1.77 0 0 1 -2.5,-2.5 l4.9,-4.9 z M56.2,62.2 h6.6 a1.76,1.76 0 0 1 0,3.52 h-6.6 a1.76,1.76 0 0 1 0,-3.52 z';

/** The lantern of the app's icon, `size` points tall. It is drawn for a dark ground. */
export function Lantern({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size * 0.6} height={size} viewBox="36 22 36 60">
        <Path d={HANDLE} fill="none" stroke={DARK.text} strokeWidth={2.2} />
        <Path d={LID_AND_FOOT} fill={DARK.text} />
        <Path d={GLASS} fill={DARK.flame} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
