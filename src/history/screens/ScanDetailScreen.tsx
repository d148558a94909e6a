import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countText } from '../../devices/screens/countText';
import { DeviceRow } from '../../devices/screens/DeviceRow';
import { ExportButton } from '../../devices/screens/ExportButton';
import { dateTimeText } from '../../time/timeText';
import { EmptyState } from '../../ui/EmptyState';
import { GlowPanel } from '../../ui/GlowPanel';
import { ListScreen } from '../../ui/ListScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { History } from '../createHistory';
import type { OpenedScan } from '../HistoryStore';
import type { Snapshot } from '../ScanArchive';
import { Changes } from './Changes';
import { FreeLimitNotice } from './FreeLimitNotice';
import { STATUS_LOOKS } from './scanLook';

interface Props {
  history: History;
  scanId: string;
}

export const ScanDetailScreen = observer(function ScanDetailScreen({ history, scanId }: Props) {
  const [opened, setOpened] = useState<OpenedScan>();
  const { hiddenCount } = history;
  const record = history.scans?.find(({ id }) => id === scanId);
  // The record changes while its scan runs, and leaves the list when the free limit hides it.
  useEffect(() => void history.open(scanId).then(setOpened), [history, scanId, record]);

  if (opened?.kind !== 'found') {
    return (
      <Screen>
        {opened?.kind === 'needsPro' && <FreeLimitNotice hiddenCount={hiddenCount} />}
        {opened?.kind === 'missing' && <EmptyState icon={SearchX} title="This scan is gone." />}
      </Screen>
    );
  }

  const { snapshot, changes } = opened;
  return (
    <ListScreen
      header={
        <>
          <GlowPanel>
            <Summary snapshot={snapshot} />
            <ExportButton onExport={() => history.exportCsv(snapshot)} />
          </GlowPanel>
          {snapshot.problem && (
            <Notice kind="error" title="The scan did not finish." detail={snapshot.problem} />
          )}
          {changes && <Changes {...changes} />}
        </>
      }
      items={snapshot.devices}
      keyOf={device => device.id}
      renderItem={device => <DeviceRow device={device} />}
    />
  );
});

function Summary({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const { devices, networkName, range, startedAt, status } = snapshot;
  return (
    <View style={styles.summary}>
      <Text variant="title" role="heading">
        {countText(devices.length, 'device')}
      </Text>
      <Text>
        {dateTimeText(startedAt)} · {STATUS_LOOKS[status].word}
      </Text>
      <Text variant="caption" tone="muted">
        {networkName} · {range}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
});
