import type { Platform } from '../platform/Platform';

export interface Hosts {
  dispose(): void;
}

export function createHosts(deps: Pick<Platform, 'appState'>): Hosts {
  return { dispose: deps.appState.onChange(() => undefined) };
}
