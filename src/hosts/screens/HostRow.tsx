import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Lamp } from '../../ui/Lamp';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { ICON_SIZE, SPACE } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import { hostAddress, type Host } from '../Host';
import type { SshKey } from '../SshKey';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  host: Host;
  sshKey: SshKey | undefined;
  live: boolean;
  onConnect(): void;
  /** Absent while the host is read-only. */
  onEdit: (() => void) | undefined;
  onDelete(): void;
}

export function HostRow({ host, sshKey, live, onConnect, onEdit, onDelete }: Props): ReactElement {
  const { isNarrow } = useRoom();
  const address = hostAddress(host);
  const facts = [authText(host, sshKey), ...(live ? ['Connected'] : [])];
  return (
    <SwipeToDelete label={`Delete ${host.label}`} onDelete={onDelete}>
      <View style={styles.row}>
        <Tappable
          label={[host.label, address, ...facts].join(', ')}
          accessibilityHint="Connects"
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={() => onDelete()}
          onPress={onConnect}
          style={styles.main}
        >
          {!isNarrow && <Lamp icon={Server} lit={live} />}
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {host.label}
            </Text>
            <Text variant="monoSmall" tone="muted">
              {address}
            </Text>
            <View style={styles.facts}>
              <Icon
                icon={host.authType === 'key' ? KeyRound : RectangleEllipsis}
                tone="muted"
                size={ICON_SIZE.small}
              />
              <Text variant="caption" tone="muted" style={styles.texts}>
                {facts.join(' · ')}
              </Text>
            </View>
          </View>
        </Tappable>
        {onEdit && <IconButton label={`Edit ${host.label}`} icon={Pencil} onPress={onEdit} />}
      </View>
    </SwipeToDelete>
  );
}

function authText(host: Host, sshKey: SshKey | undefined): string {
  if (host.authType === 'password') return 'Password';
  return sshKey ? 'Key' : 'Key deleted';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACE.xs },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    paddingVertical: SPACE.m,
  },
  texts: { flex: 1, gap: 2 },
  facts: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
});
