import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { hostFormSchema, type HostDraft, type HostFields } from '../hostForm';

export type HostForm = UseFormReturn<HostFields, unknown, HostDraft>;

/** The form starts again from `saved` whenever that changes, as it does when a key is installed. */
export function useHostForm(saved: HostFields): HostForm {
  const form = useForm({ resolver: zodResolver(hostFormSchema), values: saved });
  useDiscardGuard(form.formState.isDirty);
  return form;
}

/** For `setValue`: the change counts as the user's own. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };
