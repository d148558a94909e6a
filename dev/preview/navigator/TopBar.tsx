import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { CLOSE_ICON, SETTINGS_ICON } from '../../../src/ui/bars';
import { Tappable } from '../../../src/ui/Tappable';
import { Text } from '../../../src/ui/Text';
import { SPACE, useColors } from '../../../src/ui/theme';
import type { OpenScreen } from './Layout';
import type { PreviewNavigation } from './PreviewNavigation';

interface Props {
  screen: OpenScreen;
  navigation: PreviewNavigation;
}

export function TopBar({ screen, navigation }: Props): ReactElement {
  const { ground, accent } = useColors();
  const isModal = screen.presentation === 'modal';
  const isFirstOfTab = screen.name === screen.stack;
  return (
    <View role="banner" style={[styles.bar, { backgroundColor: ground }]}>
      {isModal && (
        <Tappable label="Close" style={styles.left} onPress={() => navigation.closeIfAllowed()}>
          <Image source={CLOSE_ICON} tintColor={accent} />
        </Tappable>
      )}
      {!isModal && !isFirstOfTab && (
        <Tappable label="Back" style={styles.left} onPress={() => navigation.close()}>
          <ChevronLeft color={accent} size={28} />
        </Tappable>
      )}
      <Text role="heading" style={styles.title}>
        {screen.title}
      </Text>
      {isFirstOfTab && (
        <Tappable
          label="Settings"
          style={styles.right}
          onPress={() => navigation.open('Settings', {})}
        >
          <Image source={SETTINGS_ICON} tintColor={accent} />
        </Tappable>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  bar: { ...centred, height: 52 },
  title: { fontSize: 17, fontWeight: '700' },
  left: { ...centred, position: 'absolute', left: SPACE.xs },
  right: { ...centred, position: 'absolute', right: SPACE.s },
});
