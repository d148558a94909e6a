import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import type { NetworkStore } from '../../net/NetworkStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { Devices } from '../createDevices';

interface Props {
  devices: Devices;
  network: NetworkStore;
}

/** Stands in for the rows when there are none, unless a notice above already says why. */
export const NoRows = observer(function NoRows({ devices, network }: Props) {
  const { list, scanner } = devices;
  if (list.shown.length > 0) return null;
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
