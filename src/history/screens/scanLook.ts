import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Radar from 'lucide-react-native/icons/radar';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ScanStatus } from '../../devices/scanning/ScanHistory';
import { countText } from '../../devices/screens/countText';
import { CHANGE_KINDS, type ChangeCounts } from '../changes';

export const STATUS_LOOKS: Record<ScanStatus, { word: string; icon: LucideIcon }> = {
  running: { word: 'Running', icon: Radar },
  completed: { word: 'Completed', icon: Check },
  cancelled: { word: 'Stopped', icon: Square },
  failed: { word: 'Failed', icon: TriangleAlert },
};

/** "2 new, 1 gone, 1 port opened". It is empty when nothing changed. */
export function changeCountsText(counts: ChangeCounts = {}): string {
  return CHANGE_KINDS.flatMap(kind => {
    const count = counts[kind];
    if (!count) return [];
    return `${kind === 'opened' || kind === 'closed' ? countText(count, 'port') : count} ${kind}`;
  }).join(', ');
}
