import Activity from 'lucide-react-native/icons/activity';
import Calculator from 'lucide-react-native/icons/calculator';
import Globe from 'lucide-react-native/icons/globe';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Wifi from 'lucide-react-native/icons/wifi';

/** Each tool by its route, with the question that it answers. */
export const CATALOGUE = {
  Ping: {
    title: 'Ping',
    icon: Activity,
    question: 'How fast does it answer?',
    action: 'Ping',
    invitation: 'Enter a host. Lanterm sends it four pings and times the replies.',
  },
  TcpCheck: {
    title: 'TCP Check',
    icon: PlugZap,
    question: 'Is this port open?',
    action: 'Check',
    invitation: 'Enter a host and a port, or paste a URL.',
  },
  DnsLookup: {
    title: 'DNS Lookup',
    icon: Globe,
    question: 'Where does a name lead?',
    action: 'Look up',
    invitation: 'Enter a name to see its records, or an address to find its name.',
  },
  PortScan: {
    title: 'Port Scan',
    icon: ScanSearch,
    question: 'Which services does it run?',
    action: 'Scan ports',
    invitation: 'Enter a host of your own, and choose which ports to try.',
  },
  BannerGrab: {
    title: 'Banner Grab',
    icon: MessageSquareText,
    question: 'What software is on a port?',
    action: 'Grab',
    invitation: 'Enter a host and a port to read its greeting and its certificate.',
  },
  SubnetCalculator: {
    title: 'Subnet Calculator',
    icon: Calculator,
    question: 'Which addresses are in a range?',
  },
  InterfaceInfo: { title: 'Interface Info', icon: Wifi, question: 'How is this phone connected?' },
};

export type ToolName = keyof typeof CATALOGUE;

/** The entry of a tool that the user starts and stops. */
export type RunnableEntry = typeof CATALOGUE.Ping;
