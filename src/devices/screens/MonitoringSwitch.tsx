import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { SwitchMark } from '../../ui/SwitchMark';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import type { Monitor } from '../monitoring/Monitor';

export const MonitoringSwitch = observer(function MonitoringSwitch(props: { monitor: Monitor }) {
  const { monitor } = props;
  const { isNarrow } = useRoom();
  return (
    <Tappable
      role="switch"
      label="Monitoring"
      accessibilityHint={`Checks known devices every ${monitor.intervalSec} seconds`}
      aria-checked={monitor.isOn}
      onPress={() => monitor.setOn(!monitor.isOn)}
      style={isNarrow ? styles.line : styles.stack}
    >
      <Text variant="captionStrong" tone={monitor.isOn ? 'accent' : 'muted'}>
        Monitoring
      </Text>
      <SwitchMark on={monitor.isOn} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  stack: { alignItems: 'center', flexDirection: 'column-reverse', gap: SPACE.xs },
  line: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
