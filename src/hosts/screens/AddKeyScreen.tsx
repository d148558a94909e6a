import { zodResolver } from '@hookform/resolvers/zod';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { TYPE } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import type { Hosts } from '../createHosts';
import { keyFormSchema, type KeyDraft } from '../keyForm';
import { RefusalNotice } from './RefusalNotice';
import { useChange } from './useChange';
import { AS_TYPED } from './useHostForm';

export function AddKeyScreen({ hosts }: { hosts: Hosts }): ReactElement {
  const { clipboard, navigation } = useScreen();
  const change = useChange();
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(keyFormSchema),
    defaultValues: { name: '', privateKey: '', passphrase: '' },
  });
  useDiscardGuard(formState.isDirty);

  async function paste(): Promise<void> {
    setValue('privateKey', await clipboard.read(), AS_TYPED);
  }

  async function importKey(draft: KeyDraft): Promise<void> {
    const outcome = await hosts.keys.import(draft);
    if (outcome.kind !== 'badKey') return change.run(outcome, () => navigation.close());
    setError(outcome.field, { message: outcome.problem }, { shouldFocus: true });
  }

  const footer = (
    <>
      <RefusalNotice change={change} vault={hosts.vault} />
      <Button
        kind="primary"
        label="Import"
        busy={formState.isSubmitting}
        onPress={handleSubmit(importKey)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <FormField
        control={control}
        name="privateKey"
        label="Private key"
        placeholder="-----BEGIN OPENSSH PRIVATE KEY-----"
        hint="Ed25519, ECDSA or RSA, in OpenSSH, PEM or PuTTY format."
        mono
        multiline
        returnKeyType="default"
        submitBehavior="newline"
        style={styles.privateKey}
      />
      <Button label="Paste" icon={ClipboardPaste} onPress={paste} />
      <FormField
        control={control}
        name="passphrase"
        label="Passphrase"
        placeholder="If the key has one"
        hint="Needed only now. From then on, this phone's keychain guards the key."
        secret
        onNext={() => setFocus('name')}
      />
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Optional"
        keyboardType="default"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  privateKey: { fontSize: TYPE.monoSmall.fontSize, height: 150, textAlignVertical: 'top' },
});
