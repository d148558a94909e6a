import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import type { ProStatus } from '../../pro/ProStatus';
import { Chips, type Choice } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { FieldLabel } from '../../ui/FieldLabel';
import { isLocked, type PortRange } from '../ports/scanHost';

const RANGES: Choice<PortRange>[] = [
  { value: 'top20', label: 'Top 20' },
  { value: 'top1000', label: 'Top 1,000' },
  { value: 'custom', label: 'Custom' },
];

interface Props {
  entitlement: ProStatus;
  onLocked(): void;
  onSubmit(): void;
}

/** The `range` and `ports` of the form around it. */
export const PortRangeFields = observer(function PortRangeFields(props: Props) {
  const { entitlement, onLocked, onSubmit } = props;
  const { control } = useFormContext<{ range: PortRange; ports: string }>();
  const range = useController({ control, name: 'range' }).field;
  const ports = useController({ control, name: 'ports', defaultValue: '' });
  const choices = RANGES.map(choice =>
    isLocked(choice.value, entitlement)
      ? { ...choice, label: `${choice.label} (Pro)`, icon: Lock }
      : choice,
  );
  return (
    <>
      <View>
        <FieldLabel>Ports to scan</FieldLabel>
        <Chips
          scrolls
          label="Ports to scan"
          choices={choices}
          value={range.value}
          onChange={chosen => (isLocked(chosen, entitlement) ? onLocked() : range.onChange(chosen))}
        />
      </View>
      {range.value === 'custom' && (
        <Field
          ref={ports.field.ref}
          label="Ports"
          placeholder="22, 80, 8000-8100"
          hint="Ports and ranges, up to 10,000 in one scan."
          value={ports.field.value}
          error={ports.fieldState.error?.message}
          mono
          keyboardType="numbers-and-punctuation"
          returnKeyType="go"
          onChangeText={ports.field.onChange}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
});
