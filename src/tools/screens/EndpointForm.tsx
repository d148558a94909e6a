import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { parseTarget } from '../../net/typedTarget';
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
  const { form, submit } = useToolForm(endpointForm, { host, port: String(port) }, tool);

  // Not on each keystroke: on the way to fd00:12::5, the text reads as host fd00 with port 12.
  function takePortFromHost(): void {
    const target = parseTarget(form.getValues('host'));
    if (!target.ok || target.value.port === undefined) return;
    form.setValue('host', target.value.host);
    form.setValue('port', String(target.value.port), { shouldValidate: true });
  }

  function start(): void {
    takePortFromHost();
    submit();
  }

  return (
    <FormProvider {...form}>
      <HostField devices={stores.devices} onSubmit={start} onEntered={takePortFromHost} />
      <FormField
        control={form.control}
        name="port"
        label="Port"
        mono
        keyboardType="number-pad"
        returnKeyType="go"
        selectTextOnFocus
        onSubmitEditing={start}
      />
      <RunControls tool={tool} entry={entry} copyText={copyText} onStart={start} />
    </FormProvider>
  );
}
