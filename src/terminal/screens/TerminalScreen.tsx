import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LoginView } from '../../login/screens/LoginView';
import type { TerminalView } from '../../platform/TerminalView';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { AlwaysNight } from '../../ui/theme';
import type { Terminal } from '../createTerminal';
import { CopyOffer } from './CopyOffer';
import { DisconnectBanner } from './DisconnectBanner';
import { SessionTabs } from './SessionTabs';
import { TerminalPage } from './TerminalPage';

/** A phone on its side has few rows left above the keyboard, so the tabs move to its edge. */
const MIN_HEIGHT_FOR_TABS_ON_TOP = 480;

interface Props {
  terminal: Terminal;
  TerminalView: TerminalView;
}

export const TerminalScreen = observer(function TerminalScreen({ terminal, TerminalView }: Props) {
  const { width, height } = useWindowDimensions();
  const sideways = width > height && height < MIN_HEIGHT_FOR_TABS_ON_TOP;
  const { sessions } = terminal;
  const session = sessions.shown;
  return (
    <AlwaysNight value>
      <ScreenFrame>
        <View style={[styles.fill, sideways && styles.sideways]}>
          <SessionTabs sessions={sessions} stacked={sideways} />
          <View style={styles.fill}>
            <View
              style={styles.fill}
              aria-hidden={session?.state.kind === 'connecting'}
              collapsable={false}
            >
              <TerminalPage
                key={terminal.page.generation}
                terminal={terminal}
                TerminalView={TerminalView}
              />
              {session && <CopyOffer session={session} />}
            </View>
            {session && <DisconnectBanner sessions={sessions} session={session} />}
            {session?.state.kind === 'connecting' && (
              <View style={StyleSheet.absoluteFill}>
                <LoginView key={session.id} login={session.state.login} />
              </View>
            )}
          </View>
        </View>
      </ScreenFrame>
    </AlwaysNight>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
});
