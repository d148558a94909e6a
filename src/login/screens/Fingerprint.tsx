import type { HostKey } from 'lanterm-engine/client/Engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ALGORITHM_NAMES, algorithmOf } from '../../hosts/SshKey';
import { Text } from '../../ui/Text';

export function Fingerprint({ label, hostKey }: { label: string; hostKey: HostKey }): ReactElement {
  return (
    <View>
      <Text variant="captionStrong" tone="muted">
        {`${label} (${ALGORITHM_NAMES[algorithmOf(hostKey.algorithm)]})`}
      </Text>
      <Text variant="mono" selectable>
        {hostKey.fingerprint}
      </Text>
    </View>
  );
}
