import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { useScreen } from './ScreenContext';

/** Shown wherever the user meets the refused local-network permission. */
export function PermissionNotice(): ReactElement {
  const { links } = useScreen();
  return (
    <Notice
      icon={ShieldOff}
      title="Local network access is off."
      detail="Lanterm needs it to find and reach your devices. Allow it in your phone's settings."
    >
      <Button kind="primary" label="Open Settings" onPress={() => links.openSettings()} />
    </Notice>
  );
}
