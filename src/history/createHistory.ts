import type { Platform } from '../platform/Platform';

export interface History {
  dispose(): void;
}

export function createHistory(deps: Pick<Platform, 'appState'>): History {
  return { dispose: deps.appState.onChange(() => undefined) };
}
