import type { Platform } from '../platform/Platform';

export interface Logins {
  dispose(): void;
}

export function createLogins(deps: Pick<Platform, 'appState'> & { hosts: unknown }): Logins {
  return { dispose: deps.appState.onChange(() => undefined) };
}
