import type { NetworkStore } from '../../net/NetworkStore';
import type { ScreenTable } from '../../ui/ScreenTable';
import type { SettingsStore } from '../SettingsStore';
import { OnboardingScreen } from './OnboardingScreen';

interface Stores {
  network: NetworkStore;
  settings: SettingsStore;
}

export function settingsScreens({ network, settings }: Stores): ScreenTable<'Onboarding'> {
  return {
    Onboarding: {
      title: 'Welcome',
      render: () => <OnboardingScreen network={network} settings={settings} />,
    },
  };
}
