import { observer } from 'mobx-react-lite';
import type { NetworkStore } from '../../net/NetworkStore';
import { ListScreen } from '../../ui/ListScreen';
import { useScreen } from '../../ui/ScreenContext';
import type { Devices } from '../createDevices';
import type { Device } from '../Device';
import { summaryOf } from '../DeviceSummary';
import { newSince } from '../list/filters';
import { DeviceRow } from './DeviceRow';
import { ListControls } from './ListControls';
import { NoRows } from './NoRows';
import { ScanNotices } from './ScanNotices';
import { ScanPanel } from './ScanPanel';

interface Props {
  devices: Devices;
  network: NetworkStore;
}

export const DevicesScreen = observer(function DevicesScreen({ devices, network }: Props) {
  const { list } = devices;
  return (
    <ListScreen
      header={
        <>
          <ScanPanel devices={devices} network={network} />
          <ScanNotices devices={devices} network={network} />
          {!list.isEmpty && <ListControls devices={devices} />}
        </>
      }
      items={list.shown}
      keyOf={device => device.id}
      renderItem={device => <ListedDevice device={device} />}
      footer={<NoRows devices={devices} network={network} />}
    />
  );
});

const ListedDevice = observer(function ListedDevice({ device }: { device: Device }) {
  const { navigation, now } = useScreen();
  return (
    <DeviceRow
      device={summaryOf(device)}
      online={device.online}
      isNew={device.firstSeen > newSince(now.ms)}
      onPress={() => navigation.open('DeviceDetail', { deviceId: device.id })}
    />
  );
});
