import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Tag from 'lucide-react-native/icons/tag';
import type { ProFeature } from '../../platform/routes';

interface Benefit {
  icon: LucideIcon;
  line: string;
  /** The paywall's title for a user whom this feature led there. */
  headline: string;
}

export const BENEFITS: Record<ProFeature, Benefit> = {
  ssh: {
    icon: SquareTerminal,
    line: 'SSH, 8 sessions at once',
    headline: 'Open a terminal',
  },
  portScan: { icon: ScanSearch, line: 'Scans of 10,000 ports', headline: 'Scan any port' },
  rename: { icon: Tag, line: 'Your own device names', headline: 'Name your devices' },
  history: { icon: CalendarClock, line: 'Full scan history', headline: 'See every scan' },
  export: { icon: FileSpreadsheet, line: 'CSV export', headline: 'Export your scans' },
};
