import { useMemo, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { RegisteredScreen, ScreenProps } from '../platform/Navigator';
import type { Platform } from '../platform/Platform';
import type { RouteName } from '../platform/routes';
import { ScreenContext, type ScreenServices } from '../ui/ScreenContext';
import type { ScreenEntry } from '../ui/ScreenTable';
import type { App } from './createApp';
import { screenTable } from './screenTable';
import { StorageNotice } from './StorageNotice';

/** Each native screen is a React root of its own, so each is wrapped in the providers. */
export function registeredScreens(app: App, platform: Platform): Map<RouteName, RegisteredScreen> {
  const { clipboard, dialogs, links } = platform;
  const appNotice = <StorageNotice problems={app.records.problems} />;
  const shared = { clipboard, dialogs, links, now: app.now, appNotice };
  const entries = Object.entries(screenTable(app, platform)) as [
    RouteName,
    ScreenEntry<RouteName>,
  ][];
  return new Map(entries.map(([name, entry]) => [name, withProviders(entry, shared)]));
}

function withProviders(
  entry: ScreenEntry<RouteName>,
  shared: Omit<ScreenServices, 'navigation'>,
): RegisteredScreen {
  function Component({ navigation, params }: ScreenProps): ReactElement {
    const services = useMemo(() => ({ ...shared, navigation }), [navigation]);
    return (
      <SafeAreaProvider>
        <ScreenContext value={services}>{entry.render(params)}</ScreenContext>
      </SafeAreaProvider>
    );
  }
  return { title: entry.title, presentation: entry.modal ? 'modal' : 'push', Component };
}
