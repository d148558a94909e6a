import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { Confirmation } from '../../platform/Dialogs';
import { dateText } from '../../time/timeText';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import type { Hosts } from '../createHosts';
import { hostAddress, type Host } from '../Host';
import { ALGORITHM_NAMES, type SshKey } from '../SshKey';
import { PublicKey } from './PublicKey';
import { RefusalNotice } from './RefusalNotice';
import { useChange } from './useChange';

interface Props {
  hosts: Hosts;
  keyId: string;
}

export const KeyDetailScreen = observer(function KeyDetailScreen({ hosts, keyId }: Props) {
  const { keys, saved, vault } = hosts;
  const { dialogs, navigation } = useScreen();
  const change = useChange();
  const key = keys.find(keyId);
  const [firstName] = useState(key?.name ?? '');
  if (!key) return <Screen>{null}</Screen>;
  const users = keys.hostsUsing(key);

  const rename = (typed: string): Promise<void> =>
    change.run(keys.rename(key, typed.trim() || firstName));

  const remove = (): Promise<void> => {
    const removal = keys.remove(key, affected => dialogs.confirm(deletionOf(key, affected)));
    return change.run(removal, () => navigation.close());
  };

  return (
    <Screen>
      <Field
        label="Name"
        defaultValue={firstName}
        placeholder={firstName}
        onChangeText={rename}
        readOnly={saved.readOnly}
        keyboardType="default"
      />
      <PublicKey sshKey={key} />
      <Section>
        <Fact label="Type" value={ALGORITHM_NAMES[key.algorithm]} />
        <Fact label="Added" value={dateText(key.createdAt)} />
        <Fact label="Fingerprint" value={key.fingerprint} mono />
      </Section>
      {users.length > 0 && (
        <Section title="Used by">
          {users.map(host => (
            <Row key={host.id} title={host.label} detail={hostAddress(host)} monoDetail />
          ))}
        </Section>
      )}
      <RefusalNotice change={change} vault={vault} />
      <Button kind="danger" label="Delete key" onPress={remove} />
    </Screen>
  );
});

function deletionOf(key: SshKey, users: Host[]): Confirmation {
  const names = users.map(host => host.label).join(', ');
  const warning = users.length > 0 ? `These hosts will no longer log in with it: ${names}. ` : '';
  return {
    title: `Delete ${key.name}?`,
    message: `${warning}A deleted key cannot be brought back.`,
    action: 'Delete',
    destructive: true,
  };
}
