import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { parseTarget } from '../../net/typedTarget';
import { isPasted } from '../../text/isPasted';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { SPACE } from '../../ui/theme';
import { suggestionsFor } from '../suggestions';
import type { ToolStores } from './ToolStores';

interface Props {
  devices: ToolStores['devices'];
  label?: string;
  placeholder?: string;
  onSubmit(): void;
  /** The user has pasted a host, or typed one to its end. */
  onEntered?(): void;
}

/** The `host` of the form around it, with the known devices to choose from. */
export const HostField = observer(function HostField(props: Props) {
  const {
    devices,
    label = 'Host',
    placeholder = 'Address, name or URL',
    onSubmit,
    onEntered,
  } = props;
  const { control } = useFormContext<{ host: string }>();
  const { field, fieldState } = useController({ control, name: 'host' });
  const choices = suggestionsFor(field.value, devices.suggestions);

  function change(text: string): void {
    const pasted = isPasted(field.value, text);
    field.onChange(text);
    if (pasted) onEntered?.();
  }

  function finish(): void {
    onEntered?.();
    const target = parseTarget(field.value);
    if (target.ok) field.onChange(target.value.host);
  }

  return (
    <View style={styles.group}>
      <Field
        ref={field.ref}
        label={label}
        placeholder={placeholder}
        value={field.value}
        error={fieldState.error?.message}
        mono
        returnKeyType="go"
        onChangeText={change}
        onEndEditing={finish}
        onSubmitEditing={onSubmit}
        trailing={
          field.value !== '' && (
            <IconButton label="Clear" icon={X} tone="muted" onPress={() => change('')} />
          )
        }
      />
      {choices.length > 0 && (
        <Chips
          label="Known devices"
          choices={choices}
          value={field.value}
          onChange={change}
          scrolls
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
