import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { LampPanel } from '../../ui/LampPanel';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { pingForm } from '../forms';
import { placeText } from '../locate';
import type { PingReport } from '../ping/ping';
import { methodNote, pingStatistics, pingText, roundTrips } from '../ping/pingText';
import { CATALOGUE } from './catalogue';
import { HostField } from './HostField';
import { PingPlot } from './PingPlot';
import { RunControls } from './RunControls';
import type { ToolScreenProps } from './ToolStores';
import { useTool } from './useTool';
import { useToolForm } from './useToolForm';

export const PingScreen = observer(function PingScreen({ stores, host = '' }: ToolScreenProps) {
  const tool = useTool(stores.tools.newPing, host ? { host } : undefined);
  const { form, submit } = useToolForm(pingForm, { host }, tool);
  const { report } = tool;
  return (
    <Screen>
      <FormProvider {...form}>
        <HostField devices={stores.devices} onSubmit={submit} />
      </FormProvider>
      <RunControls
        tool={tool}
        entry={CATALOGUE.Ping}
        copyText={report && pingText(report)}
        onStart={submit}
      />
      {report && <PingResult report={report} isRunning={tool.isRunning} />}
    </Screen>
  );
});

function PingResult(props: { report: PingReport; isRunning: boolean }): ReactElement | null {
  const { report, isRunning } = props;
  const statistics = pingStatistics(report.replies);
  if (!isRunning && statistics.length === 0) return null;

  const answers = roundTrips(report.replies).length > 0;
  const silence = isRunning ? 'Waiting…' : 'No reply';
  const note = methodNote(report.method);
  return (
    <>
      <LampPanel
        large
        icon={CATALOGUE.Ping.icon}
        lit={answers}
        title={answers ? 'Reachable' : silence}
        subject={placeText(report)}
      >
        <PingPlot replies={report.replies} />
      </LampPanel>
      {statistics.length > 0 && (
        <Card style={styles.statistics}>
          {statistics.map(({ label, value }) => (
            <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text variant="label">{value}</Text>
            </View>
          ))}
        </Card>
      )}
      {note !== undefined && (
        <Notice
          title={report.method.kind === 'tcp' ? 'Timed by TCP.' : 'Nothing answers.'}
          detail={note}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { alignItems: 'center', flexGrow: 1 },
});
