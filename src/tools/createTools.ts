import type { Platform } from '../platform/Platform';

export interface Tools {
  dispose(): void;
}

export function createTools(deps: Pick<Platform, 'appState'> & { devices: unknown }): Tools {
  return { dispose: deps.appState.onChange(() => undefined) };
}
