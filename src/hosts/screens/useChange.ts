import { useState } from 'react';
import { useScreen } from '../../ui/ScreenContext';
import type { Outcome, Refusal } from '../Outcome';

type Pending<T> = Outcome<T> | Promise<Outcome<T>>;

export interface Change {
  busy: boolean;
  /** Why the last change failed, if the user needs to be told. */
  refusal: Refusal | undefined;
  run<T>(change: Pending<T>, onDone?: (value: T) => void): Promise<void>;
}

/** Follows a change to hosts, keys or the lock. One that needs Pro leads to the paywall. */
export function useChange(): Change {
  const { navigation } = useScreen();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();

  async function run<T>(change: Pending<T>, onDone?: (value: T) => void): Promise<void> {
    setBusy(true);
    setRefusal(undefined);
    const outcome = await change;
    setBusy(false);
    if (outcome.kind === 'done') onDone?.(outcome.value);
    else if (outcome.kind === 'needsPro') navigation.open('Paywall', { feature: 'ssh' });
    else if (outcome.kind !== 'cancelled') setRefusal(outcome);
  }

  return { busy, refusal, run };
}
