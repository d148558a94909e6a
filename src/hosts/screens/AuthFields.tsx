import KeyRound from 'lucide-react-native/icons/key-round';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import { observer } from 'mobx-react-lite';
import { useController } from 'react-hook-form';
import { Chips } from '../../ui/Chips';
import { Notice } from '../../ui/Notice';
import type { Hosts } from '../createHosts';
import { KeyChoice } from './KeyChoice';
import { PasswordFields } from './PasswordFields';
import { PublicKey } from './PublicKey';
import type { HostForm } from './useHostForm';

const AUTH_TYPES = [
  { value: 'password', label: 'With a password', icon: RectangleEllipsis },
  { value: 'key', label: 'With a key', icon: KeyRound },
] as const;

interface Props {
  hosts: Hosts;
  form: HostForm;
}

export const AuthFields = observer(function AuthFields({ hosts, form }: Props) {
  const { control } = form;
  const { field: authType } = useController({ control, name: 'authType' });
  const { field: keyId, fieldState } = useController({ control, name: 'keyId' });
  const chosenKey = hosts.keys.find(keyId.value);
  const keyError = fieldState.error?.message;
  return (
    <>
      <Chips
        label="Log in"
        choices={AUTH_TYPES}
        value={authType.value}
        onChange={authType.onChange}
      />
      {authType.value === 'password' ? (
        <PasswordFields form={form} />
      ) : (
        <>
          {keyError !== undefined && <Notice kind="error" title={keyError} />}
          <KeyChoice hosts={hosts} keyId={keyId.value} onChoose={keyId.onChange} />
          {chosenKey && <PublicKey sshKey={chosenKey} />}
        </>
      )}
    </>
  );
});
