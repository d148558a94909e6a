import { useState, type ReactElement } from 'react';
import type { NetworkStore } from '../../net/NetworkStore';
import { subnetOf } from '../../net/subnet';
import { counted } from '../../text/numberText';
import { CopyButton } from '../../ui/CopyButton';
import { Field } from '../../ui/Field';
import { LampPanel } from '../../ui/LampPanel';
import { Screen } from '../../ui/Screen';
import { subnetFacts, subnetText } from '../subnet/subnetText';
import { ADD_SIZE, isUnfinished, parseSubnet, type TypedSubnet } from '../subnet/typedSubnet';
import { CATALOGUE } from './catalogue';
import { Facts } from './Facts';
import { PrefixStepper } from './PrefixStepper';

export function SubnetCalculatorScreen({ network }: { network: NetworkStore }): ReactElement {
  const [typed, setTyped] = useState(() => (network.link ? cidrText(network.link.ipv4) : ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parseSubnet(typed);
  const isWrong = !parsed.ok && (isSubmitted || !isUnfinished(typed));

  function change(text: string): void {
    setTyped(text);
    setIsSubmitted(false);
  }

  return (
    <Screen>
      <Field
        label="Address with CIDR or mask"
        placeholder="192.168.1.77/26"
        value={typed}
        hint={parsed.ok ? undefined : ADD_SIZE}
        error={isWrong ? parsed.problem : undefined}
        mono
        keyboardType="numbers-and-punctuation"
        onChangeText={change}
        onSubmitEditing={() => setIsSubmitted(true)}
      />
      {parsed.ok && (
        <SubnetResult {...parsed.value} onChange={changed => setTyped(cidrText(changed))} />
      )}
    </Screen>
  );
}

interface ResultProps extends TypedSubnet {
  onChange(changed: TypedSubnet): void;
}

function SubnetResult({ address, prefixLength, onChange }: ResultProps): ReactElement {
  const subnet = subnetOf(address, prefixLength);
  return (
    <>
      <LampPanel
        large
        icon={CATALOGUE.SubnetCalculator.icon}
        lit
        title={counted(subnet.usableCount, 'host')}
        subject={subnet.cidr}
      >
        <PrefixStepper
          prefixLength={prefixLength}
          onChange={length => onChange({ address, prefixLength: length })}
        />
      </LampPanel>
      <Facts facts={subnetFacts(subnet)} />
      <CopyButton text={subnetText(subnet)} />
    </>
  );
}

function cidrText({ address, prefixLength }: TypedSubnet): string {
  return `${address}/${prefixLength}`;
}
