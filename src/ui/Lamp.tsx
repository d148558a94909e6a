import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RADIUS, useColors } from './theme';

interface Props {
  icon: LucideIcon;
  lit?: boolean;
  size?: number;
}

/** An icon in a disc: amber with a halo for what is alive, an unlit ring for the rest. */
export function Lamp({ icon, lit, size = 48 }: Props): ReactElement {
  const colors = useColors();
  const disc = lit
    ? { backgroundColor: colors.flame }
    : { borderColor: colors.outline, borderWidth: 1.5 };
  return (
    <View
      style={[
        styles.halo,
        { height: size, padding: size / 12, width: size },
        lit && { backgroundColor: colors.accentSoft },
      ]}
    >
      <View style={[styles.disc, disc]}>
        <Icon icon={icon} tone={lit ? 'onFlame' : 'muted'} size={size * 0.42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: RADIUS.pill },
  disc: { alignItems: 'center', borderRadius: RADIUS.pill, flex: 1, justifyContent: 'center' },
});
