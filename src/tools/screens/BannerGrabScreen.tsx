import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hostAndPort } from '../../net/typedTarget';
import { LampPanel } from '../../ui/LampPanel';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { bannerText, certificateFacts, NO_BANNER_TEXTS } from '../banner/bannerText';
import type { BannerReport } from '../banner/grabOneBanner';
import { CATALOGUE } from './catalogue';
import { EndpointForm } from './EndpointForm';
import { Facts } from './Facts';
import type { ToolScreenProps } from './ToolStores';
import { useTool } from './useTool';

export const BannerGrabScreen = observer(function BannerGrabScreen(props: ToolScreenProps) {
  const { stores, host, port } = props;
  const { now } = useScreen();
  const tool = useTool(stores.tools.newBannerGrab, host && port ? { host, port } : undefined);
  const { report } = tool;
  return (
    <Screen>
      <EndpointForm
        {...props}
        tool={tool}
        entry={CATALOGUE.BannerGrab}
        copyText={report && bannerText(report, now.ms)}
      />
      {report && <BannerResult report={report} nowMs={now.ms} />}
    </Screen>
  );
});

function BannerResult({ report, nowMs }: { report: BannerReport; nowMs: number }): ReactElement {
  const about = { icon: CATALOGUE.BannerGrab.icon, subject: hostAndPort(report.host, report.port) };
  if (report.status !== 'read') {
    return <LampPanel large {...about} {...NO_BANNER_TEXTS[report.status]} lit={false} />;
  }
  const { response, server, certificate } = report.banner;
  return (
    <>
      <LampPanel large {...about} title="Answered" lit>
        {server !== undefined && (
          <Text variant="mono" tone="accent" selectable>
            Server: {server}
          </Text>
        )}
      </LampPanel>
      {response !== '' && (
        <Section title="First bytes">
          <Text variant="monoSmall" selectable style={styles.response}>
            {response}
          </Text>
        </Section>
      )}
      {certificate && (
        <Facts
          title="Certificate"
          facts={certificateFacts(certificate, nowMs)}
          footer="This is what the server presented. Lanterm has not checked that it is genuine."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  response: { padding: SPACE.l },
});
