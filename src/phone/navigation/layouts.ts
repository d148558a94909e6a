import type { Layout, LayoutComponent, Options } from 'react-native-navigation';
import type { RouteName, RouteParams, TabName } from '../../platform/routes';
import { TABS } from '../../ui/bars';
import { closeButton, settingsButton } from './barOptions';

export const TABS_ID = 'Tabs';

export function stackId(tab: TabName): string {
  return `${tab}Stack`;
}

export function screenLayout(
  name: RouteName,
  params: RouteParams[RouteName],
  options?: Options,
): { component: LayoutComponent } {
  return { component: { name, passProps: { params }, options } };
}

/** A modal leaves only by its Close button or Android's back button, so that it can ask first. */
export function modalLayout(name: RouteName, params: RouteParams[RouteName]): Layout {
  const options: Options = {
    topBar: { leftButtons: [closeButton()] },
    modal: { swipeToDismiss: false },
    hardwareBackButton: { dismissModalOnPress: false },
  };
  return { stack: { children: [screenLayout(name, params, options)] } };
}

export function onboardingLayout(): Layout {
  return { stack: { children: [screenLayout('Onboarding', {}, { topBar: { visible: false } })] } };
}

export function tabsLayout(): Layout {
  const children = TABS.map(({ name, icon }) => {
    const { component } = screenLayout(name, {}, { topBar: { rightButtons: [settingsButton()] } });
    return {
      stack: {
        id: stackId(name),
        children: [{ component: { ...component, id: name } }],
        options: { bottomTab: { text: name, icon, testID: `${name}Tab` } },
      },
    };
  });
  return { bottomTabs: { id: TABS_ID, children } };
}
