import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { SecretField } from '../../ui/SecretField';
import { AUTHENTICATION_FAILED } from '../failures';
import type { PromptsQuestion } from '../Question';
import { ServerMessage } from './ServerMessage';

/** One round of the server's questions. */
export function PromptsForm({ question }: { question: PromptsQuestion }): ReactElement {
  const { prompts, instructions, refusal } = question;
  const [answers, setAnswers] = useState(() => prompts.map(() => ''));
  const inputs = useRef<(TextInput | null)[]>([]);
  const submit = (): void => question.answer(answers);

  function setAnswer(place: number, text: string): void {
    setAnswers(before => before.map((answer, index) => (index === place ? text : answer)));
  }

  return (
    <>
      {refusal !== undefined && (
        <Notice kind="error" title={AUTHENTICATION_FAILED} detail={refusal} />
      )}
      <ServerMessage text={instructions} />
      {prompts.map(({ text, echo }, index) => {
        const Input = echo ? Field : SecretField;
        const returnKey =
          index === prompts.length - 1
            ? { returnKeyType: 'go' as const, onSubmitEditing: submit }
            : { onNext: () => inputs.current[index + 1]?.focus() };
        return (
          <Input
            key={index}
            ref={input => void (inputs.current[index] = input)}
            label={text.replace(/ ?:$/, '') || 'Answer'}
            value={answers[index]}
            autoFocus={index === 0}
            onChangeText={typed => setAnswer(index, typed)}
            {...returnKey}
          />
        );
      })}
      <ButtonRow>
        <Button label="Cancel" onPress={() => question.answer(undefined)} />
        <Button kind="primary" label="Continue" onPress={submit} />
      </ButtonRow>
    </>
  );
}
