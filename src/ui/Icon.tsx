import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ICON_SIZE, useColors, type Tone } from './theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Screen readers skip an icon, so words or a label beside it must say what it means. */
export function Icon({
  icon: Shape,
  tone = 'text',
  size = ICON_SIZE.regular,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[tone]} size={size} />
    </View>
  );
}
