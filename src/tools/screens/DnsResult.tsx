import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../text/numberText';
import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { DNS_FAILURE_TEXTS, NO_RECORDS, sourceText } from '../dns/dnsText';
import type { DnsReport, FoundRecord } from '../dns/lookUp';
import { lines } from '../facts';

export function DnsResult({ report }: { report: DnsReport }): ReactElement {
  const { host, type, records, failure } = report;
  if (failure) {
    return (
      <Notice icon={SearchX} title={NO_RECORDS} detail={DNS_FAILURE_TEXTS[failure]}>
        <Text variant="monoSmall" tone="muted">
          {lines(`${host} ${type}`, sourceText(report))}
        </Text>
      </Notice>
    );
  }
  return (
    <Section title={counted(records.length, 'record')} footer={sourceText(report)}>
      {records.map((record, index) => (
        <RecordRow key={index} record={record} />
      ))}
    </Section>
  );
}

function RecordRow({ record }: { record: FoundRecord }): ReactElement {
  const { name, type, ttl, text } = record;
  return (
    <View accessible style={styles.record}>
      <View style={styles.heading}>
        <Badge label={type} />
        <Text variant="monoSmall" tone="muted" style={styles.name}>
          {name}
        </Text>
        {ttl !== undefined && (
          <Text variant="caption" tone="muted">
            TTL {ttl} s
          </Text>
        )}
      </View>
      <Text variant="mono" selectable>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: SPACE.s, padding: SPACE.l },
  heading: { alignItems: 'center', columnGap: SPACE.s, flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexGrow: 1, maxWidth: '100%' },
});
