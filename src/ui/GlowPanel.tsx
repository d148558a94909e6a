import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Card } from './Card';
import { AlwaysNight, DARK } from './theme';

const GLOW_RADIUS = 220;

/** A patch of night with a lamp in its corner, for the one thing that a screen is about. */
export function GlowPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <AlwaysNight value>
      <Card style={styles.panel}>
        <Glow />
        {children}
      </Card>
    </AlwaysNight>
  );
}

const Glow = memo(function Glow(): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={DARK.flame} stopOpacity={0.34} />
            <Stop offset={0.4} stopColor={DARK.flame} stopOpacity={0.12} />
            <Stop offset={1} stopColor={DARK.flame} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  glow: { pointerEvents: 'none', position: 'absolute', right: -GLOW_RADIUS, top: -GLOW_RADIUS },
});
