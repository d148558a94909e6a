import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import type { NetworkStore } from '../../net/NetworkStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { Devices } from '../createDevices';
import { ExportButton } from './ExportButton';

interface Props {
  devices: Devices;
  network: NetworkStore;
}

/** What follows the rows, or stands in for them. */
export const ListEnd = observer(function ListEnd({ devices, network }: Props) {
  const { list, scanner } = devices;
  if (list.shown.length > 0) return <ExportButton onExport={() => list.exportCsv()} />;
  if (!list.isEmpty) {
    return (
      <EmptyState icon={SearchX} title="No device matches.">
        <Button label="Show all devices" onPress={() => list.showAll()} />
      </EmptyState>
    );
  }
  if (scanner.draft || !network.link || network.permission === 'denied') return null;
  return (
    <EmptyState
      icon={Radar}
      title={list.network?.lastScanAt ? 'No devices — tap Scan.' : 'No scan yet — tap Scan.'}
      detail="Lanterm finds every device on this network and tells you what it is."
    />
  );
});
