import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { SPACE, TOUCH_TARGET } from '../../ui/theme';
import type { Sessions } from '../Sessions';
import { SessionTab } from './SessionTab';

interface Props {
  sessions: Sessions;
  /** One above the other, at the side of the terminal. */
  stacked: boolean;
}

export const SessionTabs = observer(function SessionTabs({ sessions, stacked }: Props) {
  const strip = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<string, LayoutRectangle>>({});
  const { shown } = sessions;
  const place = shown && places[shown.id];

  useEffect(() => {
    // A little of the tab before stays in view, to show that there is one.
    const before = (offset: number): number => Math.max(offset - TOUCH_TARGET, 0);
    if (place) strip.current?.scrollTo({ x: before(place.x), y: before(place.y) });
  }, [place]);

  const back = (
    <IconButton label="Back to hosts" icon={ChevronLeft} onPress={() => sessions.hide()} />
  );
  const another = (
    <IconButton
      label="New session on this host"
      icon={Plus}
      disabled={!sessions.mayOpenAnother}
      onPress={() => shown && sessions.connect(shown.hostId)}
    />
  );
  const tabs = (
    <ScrollView
      ref={strip}
      role="tablist"
      horizontal={!stacked}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {sessions.all.map(session => (
        <SessionTab
          key={session.id}
          sessions={sessions}
          session={session}
          onLayout={({ nativeEvent }) =>
            setPlaces(all => ({ ...all, [session.id]: nativeEvent.layout }))
          }
        />
      ))}
    </ScrollView>
  );

  return stacked ? (
    <View style={styles.side}>
      <View style={styles.buttons}>
        {back}
        {another}
      </View>
      {tabs}
    </View>
  ) : (
    <View style={styles.top}>
      {back}
      {tabs}
      {another}
    </View>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', paddingVertical: SPACE.xs },
  side: { paddingHorizontal: SPACE.xs, width: 156 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
  tabs: { gap: SPACE.xs },
});
