import type { ReactElement } from 'react';
import { View } from 'react-native';
import { oneLine } from '../../net/networkText';
import { serviceName } from '../../net/ports/serviceName';
import type { PortFinding } from '../../scan/discovery/Finding';
import { Lamp } from '../../ui/Lamp';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useRoom } from '../../ui/useRoom';
import { PORT_STATE_NAMES } from '../portText';
import { PORT_ICONS } from './portIcons';

interface Props {
  finding: PortFinding;
  onGrabBanner(port: number): void;
}

export function PortRow({ finding, onGrabBanner }: Props): ReactElement {
  const { port, state, banner } = finding;
  const { isNarrow } = useRoom();
  const isOpen = state === 'open';
  const title = [port, serviceName(port)].filter(Boolean).join(' · ');
  const detail = banner ? oneLine(banner) : undefined;
  const label = [`Port ${title}`, PORT_STATE_NAMES[state], detail].filter(Boolean).join(', ');
  const look = {
    title,
    leading: !isNarrow && <Lamp icon={PORT_ICONS[state]} lit={isOpen} size={40} />,
    trailing: (
      <Text variant="captionStrong" tone={isOpen ? 'good' : 'muted'}>
        {PORT_STATE_NAMES[state]}
      </Text>
    ),
  };

  return isOpen ? (
    <Row
      {...look}
      detail={detail}
      monoDetail
      aria-label={label}
      accessibilityHint="Opens Banner Grab"
      onPress={() => onGrabBanner(port)}
    />
  ) : (
    <View accessible aria-label={label}>
      <Row {...look} tone="muted" />
    </View>
  );
}
