import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { AS_TYPED, type HostForm } from './useHostForm';

export function PasswordFields({ form }: { form: HostForm }): ReactElement {
  const { control } = form;
  const keepsPassword = useWatch({ control, name: 'keepsPassword' });
  return (
    <>
      <FormField
        control={control}
        name="password"
        label="Password"
        secret
        placeholder={keepsPassword ? 'Saved' : 'Ask each time'}
        hint={
          keepsPassword ? 'Type a new one to replace it.' : "Kept in this phone's keychain only."
        }
      />
      {keepsPassword && (
        <Button
          kind="quiet"
          label="Forget the saved password"
          onPress={() => form.setValue('keepsPassword', false, AS_TYPED)}
        />
      )}
    </>
  );
}
