import type { PortState } from 'lanterm-engine/client/Engine';
import type { LucideIcon } from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';

export const PORT_ICONS: Record<PortState, LucideIcon> = {
  open: DoorOpen,
  closed: DoorClosed,
  filtered: BrickWall,
};
