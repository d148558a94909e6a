import Eye from 'lucide-react-native/icons/eye';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { NetworkStore } from '../../net/NetworkStore';
import { Icon } from '../../ui/Icon';
import { useScreen } from '../../ui/ScreenContext';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { ICON_SIZE, SPACE } from '../../ui/theme';
import { networkName, type Network } from '../networks/Network';

interface Props {
  shown: Network | undefined;
  network: NetworkStore;
}

export const NetworkTitle = observer(function NetworkTitle({ shown, network }: Props) {
  const { dialogs, links } = useScreen();
  const { link } = network;

  async function showName(): Promise<void> {
    if ((await network.revealSsid()) === 'granted' && network.link?.ssid) return;
    const opensSettings = await dialogs.confirm({
      title: 'The name stays hidden',
      message:
        'Your phone gives out the Wi-Fi name only while location is on and Lanterm may use ' +
        'your precise location. Lanterm uses it for nothing else.',
      action: 'Open Settings',
    });
    if (opensSettings) await links.openSettings();
  }

  return (
    <View style={styles.title}>
      <View style={styles.texts}>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {link?.ssid ?? (shown ? networkName(shown) : 'No network')}
        </Text>
        {shown && (
          <Text variant="monoSmall" tone="muted">
            {shown.subnet}
          </Text>
        )}
      </View>
      {link?.kind === 'wifi' && !link.ssid && (
        <Tappable label="Show name" onPress={showName} style={styles.reveal}>
          <Icon icon={Eye} tone="accent" size={ICON_SIZE.small} />
          <Text variant="captionStrong" tone="accent">
            Show name
          </Text>
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  title: { columnGap: SPACE.m, flexDirection: 'row', flexWrap: 'wrap' },
  texts: { flexGrow: 1, gap: 2, maxWidth: '100%' },
  reveal: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
});
