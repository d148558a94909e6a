import { useState, type ReactElement } from 'react';
import type { NetworkStore } from '../../net/NetworkStore';
import { subnetOf } from '../../net/subnet';
import { CopyButton } from '../../ui/CopyButton';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { counted } from '../numberText';
import { subnetFacts, subnetText } from '../subnet/subnetText';
import { isUnfinished, parseSubnet, type TypedSubnet } from '../subnet/typedSubnet';
import { CATALOGUE } from './catalogue';
import { Facts } from './Facts';
import { PrefixStepper } from './PrefixStepper';
import { Verdict } from './Verdict';

export function SubnetCalculatorScreen({ network }: { network: NetworkStore }): ReactElement {
  const [typed, setTyped] = useState(() => (network.link ? cidrText(network.link.ipv4) : ''));
  const parsed = parseSubnet(typed);
  const problem = parsed.ok ? undefined : parsed.problem;
  return (
    <Screen>
      <Field
        label="Address with CIDR or mask"
        placeholder="192.168.1.77/26"
        value={typed}
        hint={problem}
        error={isUnfinished(typed) ? undefined : problem}
        mono
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={setTyped}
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
      <Verdict
        icon={CATALOGUE.SubnetCalculator.icon}
        lit
        title={counted(subnet.usableCount, 'host')}
        subject={subnet.cidr}
      >
        <PrefixStepper
          prefixLength={prefixLength}
          onChange={length => onChange({ address, prefixLength: length })}
        />
      </Verdict>
      <Facts facts={subnetFacts(subnet)} />
      <CopyButton text={subnetText(subnet)} />
    </>
  );
}

function cidrText({ address, prefixLength }: TypedSubnet): string {
  return `${address}/${prefixLength}`;
}
