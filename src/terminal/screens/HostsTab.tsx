import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hosts } from '../../hosts/createHosts';
import { HostsScreen } from '../../hosts/screens/HostsScreen';
import type { TerminalView } from '../../platform/TerminalView';
import { useScreen } from '../../ui/ScreenContext';
import { AlwaysNight } from '../../ui/theme';
import type { Terminal } from '../createTerminal';
import { OpenSessions } from './OpenSessions';
import { SessionLimitScreen } from './SessionLimitScreen';
import { TerminalScreen } from './TerminalScreen';
import { useBackButton } from './useBackButton';

interface Props {
  hosts: Hosts;
  terminal: Terminal;
  TerminalView: TerminalView;
}

/**
 * The hosts, with the terminal over them. As a screen of its own, the terminal would lose its
 * WebView whenever the user went back.
 */
export const HostsTab = observer(function HostsTab({ hosts, terminal, TerminalView }: Props) {
  const { navigation } = useScreen();
  const { sessions } = terminal;
  const { waitingHost } = sessions;
  const inTerminal = sessions.shown !== undefined;
  // Both take Android's back button, so neither may be left open behind another tab.
  const isFullScreen = inTerminal || waitingHost !== undefined;

  useBackButton(inTerminal, () => sessions.hide());
  useEffect(() => {
    if (!isFullScreen) return;
    navigation.setFullScreen(true);
    return () => navigation.setFullScreen(false);
  }, [isFullScreen, navigation]);

  return (
    <View style={styles.frame}>
      <Layer shown={!inTerminal}>
        {waitingHost ? (
          <AlwaysNight value>
            <SessionLimitScreen sessions={sessions} host={waitingHost} />
          </AlwaysNight>
        ) : (
          <HostsScreen
            hosts={hosts}
            header={<OpenSessions sessions={sessions} />}
            liveHostIds={sessions.liveHostIds}
            onConnect={terminal.connect}
          />
        )}
      </Layer>
      {sessions.all.length > 0 && (
        <Layer shown={inTerminal}>
          <TerminalScreen terminal={terminal} TerminalView={TerminalView} />
        </Layer>
      )}
    </View>
  );
});

function Layer({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
