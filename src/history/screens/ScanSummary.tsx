import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCsvExport } from '../../devices/screens/useCsvExport';
import { counted } from '../../text/numberText';
import { dateTimeText } from '../../time/timeText';
import { Button } from '../../ui/Button';
import { GlowPanel } from '../../ui/GlowPanel';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { History } from '../createHistory';
import type { Snapshot } from '../ScanArchive';
import { STATUS_LOOKS } from './scanLook';

interface Props {
  snapshot: Snapshot;
  history: History;
}

export function ScanSummary({ snapshot, history }: Props): ReactElement {
  const { devices, networkName, problem, range, startedAt, status } = snapshot;
  const csvExport = useCsvExport(() => history.exportCsv(snapshot));
  return (
    <>
      <GlowPanel>
        <View style={styles.texts}>
          <Text variant="title" role="heading">
            {counted(devices.length, 'device')}
          </Text>
          <Text>
            {dateTimeText(startedAt)} · {STATUS_LOOKS[status].word}
          </Text>
          <Text variant="caption" tone="muted">
            {networkName} · {range}
          </Text>
        </View>
        <Button kind="primary" label="Export CSV" icon={Share} onPress={csvExport.start} />
      </GlowPanel>
      {csvExport.failureNotice}
      {problem && <Notice kind="error" title="The scan did not finish." detail={problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
