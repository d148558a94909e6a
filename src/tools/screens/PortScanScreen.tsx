import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { withThousands } from '../../text/numberText';
import { LampPanel } from '../../ui/LampPanel';
import { ListScreen } from '../../ui/ListScreen';
import { ProgressBar } from '../../ui/ProgressBar';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import { portScanForm } from '../forms';
import { placeText } from '../locate';
import { portScanText, scanNote, scanSummary } from '../ports/portScanText';
import type { PortScanReport } from '../ports/scanHost';
import { CATALOGUE } from './catalogue';
import { HostField } from './HostField';
import { PortRangeFields } from './PortRangeFields';
import { PortRow } from './PortRow';
import { RunControls } from './RunControls';
import type { ToolScreenProps } from './ToolStores';
import { useTool } from './useTool';
import { useToolForm } from './useToolForm';

export const PortScanScreen = observer(function PortScanScreen(props: ToolScreenProps) {
  const { stores, host = '' } = props;
  const { navigation } = useScreen();
  const tool = useTool(stores.tools.newPortScan);
  const { form, submit } = useToolForm(portScanForm, { host, range: 'top20' }, tool);
  const { report } = tool;
  const findings = useMemo(() => report?.open.concat(report.others ?? []) ?? [], [report]);

  function offerPro(): void {
    navigation.open('Paywall', { feature: 'portScan' });
  }

  const header = (
    <FormProvider {...form}>
      <HostField devices={stores.devices} onSubmit={submit} />
      <PortRangeFields entitlement={stores.pro.entitlement} onLocked={offerPro} onSubmit={submit} />
      <RunControls
        tool={tool}
        entry={CATALOGUE.PortScan}
        copyText={report && portScanText(report)}
        onStart={submit}
      />
      {report && <ScanVerdict report={report} isRunning={tool.isRunning} />}
    </FormProvider>
  );

  return (
    <ListScreen
      header={header}
      items={findings}
      keyOf={({ port }) => String(port)}
      renderItem={finding => (
        <PortRow
          finding={finding}
          onGrabBanner={port => navigation.open('BannerGrab', { host: tool.report?.host, port })}
        />
      )}
    />
  );
});

function ScanVerdict(props: { report: PortScanReport; isRunning: boolean }): ReactElement | null {
  const { report, isRunning } = props;
  const { open, others, progress } = report;
  if (!isRunning && progress === 0) return null;
  return (
    <LampPanel
      large
      icon={CATALOGUE.PortScan.icon}
      lit={open.length > 0}
      title={`${withThousands(open.length)} open`}
      subject={placeText(report)}
      detail={scanNote(report)}
    >
      {isRunning && (
        <ProgressBar label="Ports probed" done={Math.round(100 * progress)} total={100} />
      )}
      <Text variant="caption" tone="muted">
        {isRunning && others ? 'Reading banners…' : scanSummary(report)}
      </Text>
    </LampPanel>
  );
}
