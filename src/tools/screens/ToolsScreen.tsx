import type { ReactElement } from 'react';
import { Lamp } from '../../ui/Lamp';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import { useRoom } from '../../ui/useRoom';
import { CATALOGUE, type ToolName } from './catalogue';

export function ToolsScreen(): ReactElement {
  return (
    <Screen>
      <Section title="Check a host">
        <ToolRow name="Ping" />
        <ToolRow name="TcpCheck" />
        <ToolRow name="DnsLookup" />
        <ToolRow name="PortScan" />
        <ToolRow name="BannerGrab" />
      </Section>
      <Section title="Know your network">
        <ToolRow name="SubnetCalculator" />
        <ToolRow name="InterfaceInfo" />
      </Section>
    </Screen>
  );
}

function ToolRow({ name }: { name: ToolName }): ReactElement {
  const { navigation } = useScreen();
  const { isNarrow } = useRoom();
  const { title, icon, question } = CATALOGUE[name];
  return (
    <Row
      title={title}
      detail={question}
      leading={!isNarrow && <Lamp icon={icon} lit />}
      onPress={() => navigation.open(name, {})}
    />
  );
}
