import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import type { StorageProblems } from '../storage/StorageProblems';
import { Notice } from '../ui/Notice';
import { COLUMN, SPACE } from '../ui/theme';

export const StorageNotice = observer(function StorageNotice(props: { problems: StorageProblems }) {
  const { problems } = props;
  if (problems.messages.length === 0) return null;
  return (
    <ScrollView style={styles.frame} contentContainerStyle={[COLUMN, styles.content]}>
      <Notice
        kind="error"
        title="Storage problem."
        detail={problems.messages.join('\n')}
        onDismiss={() => problems.dismiss()}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
