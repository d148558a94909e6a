import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import type { Tool } from '../Tool';

export interface ToolForm<Fields extends FieldValues, Request> {
  form: UseFormReturn<Fields, unknown, Request>;
  /** Starts the tool, or shows what is wrong beside its field. */
  submit(): void;
}

export function useToolForm<Fields extends FieldValues, Request>(
  schema: z.ZodType<Request, Fields>,
  defaultValues: NoInfer<DefaultValues<Fields>>,
  tool: Pick<Tool<Request, unknown>, 'start' | 'reset'>,
): ToolForm<Fields, Request> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function start(request: Request): void {
    // The results appear where the keyboard is.
    Keyboard.dismiss();
    void tool.start(request);
  }

  // Below input that was refused, an earlier result would pass for its answer.
  const handleSubmit = form.handleSubmit(start, () => tool.reset());
  return { form, submit: () => void handleSubmit() };
}
