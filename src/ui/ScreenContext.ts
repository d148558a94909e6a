import { createContext, useContext, type ReactNode } from 'react';
import type { Navigation } from '../platform/Navigator';
import type { Platform } from '../platform/Platform';
import type { Now } from '../time/Now';

/** What every screen is given, whichever feature it belongs to. */
export interface ScreenServices extends Pick<Platform, 'clipboard' | 'dialogs' | 'links'> {
  navigation: Navigation;
  now: Now;
  /** News for the user that concerns no one screen. `ScreenFrame` shows it. */
  appNotice: ReactNode;
}

export const ScreenContext = createContext<ScreenServices | undefined>(undefined);

export function useScreen(): ScreenServices {
  const services = useContext(ScreenContext);
  if (!services) throw new Error('useScreen works only inside a registered screen.');
  return services;
}
