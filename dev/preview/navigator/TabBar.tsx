import { observer } from 'mobx-react-lite';
import { Image, StyleSheet, View } from 'react-native';
import { TABS } from '../../../src/ui/bars';
import { Tappable } from '../../../src/ui/Tappable';
import { Text } from '../../../src/ui/Text';
import { useColors } from '../../../src/ui/theme';
import type { Layout } from './Layout';

export const TabBar = observer(function TabBar({ layout }: { layout: Layout }) {
  const colors = useColors();
  const paint = { backgroundColor: colors.ground, borderColor: colors.line };
  return (
    <View role="tablist" aria-label="Tabs" style={[styles.bar, paint]}>
      {TABS.map(({ name, icon }) => {
        const selected = name === layout.currentTab;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            label={name}
            aria-selected={selected}
            style={styles.tab}
            onPress={() => (selected ? layout.showFirstScreen(name) : layout.switchTo(name))}
          >
            <Image source={icon} tintColor={colors[tone]} />
            <Text tone={tone} style={styles.name}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, flexDirection: 'row', height: 56 },
  tab: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  name: { fontSize: 11, fontWeight: '600', lineHeight: 16 },
});
