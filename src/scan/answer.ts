import type { PortState } from 'lanterm-engine/client/Engine';

// An answer is a short text that is equal for addresses which answer alike.

export const ECHO_ANSWER = 'echo';

/** Such as `22/open` or `80/closed`. A filtered port gives none. */
export function portAnswer(port: number, state: PortState): string | undefined {
  return state === 'filtered' ? undefined : `${port}/${state}`;
}
