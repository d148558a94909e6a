import type { ReactElement } from 'react';
import { CopyButton } from '../../ui/CopyButton';
import { GlowPanel } from '../../ui/GlowPanel';
import { Text } from '../../ui/Text';
import { publicKeyLine, type SshKey } from '../SshKey';

export function PublicKey({ sshKey }: { sshKey: SshKey }): ReactElement {
  const line = publicKeyLine(sshKey);
  return (
    <GlowPanel>
      <Text variant="label" role="heading">
        Public key
      </Text>
      <Text variant="monoSmall" tone="accent" selectable>
        {line}
      </Text>
      <Text variant="caption" tone="muted">
        A server lets you in once this line is in ~/.ssh/authorized_keys there.
      </Text>
      <CopyButton label="Copy public key" text={line} />
    </GlowPanel>
  );
}
