import type { ReactElement } from 'react';
import { Fact } from '../../ui/Fact';
import { Section } from '../../ui/Section';
import type { FactLine } from '../facts';

interface Props {
  facts: FactLine[];
  title?: string;
  footer?: string;
}

export function Facts({ facts, ...section }: Props): ReactElement {
  return (
    <Section {...section}>
      {facts.map(fact => (
        <Fact key={fact.label} {...fact} mono />
      ))}
    </Section>
  );
}
