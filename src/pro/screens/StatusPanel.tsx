import type { ReactElement } from 'react';
import { GlowPanel } from '../../ui/GlowPanel';
import { Lamp } from '../../ui/Lamp';
import { Text } from '../../ui/Text';
import type { Status } from './status';

export function StatusPanel({ icon, title, detail, lit }: Status): ReactElement {
  return (
    <GlowPanel>
      <Lamp icon={icon} lit={lit} size={72} />
      <Text variant="title" role="heading" aria-live="polite">
        {title}
      </Text>
      <Text tone="muted">{detail}</Text>
    </GlowPanel>
  );
}
