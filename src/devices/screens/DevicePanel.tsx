import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SSH_PORT } from '../../net/ports/portRoles';
import { Button } from '../../ui/Button';
import { GlowPanel } from '../../ui/GlowPanel';
import { IconButton } from '../../ui/IconButton';
import { Lamp } from '../../ui/Lamp';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import { hasOpenPort, titleOf, type Device } from '../Device';
import { Presence } from './Presence';
import { TYPE_ICONS } from './typeIcons';

interface Props {
  device: Device;
  isPro: boolean;
  canEdit: boolean;
}

/** A free user is shown the paywall before a form, not after filling it in. */
export function DevicePanel({ device, isPro, canEdit }: Props): ReactElement {
  const { navigation } = useScreen();
  const { isNarrow } = useRoom();
  const title = titleOf(device);

  function rename(): void {
    if (isPro) navigation.open('RenameDevice', { deviceId: device.id });
    else navigation.open('Paywall', { feature: 'rename' });
  }

  function connect(): void {
    if (isPro) navigation.open('HostEditor', { prefill: { label: title, host: device.ip } });
    else navigation.open('Paywall', { feature: 'ssh' });
  }

  return (
    <GlowPanel>
      <View style={styles.portrait}>
        {!isNarrow && <Lamp icon={TYPE_ICONS[device.likelyType]} lit={device.online} size={56} />}
        <View style={styles.texts}>
          <Text variant="heading" role="heading" selectable>
            {title}
          </Text>
          {device.model && device.model !== title && <Text tone="muted">{device.model}</Text>}
          <Presence online={device.online} />
        </View>
        <IconButton label="Rename" icon={Pencil} disabled={!canEdit} onPress={rename} />
      </View>
      {hasOpenPort(device, SSH_PORT) && (
        <Button
          kind="primary"
          label="Connect via SSH"
          icon={TYPE_ICONS.ssh_host}
          onPress={connect}
        />
      )}
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', flexDirection: 'row', gap: SPACE.m },
  texts: { flex: 1, gap: 2, marginRight: -SPACE.m },
});
