import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { parseTarget } from '../../net/typedTarget';
import { isPasted } from '../../text/isPasted';
import { FormField } from '../../ui/FormField';
import { SPACE } from '../../ui/theme';
import { useRoom } from '../../ui/useRoom';
import { AS_TYPED, type HostForm } from './useHostForm';

/** Moves a username or a port that was entered with the host to its own field. */
export function spreadAddress(form: HostForm): void {
  const target = parseTarget(form.getValues('host'));
  if (!target.ok) return;
  const { host, port, username } = target.value;
  form.setValue('host', host, AS_TYPED);
  if (port !== undefined) form.setValue('port', String(port), AS_TYPED);
  if (username !== undefined) form.setValue('username', username, AS_TYPED);
}

export function AddressFields({ form }: { form: HostForm }): ReactElement {
  const { control } = form;
  const usesPassword = useWatch({ control, name: 'authType' }) === 'password';
  const { isNarrow } = useRoom();

  function changeHost(text: string): void {
    const pasted = isPasted(form.getValues('host'), text);
    form.setValue('host', text, { shouldDirty: true });
    form.clearErrors('host');
    if (pasted) spreadAddress(form);
  }

  return (
    <>
      <FormField
        control={control}
        name="host"
        label="Host"
        hint="An address, a name, or a whole ssh command."
        mono
        onChangeText={changeHost}
        onEndEditing={() => spreadAddress(form)}
        onNext={() => form.setFocus('username')}
      />
      <View style={[styles.pair, !isNarrow && styles.sideBySide]}>
        <View style={!isNarrow && styles.username}>
          <FormField
            control={control}
            name="username"
            label="Username"
            mono
            onNext={() => form.setFocus('label')}
          />
        </View>
        <View style={!isNarrow && styles.port}>
          <FormField control={control} name="port" label="Port" mono keyboardType="number-pad" />
        </View>
      </View>
      <FormField
        control={control}
        name="label"
        label="Label"
        placeholder="Optional"
        keyboardType="default"
        autoCapitalize="sentences"
        onNext={usesPassword ? () => form.setFocus('password') : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACE.m },
  sideBySide: { flexDirection: 'row' },
  username: { flex: 3 },
  port: { flex: 2 },
});
