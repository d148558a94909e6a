import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseTarget } from '../../net/typedTarget';
import { FormField } from '../../ui/FormField';
import { SPACE } from '../../ui/theme';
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

  function changeHost(text: string): void {
    const pasted = text.length > form.getValues('host').length + 1;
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
        returnKeyType="next"
        onChangeText={changeHost}
        onEndEditing={() => spreadAddress(form)}
        onSubmitEditing={() => form.setFocus('username')}
      />
      <View style={styles.line}>
        <View style={styles.username}>
          <FormField control={control} name="username" label="Username" mono />
        </View>
        <View style={styles.port}>
          <FormField control={control} name="port" label="Port" mono keyboardType="number-pad" />
        </View>
      </View>
      <FormField
        control={control}
        name="label"
        label="Label"
        placeholder="Optional"
        keyboardType="default"
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.m },
  username: { flex: 3 },
  port: { flex: 2 },
});
