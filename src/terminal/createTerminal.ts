import type { Platform } from '../platform/Platform';

export interface Terminal {
  dispose(): void;
}

export function createTerminal(
  deps: Pick<Platform, 'appState'> & { hosts: unknown; logins: unknown },
): Terminal {
  return { dispose: deps.appState.onChange(() => undefined) };
}
