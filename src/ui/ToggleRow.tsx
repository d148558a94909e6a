import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { LIGHT } from './colors';
import { Row } from './Row';
import { useColors } from './theme';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, for fingers and for screen readers. */
export function ToggleRow({ value, onChange, ...row }: Props): ReactElement {
  const colors = useColors();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch
            value={value}
            thumbColor={LIGHT.surface}
            trackColor={{ false: colors.outline, true: colors.flame }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
