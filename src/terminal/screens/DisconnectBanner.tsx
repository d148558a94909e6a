import Unplug from 'lucide-react-native/icons/unplug';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { useScreen } from '../../ui/ScreenContext';
import { SPACE } from '../../ui/theme';
import type { Session } from '../Session';
import type { Sessions } from '../Sessions';

interface Props {
  sessions: Sessions;
  session: Session;
}

/** It sits below the page rather than over it, so that the server's last lines can be read. */
export const DisconnectBanner = observer(function DisconnectBanner({ sessions, session }: Props) {
  const { navigation } = useScreen();
  const { ended } = session;
  if (!ended) return null;
  const failed = ended.kind === 'failed';

  function editHost(): void {
    sessions.hide();
    navigation.open('HostEditor', { hostId: session.hostId });
  }

  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
      <Notice
        kind={failed ? 'error' : 'info'}
        icon={failed ? undefined : Unplug}
        title={ended.message}
        detail={ended.detail}
      >
        <ButtonRow>
          {failed ? (
            <Button label="Edit host" onPress={editHost} />
          ) : (
            <Button label="Close" onPress={() => sessions.close(session)} />
          )}
          <Button kind="primary" label="Reconnect" onPress={() => session.reconnect()} />
        </ButtonRow>
      </Notice>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxHeight: '60%' },
  content: { padding: SPACE.s },
});
