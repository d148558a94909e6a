import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

export interface ToolForm<Fields extends FieldValues, Request> {
  form: UseFormReturn<Fields, unknown, Request>;
  /** Starts the tool, or shows what is wrong beside its field. */
  submit(): void;
}

export function useToolForm<Fields extends FieldValues, Request>(
  schema: z.ZodType<Request, Fields>,
  defaultValues: NoInfer<DefaultValues<Fields>>,
  start: (request: Request) => Promise<void>,
): ToolForm<Fields, Request> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const handleSubmit = form.handleSubmit(request => {
    // The results appear where the keyboard is.
    Keyboard.dismiss();
    void start(request);
  });
  return { form, submit: () => void handleSubmit() };
}
