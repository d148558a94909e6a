import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { useScreen } from '../../ui/ScreenContext';
import type { History } from '../createHistory';
import { FreeLimitNotice } from './FreeLimitNotice';
import { ScanRow } from './ScanRow';

export const HistoryScreen = observer(function HistoryScreen({ history }: { history: History }) {
  const { navigation } = useScreen();
  const { scans, isLimited, hiddenCount } = history;
  const isEmpty = scans?.length === 0;
  // Pro makes the first page longer.
  useEffect(() => void history.readFirstPage(), [history, isLimited]);

  return (
    <ListScreen
      header={
        isEmpty && (
          <EmptyState
            icon={Radar}
            title="No scans yet."
            detail="Each scan is kept here, with what has changed since the one before."
          >
            <Button label="Go to Devices" onPress={() => navigation.showTab('Devices')} />
          </EmptyState>
        )
      }
      items={scans ?? []}
      keyOf={scan => scan.id}
      renderItem={scan => <ScanRow scan={scan} />}
      onEndReached={() => history.readNextPage()}
      footer={scans && !isEmpty && isLimited && <FreeLimitNotice hiddenCount={hiddenCount} />}
    />
  );
});
