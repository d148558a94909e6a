import type { Platform } from '../platform/Platform';

export interface Devices {
  dispose(): void;
}

export function createDevices(deps: Pick<Platform, 'appState'> & { history: unknown }): Devices {
  return { dispose: deps.appState.onChange(() => undefined) };
}
