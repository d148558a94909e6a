import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useScreen } from '../../ui/ScreenContext';
import type { QuestionOf } from '../Question';
import { Fingerprint } from './Fingerprint';

interface Props {
  question: QuestionOf<'hostKeyChanged'>;
}

export function ChangedKeyWarning({ question }: Props): ReactElement {
  const { dialogs } = useScreen();

  async function replace(): Promise<void> {
    const agreed = await dialogs.confirm({
      title: 'Replace the host key?',
      message:
        'Do this only if you know why it changed. If this is not your server, it can read your password and all that you type.',
      action: 'Replace',
      destructive: true,
    });
    if (agreed) question.answer(true);
  }

  return (
    <Notice
      kind="error"
      icon={ShieldAlert}
      title="The host key has changed."
      detail="The connection is blocked. Either the server was reinstalled, or another machine is answering in its place."
    >
      <Fingerprint label="The key you trusted" hostKey={question.trustedKey} />
      <Fingerprint label="The key it shows now" hostKey={question.hostKey} />
      <Button kind="primary" label="Keep it blocked" onPress={() => question.answer(false)} />
      <Button kind="danger" label="Replace the key" onPress={replace} />
    </Notice>
  );
}
