import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import type { Hosts } from '../../hosts/createHosts';
import { hostAddress } from '../../hosts/Host';
import { KeyChoice } from '../../hosts/screens/KeyChoice';
import type { SshKey } from '../../hosts/SshKey';
import { Button } from '../../ui/Button';
import { LampPanel } from '../../ui/LampPanel';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { ScreenFrame } from '../../ui/ScreenFrame';
import type { Logins } from '../createLogins';
import type { Installed } from '../installKey';
import type { Login } from '../Login';
import type { NoLogin } from '../LoginResult';
import { LoginView } from './LoginView';

interface Props {
  hosts: Hosts;
  logins: Logins;
  hostId: string;
}

export const InstallKeyScreen = observer(function InstallKeyScreen(props: Props) {
  const { hosts, logins, hostId } = props;
  const { navigation } = useScreen();
  const host = hosts.saved.find(hostId);
  const [keyId, setKeyId] = useState(host?.keyId ?? hosts.keys.all[0]?.id);
  const key = hosts.keys.find(keyId);
  const [login, setLogin] = useState<Login<Installed>>();
  const [result, setResult] = useState<Installed | NoLogin>();
  // Once this screen has gone, nobody could answer the login's questions.
  useEffect(() => () => login?.cancel(), [login]);

  async function install(chosen: SshKey): Promise<void> {
    const started = logins.installKey(hostId, chosen);
    setLogin(started);
    setResult(await started.result);
    setLogin(undefined);
  }

  if (login) {
    return (
      <ScreenFrame>
        <LoginView login={login} />
      </ScreenFrame>
    );
  }

  const address = host && hostAddress(host);
  if (result?.kind === 'installed') {
    return (
      <Screen footer={<Button kind="primary" label="Done" onPress={() => navigation.close()} />}>
        <LampPanel
          lit
          icon={KeyRound}
          title="The key works."
          detail="This host logs in with it from now on. No password is saved for it."
          subject={address}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      kind="primary"
      label="Install key"
      disabled={!key}
      onPress={() => key && install(key)}
    />
  );
  return (
    <Screen footer={footer}>
      {result?.kind === 'failed' && (
        <Notice kind="error" title={result.message} detail={result.detail} />
      )}
      <LampPanel
        lit
        icon={KeyRound}
        title="Log in without a password"
        detail="Lanterm logs in once more with your password, adds the key and tries it. The host changes over only if the key works."
        subject={address}
      />
      <KeyChoice hosts={hosts} keyId={keyId} onChoose={setKeyId} />
    </Screen>
  );
});
