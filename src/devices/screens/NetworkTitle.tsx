import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { NetworkStore } from '../../net/NetworkStore';
import { useScreen } from '../../ui/ScreenContext';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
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
      <View style={styles.line}>
        <Text variant="heading" role="heading" numberOfLines={2} style={styles.name}>
          {link?.ssid ?? (shown ? networkName(shown) : 'No network')}
        </Text>
        {link?.kind === 'wifi' && !link.ssid && (
          <Tappable label="Show name" onPress={showName} style={styles.reveal}>
            <Text variant="captionStrong" tone="accent">
              Show name
            </Text>
          </Tappable>
        )}
      </View>
      {shown && (
        <Text variant="monoSmall" tone="muted">
          {shown.subnet}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  title: { gap: 2 },
  line: {
    alignItems: 'center',
    columnGap: SPACE.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
    zIndex: 1,
  },
  name: { maxWidth: '100%' },
  // It is a thumb tall without making its line so, and lies over the line below.
  reveal: { justifyContent: 'center', marginVertical: -SPACE.m, paddingVertical: SPACE.m },
});
