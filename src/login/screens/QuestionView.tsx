import FingerprintIcon from 'lucide-react-native/icons/fingerprint-pattern';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import type { ReactElement } from 'react';
import { explainRefusal } from '../../hosts/Outcome';
import { algorithmOf } from '../../hosts/SshKey';
import { Button } from '../../ui/Button';
import { LampPanel } from '../../ui/LampPanel';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { Question, QuestionOf } from '../Question';
import { ChangedKeyWarning } from './ChangedKeyWarning';
import { Fingerprint } from './Fingerprint';
import { PromptsForm } from './PromptsForm';

export function QuestionView({ question }: { question: Question }): ReactElement {
  switch (question.kind) {
    case 'hostKeyUnknown':
      return <UnknownKey question={question} />;
    case 'hostKeyChanged':
      return <ChangedKeyWarning question={question} />;
    case 'oldAlgorithms':
      return <OldAlgorithms question={question} />;
    case 'prompts':
      return <PromptsForm key={question.id} question={question} />;
    case 'savePassword':
      return <SavePassword question={question} />;
  }
}

function UnknownKey({ question }: { question: QuestionOf<'hostKeyUnknown'> }): ReactElement {
  const keyFile = `/etc/ssh/ssh_host_${algorithmOf(question.hostKey.algorithm)}_key.pub`;
  return (
    <LampPanel
      lit
      icon={FingerprintIcon}
      title="Trust this host?"
      detail="This is your first connection to it. Lanterm will warn you if its key ever changes."
    >
      <Fingerprint label="Fingerprint" hostKey={question.hostKey} />
      <Text variant="caption" tone="muted" selectable>
        {'To check it, run this on the server:\n'}
        <Text variant="monoSmall" tone="muted">{`ssh-keygen -lf ${keyFile}`}</Text>
      </Text>
      <Button kind="primary" label="Trust and connect" onPress={() => question.answer(true)} />
      <Button kind="quiet" label="Cancel" onPress={() => question.answer(false)} />
    </LampPanel>
  );
}

function OldAlgorithms({ question }: { question: QuestionOf<'oldAlgorithms'> }): ReactElement {
  return (
    <LampPanel
      lit
      icon={Hourglass}
      title="This server has only old algorithms."
      detail="They are weaker than today's, so Lanterm leaves them off. The server offers:"
    >
      <Text variant="monoSmall" selectable>
        {question.offered.join('\n')}
      </Text>
      <Button kind="primary" label="Allow for this host" onPress={() => question.answer(true)} />
      <Button kind="quiet" label="Cancel" onPress={() => question.answer(false)} />
    </LampPanel>
  );
}

function SavePassword({ question }: { question: QuestionOf<'savePassword'> }): ReactElement {
  const problem = question.refusal && explainRefusal(question.refusal);
  return (
    <LampPanel
      lit
      icon={RectangleEllipsis}
      title="Update the saved password?"
      detail="The password that logged you in is not the one saved for this host."
    >
      {problem && <Notice kind="error" title={problem.message} detail={problem.detail} />}
      <Button kind="primary" label="Update password" onPress={() => question.answer(true)} />
      <Button kind="quiet" label="Not now" onPress={() => question.answer(false)} />
    </LampPanel>
  );
}
