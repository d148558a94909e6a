import { Appearance, Keyboard } from 'react-native';
import { Navigation as Native } from 'react-native-navigation';
import type { Cancel } from '../../platform/Cancel';
import type { Navigation, RegisteredScreen } from '../../platform/Navigator';
import type { RouteName, RouteParams, TabName } from '../../platform/routes';
import { closeButton, fullScreenOptions, settingsButton } from './barOptions';
import { modalLayout, screenLayout, stackId, TABS_ID } from './layouts';

const ANDROID_BACK_BUTTON = 'RNN.hardwareBackButton';

/** The moves of one screen, on react-native-navigation. */
export class ScreenNavigation implements Navigation {
  private mayLeave: (() => Promise<boolean>) | undefined = undefined;
  private opening = false;
  private closed = false;
  private fullScreen: boolean | undefined = undefined;

  constructor(
    private readonly componentId: string,
    private readonly name: RouteName,
    private readonly screens: Map<RouteName, RegisteredScreen>,
  ) {}

  open<Name extends RouteName>(name: Name, params: RouteParams[Name]): void {
    // A second tap during the transition would open the screen twice.
    if (this.opening) return;
    this.opening = true;
    // Android would leave this screen's keyboard over the next one, here and on closing.
    Keyboard.dismiss();
    const transition = this.isModal(name)
      ? Native.showModal(modalLayout(name, params))
      : Native.push(this.componentId, screenLayout(name, params));
    void transition.finally(() => (this.opening = false));
  }

  close(): void {
    if (this.closed) return;
    this.closed = true;
    Keyboard.dismiss();
    if (this.isModal(this.name)) void Native.dismissModal(this.componentId);
    else void Native.pop(this.componentId);
  }

  showTab(tab: TabName): void {
    void Native.popToRoot(tab);
    Native.mergeOptions(TABS_ID, { bottomTabs: { currentTabId: stackId(tab) } });
  }

  setFullScreen(fullScreen: boolean): void {
    this.fullScreen = fullScreen;
    const darkMode = Appearance.getColorScheme() === 'dark';
    Native.mergeOptions(this.componentId, fullScreenOptions(fullScreen, darkMode));
  }

  guardLeaving(mayLeave: () => Promise<boolean>): Cancel {
    this.mayLeave = mayLeave;
    return () => (this.mayLeave = undefined);
  }

  listen(): Cancel {
    const buttons = Native.events().registerNavigationButtonPressedListener(event => {
      if (event.componentId === this.componentId) void this.onButton(event.buttonId);
    });
    // Once it has been set, the status bar's style no longer follows dark mode by itself.
    const appearance = Appearance.addChangeListener(() => {
      if (this.fullScreen !== undefined) this.setFullScreen(this.fullScreen);
    });
    return () => {
      buttons.remove();
      appearance.remove();
    };
  }

  private async onButton(buttonId: string): Promise<void> {
    if (buttonId === settingsButton().id) this.open('Settings', {});
    if (buttonId === closeButton().id || buttonId === ANDROID_BACK_BUTTON) {
      if (!this.mayLeave || (await this.mayLeave())) this.close();
    }
  }

  private isModal(name: RouteName): boolean {
    return this.screens.get(name)?.presentation === 'modal';
  }
}
