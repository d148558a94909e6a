import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import { counted } from '../../text/numberText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Lamp } from '../../ui/Lamp';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import type { Hosts } from '../createHosts';
import { ALGORITHM_NAMES, type SshKey } from '../SshKey';
import { RefusalNotice } from './RefusalNotice';
import { useChange } from './useChange';

export const KeysScreen = observer(function KeysScreen({ hosts }: { hosts: Hosts }) {
  const { keys, saved, vault } = hosts;
  const { navigation } = useScreen();
  const generation = useChange();
  const openKey = (key: SshKey): void => navigation.open('KeyDetail', { keyId: key.id });

  function startImport(): void {
    if (saved.readOnly) navigation.open('Paywall', { feature: 'ssh' });
    else navigation.open('AddKey', {});
  }

  const footer = (
    <>
      <RefusalNotice change={generation} vault={vault} />
      <ButtonRow>
        <Button label="Import a key" onPress={startImport} />
        <Button
          kind="primary"
          label="Generate a key"
          disabled={generation.busy}
          onPress={() => generation.run(keys.generate(), openKey)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      {keys.all.length === 0 ? (
        <EmptyState
          icon={KeyRound}
          title="No keys yet."
          detail="A key logs you in without a password. Generate one, or import one that you have."
        />
      ) : (
        <Section footer="Private keys stay in this phone's keychain. They are in no backup.">
          {keys.all.map(key => (
            <Row
              key={key.id}
              title={key.name}
              detail={`${ALGORITHM_NAMES[key.algorithm]} · ${usageText(keys.hostsUsing(key).length)}`}
              leading={<Lamp icon={KeyRound} />}
              onPress={() => openKey(key)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
});

function usageText(hostCount: number): string {
  return hostCount === 0 ? 'Not in use' : counted(hostCount, 'host');
}
