import Logs from 'lucide-react-native/icons/logs';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '../../ui/Notice';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import { SPACE } from '../../ui/theme';
import { ToggleRow } from '../../ui/ToggleRow';
import type { Monitor } from '../monitoring/Monitor';
import { Tile } from './Tile';

/** What the switch and its label need at the usual text size. */
const TOGGLE_WIDTH = 190;

export const MonitoringControls = observer(function MonitoringControls(props: {
  monitor: Monitor;
}) {
  const { monitor } = props;
  const { navigation } = useScreen();
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <View style={styles.controls}>
        <View style={[styles.toggle, { flexBasis: TOGGLE_WIDTH * fontScale }]}>
          <Section>
            <ToggleRow
              title="Monitoring"
              detail={monitor.isOn ? `Every ${monitor.intervalSec} s` : 'Off'}
              value={monitor.isOn}
              onChange={isOn => monitor.setOn(isOn)}
            />
          </Section>
        </View>
        <Tile label="Activity" icon={Logs} onPress={() => navigation.open('Activity', {})} />
      </View>
      {monitor.problem && <Notice title="Monitoring is waiting." detail={monitor.problem} />}
    </>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  // It takes all the spare room, until large text gives the tile a line of its own.
  toggle: { flexGrow: 100, flexShrink: 1 },
});
