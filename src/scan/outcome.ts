import { EngineError, type ErrorKind } from 'lanterm-engine/client/EngineError';

/** A failure of the phone itself, which says nothing about any device. */
export type FailureCause = 'networkDown' | 'notPermitted' | 'outOfSockets' | 'internal';

export type Interruption = { status: 'stopped' } | { status: 'failed'; cause: FailureCause };
export type Outcome = { status: 'completed' } | Interruption;

export const FAILURE_TEXTS: Record<FailureCause, string> = {
  networkDown: 'The network connection was lost. Reconnect and try again.',
  notPermitted: 'The phone does not let Lanterm use the local network. Allow it in Settings.',
  outOfSockets: 'The phone cannot open more connections. Wait a moment and try again.',
  internal: 'Something went wrong inside Lanterm. Try again.',
};

const CAUSES: Partial<Record<ErrorKind, FailureCause>> = {
  networkDown: 'networkDown',
  noLocalNetwork: 'networkDown',
  notPermitted: 'notPermitted',
  noDescriptors: 'outOfSockets',
  noBuffers: 'outOfSockets',
};

export function errorKind(error: unknown): ErrorKind {
  return error instanceof EngineError ? error.kind : 'internal';
}

export function failureCause(error: unknown): FailureCause {
  return CAUSES[errorKind(error)] ?? 'internal';
}
