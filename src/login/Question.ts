import type { AuthPrompt, HostKey } from 'lanterm-engine/client/Engine';
import type { Refusal } from '../hosts/Outcome';

export type YesOrNo =
  | { kind: 'hostKeyUnknown'; hostKey: HostKey }
  | { kind: 'hostKeyChanged'; hostKey: HostKey; trustedKey: HostKey }
  | { kind: 'oldAlgorithms'; offered: string[] }
  /** `refusal` is why the last try to save it failed. */
  | { kind: 'savePassword'; refusal: Refusal | undefined };

export interface Prompts {
  instructions: string;
  prompts: AuthPrompt[];
  /** What the server has just refused, if that is why it asks. */
  refusal: string | undefined;
}

export type YesOrNoQuestion = YesOrNo & { answer(agrees: boolean): void };

export interface PromptsQuestion extends Prompts {
  kind: 'prompts';
  /** Keeps what was typed for one round out of any other, which may read the same. */
  id: string;
  /** Takes one answer for each prompt, or nothing to give up. */
  answer(answers: string[] | undefined): void;
}

export type Question = YesOrNoQuestion | PromptsQuestion;
export type QuestionOf<Kind extends Question['kind']> = Extract<Question, { kind: Kind }>;
