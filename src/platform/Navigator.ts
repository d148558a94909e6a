import type { ComponentType } from 'react';
import type { Cancel } from './Cancel';
import type { RouteName, RouteParams, TabName } from './routes';

/** How one screen moves. The object stays the same for as long as the screen lives. */
export interface Navigation {
  open<Name extends RouteName>(name: Name, params: RouteParams[Name]): void;
  /** Leaves this screen without asking its guard. */
  close(): void;
  /** Shows the first screen of a tab. */
  showTab(tab: TabName): void;
  /** Hides or shows the top bar and the tabs. Full screen is always dark. */
  setFullScreen(fullScreen: boolean): void;
  /** On a modal, Close and Android's back button go ahead only when `mayLeave` agrees. */
  guardLeaving(mayLeave: () => Promise<boolean>): Cancel;
}

export interface ScreenProps {
  navigation: Navigation;
  params: RouteParams[RouteName];
}

export interface RegisteredScreen {
  title: string;
  /** A modal is a task that the user finishes or gives up. */
  presentation: 'push' | 'modal';
  Component: ComponentType<ScreenProps>;
}

export type Root = 'onboarding' | 'tabs';

export interface Navigator {
  register(screens: Map<RouteName, RegisteredScreen>): void;
  /** Android asks for a root again whenever it recreates the app's window. */
  onLaunch(listener: () => void): void;
  /** `tabs` are the four tabs, each with Settings in its top bar. */
  setRoot(root: Root): void;
}
