import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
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
  const { shown } = sessions;

  function scrollIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = Math.max((stacked ? layout.y : layout.x) - TOUCH_TARGET, 0);
    strip.current?.scrollTo(stacked ? { y: offset } : { x: offset });
  }

  const back = (
    <IconButton label="Back to hosts" icon={ChevronLeft} onPress={() => sessions.hide()} />
  );
  const another = (
    <IconButton
      label="New session on this host"
      icon={Plus}
      disabled={!shown?.isLive}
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
          // A tab that comes to the front is mounted anew, so that it reports where it is.
          key={`${session.id} ${session === shown}`}
          sessions={sessions}
          session={session}
          onLayout={session === shown ? scrollIntoView : undefined}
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
