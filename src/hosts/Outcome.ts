import type { SecretFailure } from '../platform/Secrets';

/** Why a change was not made. Everything is then as it was before. */
export type Refusal = SecretFailure | { kind: 'needsPro' } | { kind: 'notSaved' };

export type Outcome<T = undefined> = { kind: 'done'; value: T } | Refusal;

export const DONE: Outcome = { kind: 'done', value: undefined };

export interface Explanation {
  message: string;
  detail: string;
}

export function explainRefusal(refusal: Refusal): Explanation {
  switch (refusal.kind) {
    case 'cancelled':
      return { message: 'Not unlocked.', detail: 'Try again, and unlock when your phone asks.' };
    case 'noPasscode':
      return {
        message: 'This phone has no passcode.',
        detail:
          "The biometric lock needs one. Set a passcode, or turn the lock off in Lanterm's settings.",
      };
    case 'failed':
      return { message: 'The keychain could not be used.', detail: refusal.message };
    case 'needsPro':
      return { message: 'SSH is part of Pro.', detail: 'Your hosts and keys are kept.' };
    case 'notSaved':
      return { message: 'That could not be saved.', detail: 'Nothing has changed. Try again.' };
  }
}
