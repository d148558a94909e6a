import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACE } from '../../ui/theme';
import type { Sessions } from '../Sessions';
import { SessionTab } from './SessionTab';

/** The way back into the terminal, above the list of hosts. */
export const OpenSessions = observer(function OpenSessions({ sessions }: { sessions: Sessions }) {
  if (sessions.all.length === 0) return null;
  return (
    <View style={styles.frame}>
      <SectionTitle>Open sessions</SectionTitle>
      <View role="tablist" style={styles.tabs}>
        {sessions.all.map(session => (
          <SessionTab key={session.id} sessions={sessions} session={session} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { gap: SPACE.s },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
