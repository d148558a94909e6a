import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field } from './Field';
import { SecretField } from './SecretField';

interface Props<Fields extends FieldValues, Draft> extends ComponentProps<typeof Field> {
  control: Control<Fields, unknown, Draft>;
  name: FieldPathByValue<Fields, string>;
  secret?: boolean;
}

export function FormField<Fields extends FieldValues, Draft>(
  props: Props<Fields, Draft>,
): ReactElement {
  const { control, name, secret, onChangeText, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const Input = secret ? SecretField : Field;
  return (
    <Input
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={onChangeText ?? field.onChange}
      {...rest}
    />
  );
}
