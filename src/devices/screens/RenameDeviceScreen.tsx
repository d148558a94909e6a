import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import type { Devices } from '../createDevices';
import { titleOf } from '../Device';
import { MAX_NAME_LENGTH, type RenameResult } from '../DeviceEditor';

const ERRORS: Partial<Record<RenameResult, string>> = {
  tooLong: `A name can have at most ${MAX_NAME_LENGTH} characters.`,
  notSaved: 'The name could not be saved.',
};

interface Props {
  devices: Devices;
  deviceId: string;
}

export function RenameDeviceScreen({ devices, deviceId }: Props): ReactElement {
  const { navigation } = useScreen();
  const [device] = useState(() => devices.list.find(deviceId));
  const savedName = device?.customName ?? '';
  const [name, setName] = useState(savedName);
  const [error, setError] = useState<string>();
  useDiscardGuard(name !== savedName);

  async function save(): Promise<void> {
    const result = await devices.editor.rename(deviceId, name);
    setError(ERRORS[result]);
    if (result === 'renamed') navigation.close();
    if (result === 'needsPro') navigation.open('Paywall', { feature: 'rename' });
  }

  return (
    <Screen footer={<Button kind="primary" label="Save" onPress={save} />}>
      <Field
        label="Name"
        hint="Leave it empty to use the name that the device gives itself."
        placeholder={device && titleOf({ ...device, customName: undefined })}
        error={error}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        autoCapitalize="sentences"
        autoFocus
        keyboardType="default"
      />
    </Screen>
  );
}
