import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { RouteParams } from '../../platform/routes';
import { newId } from '../../storage/newId';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import type { Hosts } from '../createHosts';
import type { Host } from '../Host';
import { EMPTY_HOST_FIELDS, fieldsOf, type HostFields } from '../hostForm';
import { AddressFields, spreadAddress } from './AddressFields';
import { AuthFields } from './AuthFields';
import { confirmHostDeletion } from './confirmHostDeletion';
import { HostOptions } from './HostOptions';
import { RefusalNotice } from './RefusalNotice';
import { useChange } from './useChange';
import { useHostForm } from './useHostForm';

type Props = RouteParams['HostEditor'] & {
  hosts: Hosts;
  onConnect(hostId: string): void;
};

export const HostEditorScreen = observer(function HostEditorScreen(props: Props) {
  const { hosts, prefill, onConnect } = props;
  const { dialogs, navigation } = useScreen();
  // A new host has its id from the start, so saving it twice does not make two.
  const [hostId] = useState(() => props.hostId ?? newId());
  const host = hosts.saved.find(hostId);
  const form = useHostForm(savedFields());
  const change = useChange();

  function savedFields(): HostFields {
    const saved = hosts.saved.find(hostId);
    return saved
      ? fieldsOf(saved, hosts.keys.find(saved.keyId))
      : { ...EMPTY_HOST_FIELDS, ...prefill };
  }

  function saveAnd(goOn: () => void): Promise<void> {
    spreadAddress(form);
    return form.handleSubmit(draft =>
      change.run(hosts.saved.save(draft, hostId), () => {
        form.reset(savedFields());
        goOn();
      }),
    )();
  }

  function connect(): void {
    onConnect(hostId);
    navigation.close();
    navigation.showTab('Hosts');
  }

  async function remove(doomed: Host): Promise<void> {
    if (!(await confirmHostDeletion(dialogs, doomed))) return;
    await change.run(hosts.saved.remove(doomed), () => navigation.close());
  }

  const footer = (
    <>
      <RefusalNotice change={change} vault={hosts.vault} />
      <ButtonRow>
        <Button
          label="Save"
          disabled={change.busy}
          onPress={() => saveAnd(() => navigation.close())}
        />
        <Button
          kind="primary"
          label="Save and connect"
          disabled={change.busy}
          onPress={() => hosts.vault.withOneUnlock(() => saveAnd(connect))}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <AddressFields form={form} />
      <AuthFields hosts={hosts} form={form} />
      <HostOptions
        form={form}
        knownHostKey={host?.knownHostKey}
        onInstallKey={() => saveAnd(() => navigation.open('InstallKey', { hostId }))}
      />
      {host && <Button kind="danger" label="Delete host" onPress={() => remove(host)} />}
    </Screen>
  );
});
