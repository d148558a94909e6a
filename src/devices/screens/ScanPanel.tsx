import Radar from 'lucide-react-native/icons/radar';
import Square from 'lucide-react-native/icons/square';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NetworkStore } from '../../net/NetworkStore';
import { scanRange } from '../../scan/discovery/scanRange';
import { counted } from '../../text/numberText';
import { timeAgo } from '../../time/timeText';
import { Button } from '../../ui/Button';
import { GlowPanel } from '../../ui/GlowPanel';
import { ProgressBar } from '../../ui/ProgressBar';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import type { Devices } from '../createDevices';
import type { Scan } from '../scanning/Scan';
import { AddressMap } from './AddressMap';
import { MonitoringSwitch } from './MonitoringSwitch';
import { NetworkTitle } from './NetworkTitle';

/** On a shorter screen, the rows need the room. */
const MIN_HEIGHT_FOR_MAP = 700;

interface Props {
  devices: Devices;
  network: NetworkStore;
}

export const ScanPanel = observer(function ScanPanel({ devices, network }: Props) {
  const { list, scanner } = devices;
  const { link } = network;
  const running = scanner.state.kind === 'running' ? scanner.state.draft.scan : undefined;
  const linkRange = useMemo(() => link && scanRange(link).subnet.cidr, [link]);
  const hasRoomForMap = useWindowDimensions().height >= MIN_HEIGHT_FOR_MAP;
  const range = linkRange ?? list.network?.subnet;
  const online = list.all.filter(device => device.online);
  // Away from the network, nobody knows what is online.
  const tally = link ? `${online.length} online` : counted(list.all.length, 'device');
  const lastScanAt = scanner.draft?.scan.startedAt ?? list.network?.lastScanAt;

  return (
    <GlowPanel>
      <Pair
        texts={<NetworkTitle shown={list.network} network={network} />}
        control={<ScanButton devices={devices} network={network} />}
      />
      {range && hasRoomForMap && (
        <AddressMap range={range} litAddresses={online.map(({ ip }) => ip)} />
      )}
      <Pair
        texts={
          <>
            <Text variant="title">{list.isEmpty ? 'Who is here?' : tally}</Text>
            {running ? <ProbedCount scan={running} /> : <LastScan at={lastScanAt} />}
          </>
        }
        control={!list.isEmpty && <MonitoringSwitch monitor={devices.monitor} />}
      />
      {running && <Progress scan={running} />}
    </GlowPanel>
  );
});

function Pair({ texts, control }: { texts: ReactNode; control: ReactNode }): ReactElement {
  const { isNarrow } = useRoom();
  return (
    <View style={[styles.pair, !isNarrow && styles.sideBySide]}>
      <View style={!isNarrow && styles.texts}>{texts}</View>
      {control}
    </View>
  );
}

const ScanButton = observer(function ScanButton({ devices: { scanner }, network }: Props) {
  if (scanner.state.kind === 'running') {
    return <Button label="Stop" icon={Square} onPress={() => scanner.stop()} />;
  }
  const isAsking = scanner.state.kind === 'asking';
  return (
    <Button
      kind={isAsking || network.permission === 'denied' ? 'secondary' : 'primary'}
      label="Scan"
      icon={Radar}
      disabled={isAsking}
      // The button must not wait for the scan, during which it is Stop.
      onPress={() => void scanner.start()}
    />
  );
});

const LastScan = observer(function LastScan({ at }: { at: string | undefined }) {
  const { now } = useScreen();
  return (
    <Text variant="caption" tone="muted">
      {at ? `Last scan ${timeAgo(at, now.ms)}` : 'A scan takes a few seconds'}
    </Text>
  );
});

const ProbedCount = observer(function ProbedCount({ scan }: { scan: Scan }) {
  const { probed, total } = scan.progress;
  return (
    <Text variant="caption" tone="muted">
      {probed} of {total} hosts probed
    </Text>
  );
});

const Progress = observer(function Progress({ scan }: { scan: Scan }) {
  const { probed, total } = scan.progress;
  return (
    <View style={styles.progress}>
      <ProgressBar label="Hosts probed" done={probed} total={total} />
    </View>
  );
});

const styles = StyleSheet.create({
  pair: { gap: SPACE.s },
  sideBySide: { alignItems: 'center', flexDirection: 'row' },
  texts: { flex: 1 },
  // It lies along the panel's lower edge, so the list does not jump when a scan starts or ends.
  progress: { bottom: 0, left: 0, position: 'absolute', right: 0 },
});
