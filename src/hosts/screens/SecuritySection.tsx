import { observer } from 'mobx-react-lite';
import { Row } from '../../ui/Row';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import { ToggleRow } from '../../ui/ToggleRow';
import type { Hosts } from '../createHosts';
import { RefusalNotice } from './RefusalNotice';
import { useChange } from './useChange';

export const SecuritySection = observer(function SecuritySection({ hosts }: { hosts: Hosts }) {
  const { vault } = hosts;
  const { navigation } = useScreen();
  const change = useChange();
  return (
    <>
      <Section title="SSH">
        <ToggleRow
          title="Biometric lock"
          detail="Asks for your face, fingerprint or passcode before each connection."
          value={vault.locked}
          disabled={change.busy}
          onChange={locked => change.run(vault.setLocked(locked))}
        />
        <Row title="Keys" onPress={() => navigation.open('Keys', {})} />
      </Section>
      <RefusalNotice change={change} vault={vault} />
    </>
  );
});
