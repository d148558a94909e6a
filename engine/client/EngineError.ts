import type { ErrorKind } from './generated/messages';

export type { ErrorKind };

/** The kinds are grouped and explained in `engine/src/error.rs`. */
export class EngineError extends Error {
  override readonly name = 'EngineError';

  constructor(
    readonly kind: ErrorKind,
    message: string = kind,
    /** With `noCommonAlgorithm`, the algorithms that the server offers instead. */
    readonly offered: string[] = [],
  ) {
    super(message);
  }
}

export function isEngineError(error: unknown, ...kinds: ErrorKind[]): error is EngineError {
  return error instanceof EngineError && kinds.includes(error.kind);
}
