import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { Host } from '../../hosts/Host';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { MAX_SESSIONS, type Sessions } from '../Sessions';
import { STATUS_TEXTS } from './sessionStatus';
import { useBackButton } from './useBackButton';

interface Props {
  sessions: Sessions;
  host: Host;
}

export const SessionLimitScreen = observer(function SessionLimitScreen({ sessions, host }: Props) {
  useBackButton(true, () => sessions.stopWaiting());
  return (
    <Screen footer={<Button label="Cancel" onPress={() => sessions.stopWaiting()} />}>
      <Notice
        title={`${MAX_SESSIONS} sessions are open.`}
        detail={`Close one to connect to ${host.label}.`}
      />
      <Section>
        {sessions.all.map(session => (
          <Row
            key={session.id}
            title={session.title}
            detail={STATUS_TEXTS[session.state.kind]}
            trailing={
              <IconButton
                label={`Close ${session.title}`}
                icon={X}
                tone="danger"
                onPress={() => sessions.close(session)}
              />
            }
          />
        ))}
      </Section>
    </Screen>
  );
});
