import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NetworkStore } from '../../net/NetworkStore';
import { Button } from '../../ui/Button';
import { GlowPanel } from '../../ui/GlowPanel';
import { Icon } from '../../ui/Icon';
import { Lantern } from '../../ui/Lantern';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { SettingsStore } from '../SettingsStore';

/** How much of the window's height the lantern takes. */
const LANTERN_SHARE = 0.22;

const PROMISES = [
  {
    icon: Smartphone,
    title: 'Everything stays on this phone',
    detail: 'Scans, saved hosts and passwords are never uploaded.',
  },
  {
    icon: EyeOff,
    title: 'No account, no tracking',
    detail: 'There is no sign-up, and there are no ads or analytics.',
  },
  {
    icon: Wifi,
    title: 'One permission',
    detail: 'Your phone may now ask whether Lanterm can see your local network.',
  },
];

interface Props {
  network: NetworkStore;
  settings: SettingsStore;
}

export const OnboardingScreen = observer(function OnboardingScreen({ network, settings }: Props) {
  const { permission } = network;
  const { height } = useWindowDimensions();

  // The grant can also arrive later, when the user comes back from the system's settings.
  useEffect(() => {
    if (permission === 'granted') void settings.update({ onboarded: true });
  }, [permission, settings]);

  const footer =
    permission === 'denied' ? (
      <>
        <PermissionNotice />
        <Button label="Continue without it" onPress={() => settings.update({ onboarded: true })} />
      </>
    ) : (
      <Button kind="primary" label="Continue" onPress={() => network.requestPermission()} />
    );

  return (
    <Screen footer={footer}>
      <GlowPanel>
        <View style={styles.lantern}>
          <Lantern size={height * LANTERN_SHARE} />
        </View>
        <Text variant="title" role="heading" centred>
          See what is on your network
        </Text>
        <Text tone="muted" centred>
          Lanterm finds every device, checks on it, and opens a terminal to it.
        </Text>
      </GlowPanel>
      <Section>
        {PROMISES.map(({ icon, ...words }) => (
          <Row key={words.title} leading={<Icon icon={icon} tone="accent" />} {...words} />
        ))}
      </Section>
    </Screen>
  );
});

const styles = StyleSheet.create({
  lantern: { alignItems: 'center' },
});
