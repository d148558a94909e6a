import { useEffect } from 'react';
import { useScreen } from './ScreenContext';

/** Makes a modal ask before it closes on something that the user has typed. */
export function useDiscardGuard(hasChanges: boolean): void {
  const { dialogs, navigation } = useScreen();
  useEffect(() => {
    if (!hasChanges) return;
    return navigation.guardLeaving(() =>
      dialogs.confirm({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        action: 'Discard',
        destructive: true,
      }),
    );
  }, [dialogs, hasChanges, navigation]);
}
