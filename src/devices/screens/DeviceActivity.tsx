import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Lamp } from '../../ui/Lamp';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { activityLines } from '../activity/activityLines';
import type { EventLog } from '../activity/EventLog';
import { ACTIVITY_LOOKS, whenText } from './activityLook';

interface Props {
  events: EventLog;
  deviceId: string;
}

export const DeviceActivity = observer(function DeviceActivity({ events, deviceId }: Props) {
  useEffect(() => void events.read([deviceId]), [events, deviceId]);
  const lines = activityLines([events.of(deviceId) ?? []]);
  if (lines.length === 0) return null;
  return (
    <Section title="Activity">
      {lines.map(line => {
        const { words, ...lamp } = ACTIVITY_LOOKS[line.type];
        const leading = <Lamp {...lamp} size={36} />;
        return <Row key={line.id} leading={leading} title={words} detail={whenText(line)} />;
      })}
    </Section>
  );
});
