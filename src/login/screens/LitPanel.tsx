import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { GlowPanel } from '../../ui/GlowPanel';
import { Lamp } from '../../ui/Lamp';
import { Text } from '../../ui/Text';

interface Props {
  icon: LucideIcon;
  title: string;
  detail: string;
  children: ReactNode;
}

/** A glow panel that leads with a lit lamp, a heading and a sentence. */
export function LitPanel({ icon, title, detail, children }: Props): ReactElement {
  return (
    <GlowPanel>
      <Lamp icon={icon} lit />
      <Text variant="heading" role="heading" aria-live="polite">
        {title}
      </Text>
      <Text tone="muted">{detail}</Text>
      {children}
    </GlowPanel>
  );
}
