import { Platform } from 'react-native';
import type { Color, Options, OptionsTopBarButton } from 'react-native-navigation';
import { CLOSE_ICON, SETTINGS_ICON } from '../../ui/bars';
import { DARK, LIGHT, type Colors } from '../../ui/colors';

function themed(name: keyof Colors): Color {
  return { light: LIGHT[name], dark: DARK[name] };
}

function barButton(label: string, icon: number): OptionsTopBarButton {
  return { id: label, testID: label, accessibilityLabel: label, icon, color: themed('accent') };
}

export const settingsButton = (): OptionsTopBarButton => barButton('Settings', SETTINGS_ICON);
export const closeButton = (): OptionsTopBarButton => barButton('Close', CLOSE_ICON);

export function defaultOptions(): Options {
  return {
    layout: { backgroundColor: themed('ground'), componentBackgroundColor: themed('ground') },
    statusBar: { backgroundColor: themed('ground') },
    navigationBar: { backgroundColor: themed('ground') },
    hardwareBackButton: { bottomTabsOnPress: 'first' },
    topBar: {
      background: { color: themed('ground') },
      title: { color: themed('text'), fontWeight: 'bold' },
      backButton: { color: themed('accent'), displayMode: 'minimal', testID: 'Back' },
      elevation: 0,
      noBorder: true,
    },
    bottomTabs: {
      backgroundColor: themed('ground'),
      titleDisplayMode: 'alwaysShow',
      // On iOS every screen reaches the window's bottom, from which the keyboard is measured.
      drawBehind: Platform.OS === 'ios',
    },
    bottomTab: {
      iconColor: themed('muted'),
      textColor: themed('muted'),
      selectedIconColor: themed('accent'),
      selectedTextColor: themed('accent'),
    },
  };
}

export function fullScreenOptions(fullScreen: boolean, darkMode: boolean): Options {
  const ground = fullScreen ? DARK.ground : themed('ground');
  return {
    layout: { componentBackgroundColor: ground },
    // Without the tabs, Android would leave room for its navigation bar twice.
    navigationBar: { drawBehind: fullScreen, backgroundColor: ground },
    topBar: { visible: !fullScreen, animate: false },
    bottomTabs: { visible: !fullScreen, animate: false },
    statusBar: {
      backgroundColor: ground,
      style: fullScreen || darkMode ? 'light' : 'dark',
    },
  };
}
