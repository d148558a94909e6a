import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Card } from './Card';
import { DARK } from './colors';
import { AlwaysNight } from './theme';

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
      <Svg width={GLOW_RADIUS} height={GLOW_RADIUS}>
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={DARK.flame} stopOpacity={0.3} />
            <Stop offset={0.4} stopColor={DARK.flame} stopOpacity={0.12} />
            <Stop offset={1} stopColor={DARK.flame} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={GLOW_RADIUS} cy={0} r={GLOW_RADIUS} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  glow: { pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
});
