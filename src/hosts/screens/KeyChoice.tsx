import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent } from 'react';
import { Icon } from '../../ui/Icon';
import { RadioMark } from '../../ui/RadioMark';
import { Row } from '../../ui/Row';
import { useScreen } from '../../ui/ScreenContext';
import { Section } from '../../ui/Section';
import type { Hosts } from '../createHosts';
import { ALGORITHM_NAMES } from '../SshKey';
import { RefusalNotice } from './RefusalNotice';
import { useChange } from './useChange';

interface Props {
  hosts: Hosts;
  keyId: string | undefined;
  onChoose(keyId: string): void;
}

/** One key among the user's. A key that is generated or imported meanwhile is chosen. */
export const KeyChoice = observer(function KeyChoice({ hosts, keyId, onChoose }: Props) {
  const { keys, vault } = hosts;
  const { navigation } = useScreen();
  const generation = useChange();

  const chooseNewKey = useEffectEvent(onChoose);
  useEffect(
    () =>
      reaction(
        () => keys.all,
        (now, before) =>
          now.filter(key => !before.includes(key)).forEach(key => chooseNewKey(key.id)),
      ),
    [keys],
  );

  return (
    <>
      <Section>
        {keys.all.map(({ id, name, algorithm }) => (
          <Row
            key={id}
            role="radio"
            aria-checked={id === keyId}
            title={name}
            detail={ALGORITHM_NAMES[algorithm]}
            leading={<RadioMark chosen={id === keyId} />}
            trailing={null}
            onPress={() => onChoose(id)}
          />
        ))}
        <Row
          title="Generate a key"
          tone="accent"
          leading={<Icon icon={Plus} tone="accent" />}
          trailing={null}
          disabled={generation.busy}
          onPress={() => generation.run(keys.generate())}
        />
        <Row
          title="Import a key"
          tone="accent"
          leading={<Icon icon={ClipboardPaste} tone="accent" />}
          onPress={() => navigation.open('AddKey', {})}
        />
      </Section>
      <RefusalNotice change={generation} vault={vault} />
    </>
  );
});
