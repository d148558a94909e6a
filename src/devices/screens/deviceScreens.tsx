import type { NetworkStore } from '../../net/NetworkStore';
import type { ProStatus } from '../../pro/ProStatus';
import type { ScreenTable } from '../../ui/ScreenTable';
import type { Devices } from '../createDevices';
import { ActivityScreen } from './ActivityScreen';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { DevicesScreen } from './DevicesScreen';
import { RenameDeviceScreen } from './RenameDeviceScreen';

interface Stores {
  devices: Devices;
  network: NetworkStore;
  pro: { entitlement: ProStatus };
}

type Names = 'Devices' | 'DeviceDetail' | 'RenameDevice' | 'Activity';

export function deviceScreens({ devices, network, pro }: Stores): ScreenTable<Names> {
  return {
    Devices: {
      title: 'Devices',
      render: () => <DevicesScreen devices={devices} network={network} />,
    },
    DeviceDetail: {
      title: 'Device',
      render: ({ deviceId }) => (
        <DeviceDetailScreen devices={devices} entitlement={pro.entitlement} deviceId={deviceId} />
      ),
    },
    RenameDevice: {
      title: 'Rename device',
      modal: true,
      render: ({ deviceId }) => <RenameDeviceScreen devices={devices} deviceId={deviceId} />,
    },
    Activity: { title: 'Activity', render: () => <ActivityScreen devices={devices} /> },
  };
}
