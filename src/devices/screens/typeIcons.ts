import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Printer from 'lucide-react-native/icons/printer';
import Router from 'lucide-react-native/icons/router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Tv from 'lucide-react-native/icons/tv';
import type { LikelyType } from '../type/likelyType';

export const TYPE_ICONS: Record<LikelyType, LucideIcon> = {
  router: Router,
  ssh_host: SquareTerminal,
  nas: HardDrive,
  media: Tv,
  smart_home: Lightbulb,
  printer: Printer,
  computer: Laptop,
  phone: Smartphone,
  unknown: Box,
};
