import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { PagedSection } from '../../devices/screens/PagedSection';
import { dateTimeText } from '../../time/timeText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import type { Tone } from '../../ui/theme';
import type { Change, ChangeKind } from '../changes';

const LOOKS: Record<ChangeKind, { icon: LucideIcon; tone: Tone }> = {
  new: { icon: CirclePlus, tone: 'good' },
  back: { icon: Power, tone: 'good' },
  gone: { icon: CircleMinus, tone: 'danger' },
  moved: { icon: ArrowRightLeft, tone: 'accent' },
  opened: { icon: LockOpen, tone: 'accent' },
  closed: { icon: Lock, tone: 'muted' },
};

export function Changes({ since, list }: { since: string; list: Change[] }): ReactElement {
  return (
    <PagedSection
      title={`Since ${dateTimeText(since)}`}
      items={list}
      empty={<Row title="Nothing has changed." />}
      renderItem={change => (
        <Row
          key={`${change.kind} ${change.device.id}`}
          leading={<Icon {...LOOKS[change.kind]} />}
          title={change.device.name ?? change.device.ip}
          detail={changeText(change)}
        />
      )}
    />
  );
}

function changeText(change: Change): string {
  const { ip } = change.device;
  switch (change.kind) {
    case 'new':
      return `New at ${ip}`;
    case 'back':
      return `Back at ${ip}`;
    case 'gone':
      return `Gone from ${ip}`;
    case 'moved':
      return `Moved from ${change.from} to ${ip}`;
    case 'opened':
    case 'closed':
      return `${change.ports.length === 1 ? 'Port' : 'Ports'} ${change.ports.join(', ')} ${change.kind}`;
  }
}
