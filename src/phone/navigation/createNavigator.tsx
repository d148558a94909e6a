import { useEffect, useState, type ReactElement } from 'react';
import { Navigation, type NavigationFunctionComponent } from 'react-native-navigation';
import type { Navigator, RegisteredScreen, ScreenProps } from '../../platform/Navigator';
import type { RouteName } from '../../platform/routes';
import { defaultOptions } from './barOptions';
import { onboardingLayout, tabsLayout } from './layouts';
import { ScreenNavigation } from './ScreenNavigation';

type NativeScreen = NavigationFunctionComponent<Pick<ScreenProps, 'params'>>;

export function createNavigator(): Navigator {
  return {
    register(screens) {
      for (const [name, screen] of screens) {
        Navigation.registerComponent(name, () => nativeScreen(name, screen, screens));
      }
    },
    onLaunch(listener) {
      Navigation.events().registerAppLaunchedListener(listener);
    },
    setRoot(root) {
      Navigation.setDefaultOptions(defaultOptions());
      void Navigation.setRoot({ root: root === 'tabs' ? tabsLayout() : onboardingLayout() });
    },
  };
}

function nativeScreen(
  name: RouteName,
  { title, Component }: RegisteredScreen,
  screens: Map<RouteName, RegisteredScreen>,
): NativeScreen {
  const Screen: NativeScreen = ({ componentId, params }): ReactElement => {
    const [navigation] = useState(() => new ScreenNavigation(componentId, name, screens));
    useEffect(() => navigation.listen(), [navigation]);
    return <Component navigation={navigation} params={params} />;
  };
  Screen.options = { topBar: { title: { text: title } } };
  return Screen;
}
