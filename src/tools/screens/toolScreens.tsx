import type { ScreenTable } from '../../ui/ScreenTable';
import { BannerGrabScreen } from './BannerGrabScreen';
import { CATALOGUE, type ToolName } from './catalogue';
import { DnsLookupScreen } from './DnsLookupScreen';
import { InterfaceInfoScreen } from './InterfaceInfoScreen';
import { PingScreen } from './PingScreen';
import { PortScanScreen } from './PortScanScreen';
import { SubnetCalculatorScreen } from './SubnetCalculatorScreen';
import { TcpCheckScreen } from './TcpCheckScreen';
import { ToolsScreen } from './ToolsScreen';
import type { ToolStores } from './ToolStores';

export function toolScreens(stores: ToolStores): ScreenTable<'Tools' | ToolName> {
  return {
    Tools: { title: 'Tools', render: () => <ToolsScreen /> },
    Ping: {
      title: CATALOGUE.Ping.title,
      render: params => <PingScreen stores={stores} {...params} />,
    },
    TcpCheck: {
      title: CATALOGUE.TcpCheck.title,
      render: params => <TcpCheckScreen stores={stores} {...params} />,
    },
    DnsLookup: {
      title: CATALOGUE.DnsLookup.title,
      render: params => <DnsLookupScreen stores={stores} {...params} />,
    },
    PortScan: {
      title: CATALOGUE.PortScan.title,
      render: params => <PortScanScreen stores={stores} {...params} />,
    },
    BannerGrab: {
      title: CATALOGUE.BannerGrab.title,
      render: params => <BannerGrabScreen stores={stores} {...params} />,
    },
    SubnetCalculator: {
      title: CATALOGUE.SubnetCalculator.title,
      render: () => <SubnetCalculatorScreen network={stores.network} />,
    },
    InterfaceInfo: {
      title: CATALOGUE.InterfaceInfo.title,
      render: () => <InterfaceInfoScreen network={stores.network} />,
    },
  };
}
