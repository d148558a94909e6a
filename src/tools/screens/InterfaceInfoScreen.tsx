import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { linkName } from '../../net/link';
import type { NetworkStore } from '../../net/NetworkStore';
import { CopyButton } from '../../ui/CopyButton';
import { LampPanel } from '../../ui/LampPanel';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { interfaceFacts, interfacesText, interfaceTitle } from '../interfaces/interfaceText';
import { CATALOGUE } from './catalogue';
import { Facts } from './Facts';

interface Props {
  network: NetworkStore;
}

export const InterfaceInfoScreen = observer(function InterfaceInfoScreen({ network }: Props) {
  const { link } = network;
  const others = network.interfaces.filter(({ name }) => name !== link?.name);
  const interfaces = link ? [link, ...others] : others;
  return (
    <Screen>
      {link ? (
        <LampPanel
          large
          icon={CATALOGUE.InterfaceInfo.icon}
          lit
          title={linkName(link)}
          subject={link.ipv4.address}
        />
      ) : (
        <Notice
          icon={WifiOff}
          title="Not on Wi-Fi."
          detail="Connect to a network, and its details appear here."
        />
      )}
      {interfaces.map(each => (
        <Facts key={each.name} title={interfaceTitle(each)} facts={interfaceFacts(each)} />
      ))}
      {interfaces.length > 0 && <CopyButton text={interfacesText(interfaces)} />}
    </Screen>
  );
});
