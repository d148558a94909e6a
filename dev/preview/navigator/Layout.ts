import { makeAutoObservable, observableShallow } from 'mobx';
import type { RegisteredScreen, Root } from '../../../src/platform/Navigator';
import type { RouteName, RouteParams, TabName } from '../../../src/platform/routes';
import { TABS } from '../../../src/ui/bars';

/** A tab's stack has the tab's name. A modal's has a number. */
type StackId = TabName | 'Onboarding' | number;

export interface OpenScreen extends RegisteredScreen {
  id: number;
  stack: StackId;
  name: RouteName;
  params: RouteParams[RouteName];
}

/** Which screens are open, and which of them is in view. */
export class Layout {
  /** Oldest first, so the last one of a stack is its top. */
  screens: OpenScreen[] = [];
  currentTab: TabName | 'Onboarding' = 'Onboarding';
  private lastId = 0;

  constructor(private readonly registered: Map<RouteName, RegisteredScreen>) {
    makeAutoObservable<this, 'registered'>(this, { screens: observableShallow, registered: false });
  }

  get inView(): OpenScreen | undefined {
    const modal = this.screens.findLast(screen => screen.presentation === 'modal');
    return this.screens.findLast(screen => screen.stack === (modal?.stack ?? this.currentTab));
  }

  setRoot(root: Root): void {
    this.screens = [];
    this.currentTab = root === 'tabs' ? 'Devices' : 'Onboarding';
    if (root === 'tabs') TABS.forEach(({ name }) => this.open(name, name, {}));
    else this.open('Onboarding', 'Onboarding', {});
  }

  open(from: StackId, name: RouteName, params: RouteParams[RouteName]): void {
    const screen = this.registered.get(name);
    if (!screen) throw new Error(`No screen is registered as ${name}.`);
    const id = ++this.lastId;
    const stack = screen.presentation === 'modal' ? id : from;
    this.screens.push({ ...screen, id, stack, name, params });
  }

  /** A modal takes with it whatever was opened on its stack. */
  close({ id, stack, presentation }: OpenScreen): void {
    this.screens = this.screens.filter(screen =>
      presentation === 'modal' ? screen.stack !== stack : screen.id !== id,
    );
  }

  switchTo(tab: TabName): void {
    this.currentTab = tab;
  }

  showFirstScreen(tab: TabName): void {
    this.screens = this.screens.filter(screen => screen.stack !== tab || screen.name === tab);
    this.switchTo(tab);
  }
}
