import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { explainRefusal } from '../Outcome';
import type { Vault } from '../Vault';
import type { Change } from './useChange';

interface Props {
  change: Change;
  vault: Vault;
}

/** Says why the last change failed, if it did. */
export function RefusalNotice({ change, vault }: Props): ReactElement | null {
  const { refusal } = change;
  if (!refusal) return null;
  const { message, detail } = explainRefusal(refusal);
  return (
    <Notice kind="error" title={message} detail={detail}>
      {refusal.kind === 'noPasscode' && vault.locked && (
        <Button label="Turn off the lock" onPress={() => change.run(vault.setLocked(false))} />
      )}
    </Notice>
  );
}
