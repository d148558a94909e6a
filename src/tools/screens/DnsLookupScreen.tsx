import { observer } from 'mobx-react-lite';
import { FormProvider, useController } from 'react-hook-form';
import { Chips } from '../../ui/Chips';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { dnsText } from '../dns/dnsText';
import { networkServers, RECORD_TYPES } from '../dns/lookUp';
import { dnsForm } from '../forms';
import { CATALOGUE } from './catalogue';
import { DnsResult } from './DnsResult';
import { HostField } from './HostField';
import { RunControls } from './RunControls';
import type { ToolScreenProps } from './ToolStores';
import { useTool } from './useTool';
import { useToolForm } from './useToolForm';

const TYPE_CHOICES = RECORD_TYPES.map(type => ({ label: type, value: type }));

export const DnsLookupScreen = observer(function DnsLookupScreen(props: ToolScreenProps) {
  const { stores, host = '' } = props;
  const tool = useTool(stores.tools.newDnsLookup);
  const { form, submit } = useToolForm(dnsForm, { host, type: 'A', server: '' }, tool);
  const { field: type } = useController({ control: form.control, name: 'type' });
  const [usualServer] = networkServers(stores.network);
  const { report } = tool;
  return (
    <Screen>
      <FormProvider {...form}>
        <HostField
          devices={stores.devices}
          label="Name or address"
          placeholder="example.com"
          onSubmit={submit}
        />
      </FormProvider>
      <FormField
        control={form.control}
        name="server"
        label="DNS server"
        placeholder={usualServer ? `Automatic (${usualServer})` : 'Address or name'}
        hint={usualServer ? undefined : 'This network names none, so enter one.'}
        mono
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Chips
        label="Record type"
        choices={TYPE_CHOICES}
        value={type.value}
        onChange={type.onChange}
        scrolls
      />
      <RunControls
        tool={tool}
        entry={CATALOGUE.DnsLookup}
        copyText={report && dnsText(report)}
        onStart={submit}
      />
      {report && <DnsResult report={report} />}
    </Screen>
  );
});
