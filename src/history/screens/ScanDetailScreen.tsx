import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { DeviceRow } from '../../devices/screens/DeviceRow';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Screen } from '../../ui/Screen';
import type { History } from '../createHistory';
import type { OpenedScan } from '../HistoryStore';
import { Changes } from './Changes';
import { FreeLimitNotice } from './FreeLimitNotice';
import { ScanSummary } from './ScanSummary';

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
          <ScanSummary snapshot={snapshot} history={history} />
          {changes && <Changes {...changes} />}
        </>
      }
      items={snapshot.devices}
      keyOf={device => device.id}
      renderItem={device => <DeviceRow device={device} />}
    />
  );
});
