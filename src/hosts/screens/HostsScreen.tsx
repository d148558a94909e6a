import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import type { Hosts } from '../createHosts';
import { HostList } from './HostList';
import { SshOffer } from './SshOffer';

interface Props {
  hosts: Hosts;
  onConnect(hostId: string): void;
  header?: ReactNode;
  /** The hosts that have a connected session. */
  liveHostIds?: readonly string[];
}

export const HostsScreen = observer(function HostsScreen(props: Props) {
  const { hosts, onConnect, header, liveHostIds = [] } = props;
  const { navigation } = useScreen();
  const hasHosts = hosts.saved.all.length > 0;
  const openPaywall = (): void => navigation.open('Paywall', { feature: 'ssh' });
  const addHost = (): void => navigation.open('HostEditor', {});

  if (hosts.saved.readOnly) {
    return (
      <Screen>
        <SshOffer onAccept={openPaywall} />
        {hasHosts && <HostList hosts={hosts} liveHostIds={[]} onConnect={openPaywall} />}
      </Screen>
    );
  }
  return (
    <Screen footer={<Button kind="primary" icon={Plus} label="Add host" onPress={addHost} />}>
      {header}
      {hasHosts ? (
        <HostList hosts={hosts} liveHostIds={liveHostIds} onConnect={onConnect} />
      ) : (
        <EmptyState
          icon={Server}
          title="No hosts yet."
          detail="Add one here, or open a device from a scan and tap Connect via SSH."
        />
      )}
    </Screen>
  );
});
