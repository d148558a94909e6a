import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormField } from '../../ui/FormField';
import { endpointForm, type Endpoint } from '../forms';
import type { Tool } from '../Tool';
import type { RunnableEntry } from './catalogue';
import { HostField } from './HostField';
import { RunControls } from './RunControls';
import type { ToolScreenProps } from './ToolStores';
import { useToolForm } from './useToolForm';

const FIRST_PORT = 80;

interface Props<Report> extends ToolScreenProps {
  tool: Tool<Endpoint, Report>;
  entry: RunnableEntry;
  copyText: string | undefined;
}

/** The form of a tool that works on one port of one host. */
export function EndpointForm<Report>(props: Props<Report>): ReactElement {
  const { stores, host = '', port = FIRST_PORT, tool, entry, copyText } = props;
  const { form, submit } = useToolForm(endpointForm, { host, port: String(port) }, request =>
    tool.start(request),
  );
  return (
    <FormProvider {...form}>
      <HostField
        devices={stores.devices}
        onSubmit={submit}
        onPort={given => form.setValue('port', String(given), { shouldValidate: true })}
      />
      <FormField
        control={form.control}
        name="port"
        label="Port"
        mono
        keyboardType="number-pad"
        returnKeyType="go"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <RunControls tool={tool} entry={entry} copyText={copyText} onStart={submit} />
    </FormProvider>
  );
}
