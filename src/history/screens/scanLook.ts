import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Radar from 'lucide-react-native/icons/radar';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ScanStatus } from '../../devices/scanning/ScanHistory';
import type { Tone } from '../../ui/theme';

export const STATUS_LOOKS: Record<ScanStatus, { word: string; icon: LucideIcon; tone: Tone }> = {
  running: { word: 'Running', icon: Radar, tone: 'accent' },
  completed: { word: 'Completed', icon: Check, tone: 'good' },
  cancelled: { word: 'Stopped', icon: Square, tone: 'muted' },
  failed: { word: 'Failed', icon: TriangleAlert, tone: 'danger' },
};
