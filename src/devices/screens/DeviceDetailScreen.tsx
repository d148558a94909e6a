import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import type { ProStatus } from '../../pro/ProStatus';
import { dateTimeText } from '../../time/timeText';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import type { Devices } from '../createDevices';
import { DeviceActivity } from './DeviceActivity';
import { DevicePanel } from './DevicePanel';
import { DeviceTools } from './DeviceTools';
import { OpenPorts } from './OpenPorts';
import { Reasons } from './Reasons';
import { RemoveButton } from './RemoveButton';

interface Props {
  devices: Devices;
  entitlement: ProStatus;
  deviceId: string;
}

export const DeviceDetailScreen = observer(function DeviceDetailScreen(props: Props) {
  const { editor, events, list } = props.devices;
  const device = list.find(props.deviceId);
  if (!device) {
    return (
      <Screen>
        <EmptyState icon={SearchX} title="This device is no longer in the list." />
      </Screen>
    );
  }
  const canEdit = editor.canEdit(device.id);
  return (
    <Screen>
      <DevicePanel device={device} isPro={props.entitlement.isPro} canEdit={canEdit} />
      <DeviceTools host={device.ip} />
      <Section title="Details">
        <Fact label="IP address" value={device.ip} mono />
        {device.hostname && <Fact label="Hostname" value={device.hostname} mono />}
        <Fact label="First seen" value={dateTimeText(device.firstSeen)} />
        <Fact label="Last seen" value={dateTimeText(device.lastSeen)} />
      </Section>
      <Reasons device={device} />
      {!device.isPhone && <OpenPorts device={device} />}
      {device.announcements.length > 0 && (
        <Section title="Services">
          {device.announcements.map(({ type, name }, index) => (
            <Row key={index} title={name} detail={type} monoDetail />
          ))}
        </Section>
      )}
      <DeviceActivity events={events} deviceId={device.id} />
      {canEdit && <RemoveButton editor={editor} device={device} />}
    </Screen>
  );
});
