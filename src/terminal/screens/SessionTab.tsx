import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Prompt from 'lucide-react-native/icons/terminal';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Lamp } from '../../ui/Lamp';
import { useScreen } from '../../ui/ScreenContext';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import type { Session } from '../Session';
import type { Sessions } from '../Sessions';
import { STATUS_TEXTS } from './sessionStatus';

const ICONS = { connecting: Ellipsis, connected: Prompt, disconnected: Unplug, failed: Unplug };

interface Props extends Pick<ViewProps, 'onLayout'> {
  sessions: Sessions;
  session: Session;
}

export const SessionTab = observer(function SessionTab({ sessions, session, onLayout }: Props) {
  const colors = useColors();
  const { dialogs } = useScreen();
  const selected = sessions.shown === session;

  async function close(): Promise<void> {
    const agreed =
      !session.isLive ||
      (await dialogs.confirm({
        title: `Close ${session.title}?`,
        message: 'Programs that are running in this session may stop.',
        action: 'Close',
        destructive: true,
      }));
    if (agreed) sessions.close(session);
  }

  return (
    <View
      onLayout={onLayout}
      style={[styles.tab, { backgroundColor: selected ? colors.raised : colors.surface }]}
    >
      <Tappable
        role="tab"
        aria-selected={selected}
        label={`${session.title} session, ${STATUS_TEXTS[session.state.kind]}`}
        onPress={() => sessions.show(session)}
        style={[styles.title, selected && styles.besideClose]}
      >
        <Lamp icon={ICONS[session.state.kind]} lit={session.isLive} size={28} />
        <Text
          variant="captionStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={2}
          style={styles.text}
        >
          {session.title}
        </Text>
      </Tappable>
      {selected && (
        <IconButton label={`Close ${session.title}`} icon={X} tone="muted" onPress={close} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tab: { borderRadius: RADIUS.pill, flexDirection: 'row', maxWidth: 188 },
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.s,
    paddingLeft: SPACE.s,
    paddingRight: SPACE.l,
  },
  besideClose: { paddingRight: 0 },
  text: { flexShrink: 1 },
});
