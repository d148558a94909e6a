import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Power from 'lucide-react-native/icons/power';
import type { Tone } from '../../ui/theme';
import type { ChangeKind } from '../changes';

export const CHANGE_LOOKS: Record<ChangeKind, { icon: LucideIcon; tone: Tone }> = {
  new: { icon: CirclePlus, tone: 'good' },
  back: { icon: Power, tone: 'good' },
  gone: { icon: CircleMinus, tone: 'danger' },
  moved: { icon: ArrowRightLeft, tone: 'accent' },
  opened: { icon: LockOpen, tone: 'accent' },
  closed: { icon: Lock, tone: 'muted' },
};
