import type { ImageRequireSource } from 'react-native';
import type { TabName } from '../platform/routes';

// Native bars take bitmaps. These are Lucide icons, drawn at 24 points.
export const TABS: { name: TabName; icon: ImageRequireSource }[] = [
  { name: 'Devices', icon: require('./barIcons/devices.png') },
  { name: 'Tools', icon: require('./barIcons/tools.png') },
  { name: 'Hosts', icon: require('./barIcons/hosts.png') },
  { name: 'History', icon: require('./barIcons/history.png') },
];

export const SETTINGS_ICON: ImageRequireSource = require('./barIcons/settings.png');
export const CLOSE_ICON: ImageRequireSource = require('./barIcons/close.png');
