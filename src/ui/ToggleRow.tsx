import type { ReactElement } from 'react';
import { Row } from './Row';
import { SwitchMark } from './SwitchMark';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, for fingers and for screen readers. */
export function ToggleRow({ value, onChange, ...row }: Props): ReactElement {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
    />
  );
}
