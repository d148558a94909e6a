import type { LucideIcon } from 'lucide-react-native';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { dateTimeText } from '../../time/timeText';
import type { ActivityLine } from '../activity/activityLines';

interface Look {
  words: string;
  icon: LucideIcon;
  lit: boolean;
}

export const ACTIVITY_LOOKS: Record<ActivityLine['type'], Look> = {
  new: { words: 'New device', icon: Sparkles, lit: true },
  online: { words: 'Came online', icon: Power, lit: true },
  offline: { words: 'Went offline', icon: PowerOff, lit: false },
  comesAndGoes: { words: 'Comes and goes', icon: Repeat, lit: false },
};

export function whenText(line: ActivityLine): string {
  if (line.type !== 'comesAndGoes') return dateTimeText(line.at);
  const period = `from ${dateTimeText(line.since)} to ${dateTimeText(line.at)}`;
  return `Offline ${line.timesOffline} times ${period}`;
}
