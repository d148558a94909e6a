import Logs from 'lucide-react-native/icons/logs';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Lamp } from '../../ui/Lamp';
import { ListScreen } from '../../ui/ListScreen';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useScreen } from '../../ui/ScreenContext';
import type { ActivityLine } from '../activity/activityLines';
import type { Devices } from '../createDevices';
import { titleOf } from '../Device';
import type { DeviceList } from '../list/DeviceList';
import { ACTIVITY_LOOKS, whenText } from './activityLook';

export const ActivityScreen = observer(function ActivityScreen({ devices }: { devices: Devices }) {
  const { activity, list, monitor } = devices;
  const networkId = list.network?.id;
  const [isRead, setIsRead] = useState(false);
  useEffect(() => void activity.read().then(() => setIsRead(true)), [activity, networkId]);

  return (
    <ListScreen
      header={
        !monitor.isOn && (
          <Notice
            title="Monitoring is off."
            detail="With it, Lanterm notes who comes and goes for as long as it is open."
          >
            <Button kind="primary" label="Turn on monitoring" onPress={() => monitor.setOn(true)} />
          </Notice>
        )
      }
      items={activity.lines}
      keyOf={line => line.id}
      renderItem={line => <ActivityRow line={line} list={list} />}
      footer={
        isRead &&
        activity.lines.length === 0 && (
          <EmptyState icon={Logs} title="No activity yet." detail="Scan the network to start." />
        )
      }
    />
  );
});

interface RowProps {
  line: ActivityLine;
  list: DeviceList;
}

const ActivityRow = observer(function ActivityRow({ line, list }: RowProps) {
  const { navigation } = useScreen();
  const device = list.find(line.deviceId);
  const { words, ...lamp } = ACTIVITY_LOOKS[line.type];
  if (!device) return null;
  return (
    <Row
      leading={<Lamp {...lamp} size={40} />}
      title={titleOf(device)}
      detail={`${words} · ${whenText(line)}`}
      onPress={() => navigation.open('DeviceDetail', { deviceId: device.id })}
    />
  );
});
