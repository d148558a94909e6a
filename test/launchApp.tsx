import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Navigation } from 'react-native-navigation';
import { ApplicationMock, mockNativeComponents } from 'react-native-navigation/Mock';
import { startApp } from '../src/app/startApp';
import { createNavigator } from '../src/phone/navigation/createNavigator';
import { SettingsStore } from '../src/settings/SettingsStore';
import { Records } from '../src/storage/Records';
import { fakePlatform } from './fakes/fakePlatform';
import { FakeTerminalView } from './fakes/FakeTerminalView';

let runningApp;

function quitApp() {
  cleanup();
  runningApp?.dispose();
  runningApp = undefined;
}

afterEach(quitApp);

/**
 * Starts the whole app on its real screens and navigation, and on fakes but for the parts of the
 * platform given. To restart the app, launch it again with the `platform` that this returns.
 */
export async function launchApp({ pro = false, firstLaunch = false, ...parts } = {}) {
  quitApp();
  mockNativeComponents();
  const terminalView = new FakeTerminalView();
  const platform = {
    ...fakePlatform(parts),
    navigator: createNavigator(),
    TerminalView: terminalView.Component,
  };
  if (!firstLaunch) await skipOnboarding(platform.storage);

  // The mock keeps the last test's layout, so it is rendered only once this app has set its own.
  const rootIsSet = nextCommand('setRoot');
  runningApp = startApp(platform);
  await rootIsSet;
  if (pro) platform.purchases.grantPro();
  render(<ApplicationMock entryPoint={() => undefined} />);
  await act(async () => screen.getByTestId('Application'));
  return { app: runningApp, platform, terminalView };
}

async function skipOnboarding(storage) {
  const settings = new SettingsStore(new Records(storage));
  await settings.load();
  await settings.update({ onboarded: true });
}

function nextCommand(wanted) {
  return new Promise(resolve => {
    const subscription = Navigation.events().registerCommandListener(name => {
      if (name === wanted) resolve(subscription.remove());
    });
  });
}
