import type { Hosts } from '../../hosts/createHosts';
import type { ScreenTable } from '../../ui/ScreenTable';
import type { Logins } from '../createLogins';
import { InstallKeyScreen } from './InstallKeyScreen';

interface Stores {
  hosts: Hosts;
  logins: Logins;
}

export function loginScreens({ hosts, logins }: Stores): ScreenTable<'InstallKey'> {
  return {
    InstallKey: {
      title: 'Install a key',
      render: ({ hostId }) => <InstallKeyScreen hosts={hosts} logins={logins} hostId={hostId} />,
    },
  };
}
