import type { ReactElement } from 'react';
import { dateTimeText } from '../../time/timeText';
import { Icon } from '../../ui/Icon';
import { PagedSection } from '../../ui/PagedSection';
import { Row } from '../../ui/Row';
import type { Change } from '../changes';
import { CHANGE_LOOKS } from './changeLook';

export function Changes({ since, list }: { since: string; list: Change[] }): ReactElement {
  return (
    <PagedSection
      title={`Since ${dateTimeText(since)}`}
      items={list}
      empty={<Row title="Nothing has changed." />}
      renderItem={change => (
        <Row
          key={`${change.kind} ${change.device.id}`}
          leading={<Icon {...CHANGE_LOOKS[change.kind]} />}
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
