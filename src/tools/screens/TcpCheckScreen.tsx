import { observer } from 'mobx-react-lite';
import { hostAndPort } from '../../net/typedTarget';
import { LampPanel } from '../../ui/LampPanel';
import { Screen } from '../../ui/Screen';
import { PORT_STATE_MEANINGS, PORT_STATE_NAMES } from '../portText';
import { tcpFacts, tcpText } from '../tcp/tcpText';
import { CATALOGUE } from './catalogue';
import { EndpointForm } from './EndpointForm';
import { Facts } from './Facts';
import { PORT_ICONS } from './portIcons';
import type { ToolScreenProps } from './ToolStores';
import { useTool } from './useTool';

export const TcpCheckScreen = observer(function TcpCheckScreen(props: ToolScreenProps) {
  const tool = useTool(props.stores.tools.newTcpCheck);
  const { report } = tool;
  return (
    <Screen>
      <EndpointForm
        {...props}
        tool={tool}
        entry={CATALOGUE.TcpCheck}
        copyText={report && tcpText(report)}
      />
      {report && (
        <>
          <LampPanel
            large
            icon={PORT_ICONS[report.state]}
            lit={report.state === 'open'}
            title={PORT_STATE_NAMES[report.state]}
            subject={hostAndPort(report.host, report.port)}
            detail={PORT_STATE_MEANINGS[report.state]}
          />
          <Facts facts={tcpFacts(report)} />
        </>
      )}
    </Screen>
  );
});
