import { EngineError } from './EngineError';
import type { Failure, Request } from './generated/messages';

/** Carries one JSON request to the crate and gives its JSON response. */
export type Call = (request: string) => Promise<string>;

export type Send = <Answer = void>(request: Request) => Promise<Answer>;

export function sendThrough(call: Call): Send {
  return async <Answer>(request: Request) => {
    const response: { ok: unknown } | { error: Failure } = JSON.parse(
      await call(JSON.stringify(request)),
    );
    if ('error' in response) {
      const { kind, message, offered } = response.error;
      throw new EngineError(kind, message, offered);
    }
    return (response.ok ?? undefined) as Answer;
  };
}

/** For a request to close something, which has its wish if a reset or a stop came first. */
export function ignoreClosed(error: unknown): void {
  if (!(error instanceof EngineError && error.kind === 'closed')) throw error;
}
