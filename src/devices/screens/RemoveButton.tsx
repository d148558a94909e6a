import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useScreen } from '../../ui/ScreenContext';
import { titleOf, type Device } from '../Device';
import type { DeviceEditor } from '../DeviceEditor';

interface Props {
  editor: DeviceEditor;
  device: Device;
}

export function RemoveButton({ editor, device }: Props): ReactElement {
  const { dialogs, navigation } = useScreen();

  async function remove(): Promise<void> {
    const agreed = await dialogs.confirm({
      title: `Remove ${titleOf(device)}?`,
      message: 'Its name, ports and activity are deleted. A scan that finds it lists it as new.',
      action: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    navigation.close();
    await editor.remove(device.id);
  }

  return <Button kind="danger" label="Remove device" onPress={remove} />;
}
