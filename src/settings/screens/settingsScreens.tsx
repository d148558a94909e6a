import type { NetworkStore } from '../../net/NetworkStore';
import type { ScreenTable } from '../../ui/ScreenTable';
import { OnboardingScreen } from './OnboardingScreen';
import { SettingsScreen, type SettingsProps } from './SettingsScreen';

export function settingsScreens(
  app: SettingsProps & { network: NetworkStore },
): ScreenTable<'Onboarding' | 'Settings'> {
  return {
    Onboarding: {
      title: 'Welcome',
      render: () => <OnboardingScreen network={app.network} settings={app.settings} />,
    },
    Settings: { title: 'Settings', render: () => <SettingsScreen {...app} /> },
  };
}
