import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import type { NetworkStore } from '../../net/NetworkStore';
import { scanRange } from '../../scan/discovery/scanRange';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import type { Devices } from '../createDevices';
import { SameNetworkQuestion } from './SameNetworkQuestion';

interface Props {
  devices: Devices;
  network: NetworkStore;
}

/** What stands in the way of a scan, and what the list should be read with. */
export const ScanNotices = observer(function ScanNotices({ devices, network }: Props) {
  const { list, monitor, scanner } = devices;
  const { state } = scanner;
  const { link } = network;
  const range = useMemo(() => link && scanRange(link), [link]);
  const hasMiddlebox = list.network !== undefined && list.network.middleboxAnswers.length > 0;
  return (
    <>
      {network.permission === 'denied' && <PermissionNotice />}
      {!link && (
        <Notice
          icon={WifiOff}
          title="Connect to Wi-Fi to scan."
          detail={
            list.isEmpty
              ? 'Lanterm scans the local network only, never mobile data or a VPN.'
              : 'Until then, this list shows the network as it was last seen.'
          }
        />
      )}
      {state.kind === 'asking' && (
        <SameNetworkQuestion
          question={state.question}
          onAnswer={choice => scanner.answer(choice)}
        />
      )}
      {state.kind === 'ended' && state.end.status === 'failed' && (
        <Notice kind="error" title="The scan did not finish." detail={state.end.problem} />
      )}
      {monitor.problem && <Notice title="Monitoring is waiting." detail={monitor.problem} />}
      {range?.partial && (
        <Notice
          title="Scans cover only part of this network."
          detail={`It is too large to scan whole, so Lanterm scans ${range.subnet.cidr}, the part around this phone.`}
        />
      )}
      {hasMiddlebox && (
        <Notice
          title="Something here answers for every address."
          detail="It is probably a firewall. Its answers do not count as devices, so a device that shows no other sign is not listed."
        />
      )}
    </>
  );
});
