import { action, makeObservable, observable } from 'mobx';
import type { Cancel } from '../../../src/platform/Cancel';
import type { Navigation } from '../../../src/platform/Navigator';
import type { RouteName, RouteParams, TabName } from '../../../src/platform/routes';
import type { Layout, OpenScreen } from './Layout';

/** The moves of one screen. */
export class PreviewNavigation implements Navigation {
  fullScreen = false;
  private mayLeave: (() => Promise<boolean>) | undefined = undefined;

  constructor(
    private readonly layout: Layout,
    private readonly screen: OpenScreen,
  ) {
    makeObservable(this, { fullScreen: observable, setFullScreen: action });
  }

  open<Name extends RouteName>(name: Name, params: RouteParams[Name]): void {
    this.layout.open(this.screen.stack, name, params);
  }

  close(): void {
    this.layout.close(this.screen);
  }

  showTab(tab: TabName): void {
    this.layout.showFirstScreen(tab);
  }

  setFullScreen(fullScreen: boolean): void {
    this.fullScreen = fullScreen;
  }

  guardLeaving(mayLeave: () => Promise<boolean>): Cancel {
    this.mayLeave = mayLeave;
    return () => (this.mayLeave = undefined);
  }

  async closeIfAllowed(): Promise<void> {
    if (!this.mayLeave || (await this.mayLeave())) this.close();
  }
}
