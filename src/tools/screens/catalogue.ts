import Activity from 'lucide-react-native/icons/activity';
import Calculator from 'lucide-react-native/icons/calculator';
import Globe from 'lucide-react-native/icons/globe';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Wifi from 'lucide-react-native/icons/wifi';

/** Each tool by its route, with the question that it answers. */
export const CATALOGUE = {
  Ping: { title: 'Ping', icon: Activity, question: 'Does it answer, and how fast?' },
  TcpCheck: { title: 'TCP Check', icon: PlugZap, question: 'Is this port open?' },
  DnsLookup: { title: 'DNS Lookup', icon: Globe, question: 'Where does a name lead?' },
  PortScan: { title: 'Port Scan', icon: ScanSearch, question: 'Which services does it run?' },
  BannerGrab: {
    title: 'Banner Grab',
    icon: MessageSquareText,
    question: 'What software is on a port?',
  },
  SubnetCalculator: {
    title: 'Subnet Calculator',
    icon: Calculator,
    question: 'Which addresses are in a range?',
  },
  InterfaceInfo: { title: 'Interface Info', icon: Wifi, question: 'How is this phone connected?' },
};

export type ToolName = keyof typeof CATALOGUE;
