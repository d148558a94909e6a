import Activity from 'lucide-react-native/icons/activity';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { ButtonRow } from '../../ui/ButtonRow';
import { useScreen } from '../../ui/ScreenContext';
import { Tile } from './Tile';

const TOOLS = [
  { route: 'Ping', label: 'Ping', icon: Activity },
  { route: 'TcpCheck', label: 'TCP check', icon: PlugZap },
  { route: 'PortScan', label: 'Port scan', icon: ScanSearch },
] as const;

export function DeviceTools({ host }: { host: string }): ReactElement {
  const { navigation } = useScreen();
  return (
    <ButtonRow>
      {TOOLS.map(({ route, ...look }) => (
        <Tile key={route} {...look} onPress={() => navigation.open(route, { host })} />
      ))}
    </ButtonRow>
  );
}
