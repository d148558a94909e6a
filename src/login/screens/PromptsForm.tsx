import { useState, type ReactElement } from 'react';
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
        return (
          <Input
            key={index}
            label={text.replace(/ ?:$/, '') || 'Answer'}
            value={answers[index]}
            autoFocus={index === 0}
            onChangeText={typed => setAnswer(index, typed)}
            onSubmitEditing={index === prompts.length - 1 ? submit : undefined}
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
