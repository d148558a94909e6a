import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { dateTimeText } from '../../time/timeText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { networkName, type Network } from '../networks/Network';
import type { NetworkQuestion } from '../scanning/Scanner';

const DOUBTS: Record<NetworkQuestion['doubt'], string> = {
  otherSsid: 'It has the addresses of a network that you scanned before, but another Wi-Fi name.',
  noKnownDevice: 'It has the addresses of a network that you scanned before, but other devices.',
};

interface Props {
  question: NetworkQuestion;
  onAnswer(choice: Network | 'another'): void;
}

export function SameNetworkQuestion({ question, onAnswer }: Props): ReactElement {
  return (
    <Notice
      icon={CircleQuestionMark}
      title="Is this the same network?"
      detail={`${DOUBTS[question.doubt]} A different network gets a list of its own.`}
    >
      <Section>
        {question.lookalikes.map(network => (
          <Row
            key={network.id}
            title={`Same as ${networkName(network)}`}
            detail={network.lastScanAt && `Scanned ${dateTimeText(network.lastScanAt)}`}
            onPress={() => onAnswer(network)}
          />
        ))}
      </Section>
      <Button kind="primary" label="A different network" onPress={() => onAnswer('another')} />
    </Notice>
  );
}
