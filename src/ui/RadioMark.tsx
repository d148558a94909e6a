import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function RadioMark({ chosen }: { chosen: boolean }): ReactElement {
  return chosen ? <Icon icon={CircleCheck} tone="accent" /> : <Icon icon={Circle} tone="muted" />;
}
