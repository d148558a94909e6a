import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import type { Tone } from './theme';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress(): unknown;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, tone = 'accent', ...rest }: Props): ReactElement {
  return (
    <Tappable style={styles.button} {...rest}>
      <Icon icon={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
