import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { LIGHT } from './colors';
import { useColors } from './theme';

/** The system's switch as a picture. The control around it takes the tap and says the state. */
export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Switch
        value={on}
        thumbColor={LIGHT.surface}
        trackColor={{ false: colors.outline, true: colors.flame }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
