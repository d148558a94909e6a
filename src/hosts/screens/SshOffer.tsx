import Check from 'lucide-react-native/icons/check';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { IconLine } from '../../ui/IconLine';
import { LampPanel } from '../../ui/LampPanel';

const BENEFITS = [
  'A full terminal for vim, htop and tmux',
  'Up to eight sessions at once',
  'Passwords and keys behind your face or fingerprint',
];

/** What the Hosts tab shows a user without Pro. */
export function SshOffer({ onAccept }: { onAccept(): void }): ReactElement {
  return (
    <LampPanel icon={SquareTerminal} lit title="SSH is part of Pro">
      {BENEFITS.map(benefit => (
        <IconLine key={benefit} icon={Check}>
          {benefit}
        </IconLine>
      ))}
      <Button kind="primary" label="See Pro plans" onPress={onAccept} />
    </LampPanel>
  );
}
