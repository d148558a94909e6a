import Radar from 'lucide-react-native/icons/radar';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { countText } from '../../devices/screens/countText';
import { dateTimeText } from '../../time/timeText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Lamp } from '../../ui/Lamp';
import { ListScreen } from '../../ui/ListScreen';
import { Row } from '../../ui/Row';
import { useScreen } from '../../ui/ScreenContext';
import type { History } from '../createHistory';
import type { ScanRecord } from '../ScanRecord';
import { FreeLimitNotice } from './FreeLimitNotice';
import { changeCountsText, STATUS_LOOKS } from './scanLook';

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

function ScanRow({ scan }: { scan: ScanRecord }): ReactElement {
  const { navigation } = useScreen();
  const { word, icon } = STATUS_LOOKS[scan.status];
  const facts = [scan.networkName, countText(scan.deviceIds.length, 'device'), word].join(' · ');
  const changes = changeCountsText(scan.changeCounts);
  return (
    <Row
      leading={<Lamp icon={icon} lit={scan.status === 'completed'} size={40} />}
      title={dateTimeText(scan.startedAt)}
      detail={changes ? `${facts}\n${changes}` : facts}
      onPress={() => navigation.open('ScanDetail', { scanId: scan.id })}
    />
  );
}
