import type { ReactElement, ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import type { PurchaseProblem } from '../PurchaseStore';
import type { RestoreProblem } from '../RestoreStore';

type Problem = PurchaseProblem | RestoreProblem;

const WORDS: Record<Problem, { title: string; detail?: string }> = {
  unavailable: { title: 'Store unavailable, try again' },
  alreadyBought: { title: 'You have already bought Pro.', detail: 'Nothing more was charged.' },
  noBrowser: {
    title: 'The payment page did not open.',
    detail: 'Check that this phone has a web browser, then cancel and start again.',
  },
  keychainFailed: {
    title: 'The keychain is unavailable.',
    detail: 'It keeps your purchase code. Unlock your phone and try again.',
  },
  unknownCode: {
    title: 'No purchase has this code.',
    detail: 'Check each character and try again.',
  },
  ended: {
    title: 'This code has no active purchase.',
    detail: 'Its plan has ended or was refunded. Go back to choose a new one.',
  },
  holdsAnother: {
    title: 'This phone already holds another purchase.',
    detail: 'Its code is in Settings. You can use a different one once that purchase has ended.',
  },
  tooManyTries: { title: 'Too many tries.', detail: 'Wait 15 minutes and try again.' },
};

interface Props {
  problem: Problem;
  children?: ReactNode;
}

export function ProblemNotice({ problem, children }: Props): ReactElement {
  return (
    <Notice kind="error" {...WORDS[problem]}>
      {children}
    </Notice>
  );
}
