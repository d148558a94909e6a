import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import type { Pro } from '../createPro';
import type { RestoreStore } from '../RestoreStore';
import { Confirmation } from './Confirmation';
import { ProblemNotice } from './ProblemNotice';

export const RestorePurchaseScreen = observer(function RestorePurchaseScreen(props: { pro: Pro }) {
  const { restore } = props.pro;
  const { state } = restore;

  // Before the first paint, which would otherwise show how the last visit ended.
  useLayoutEffect(() => void restore.tryKeptCode(), [restore]);

  if (state.kind === 'restored') return <Confirmation pro={props.pro} />;
  if (state.kind === 'tryingKeptCode') {
    return (
      <Screen>
        <EmptyState icon={Search} title="Looking for your purchase…" />
      </Screen>
    );
  }
  if (state.kind === 'keptCodeFailed') {
    const retry = <Button kind="primary" label="Try again" onPress={() => restore.tryKeptCode()} />;
    return (
      <Screen footer={retry}>
        <ProblemNotice problem={state.problem} />
      </Screen>
    );
  }
  return <CodeForm restore={restore} />;
});

const CodeForm = observer(function CodeForm({ restore }: { restore: RestoreStore }) {
  const { clipboard } = useScreen();
  const [typed, setTyped] = useState('');
  const { state } = restore;
  const busy = state.kind === 'tryingTypedCode';
  const submit = (): void => void restore.tryTypedCode(typed);
  const paste = async (): Promise<void> => setTyped(await clipboard.read());

  return (
    <Screen footer={<Button kind="primary" label="Restore" busy={busy} onPress={submit} />}>
      <Field
        label="Purchase code"
        hint="Capitals, spaces and dashes do not matter."
        error={state.kind === 'mistyped' ? state.message : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoFocus
        mono
        multiline
        trailing={<IconButton icon={ClipboardPaste} label="Paste" onPress={paste} />}
      />
      {state.kind === 'typedCodeFailed' && <ProblemNotice problem={state.problem} />}
      <Text tone="muted">
        Your code was shown when you paid. It is also in Lanterm’s Settings on any phone that has
        your purchase.
      </Text>
    </Screen>
  );
});
