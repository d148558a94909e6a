import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { ToggleRow } from '../../ui/ToggleRow';
import type { HostForm } from './useHostForm';

interface Props {
  form: HostForm;
  knownHostKey: string | undefined;
  onInstallKey(): void;
}

export function HostOptions({ form, knownHostKey, onInstallKey }: Props): ReactElement {
  const { control } = form;
  const { field: oldAlgorithms } = useController({ control, name: 'allowOldAlgorithms' });
  return (
    <>
      <FormField
        control={control}
        name="startCommand"
        label="Start command"
        placeholder="Optional"
        hint="With “tmux new -As main”, you come back to where you were."
        mono
      />
      <Section>
        <Row
          title="Install a key"
          detail="Saves this host, then puts a public key on it for you."
          onPress={onInstallKey}
        />
        <ToggleRow
          title="Allow old algorithms"
          detail="SHA-1 and CBC, for old routers and switches."
          value={oldAlgorithms.value}
          onChange={oldAlgorithms.onChange}
        />
        {knownHostKey !== undefined && (
          <Row title="Trusted host key" detail={knownHostKey} monoDetail />
        )}
      </Section>
    </>
  );
}
