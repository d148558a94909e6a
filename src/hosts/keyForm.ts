import { z } from 'zod';
import { parsedBy } from '../net/parsedBy';
import { parsePastedKey } from './pastedKey';

export const keyFormSchema = z.object({
  name: z.string(),
  privateKey: parsedBy(parsePastedKey),
  passphrase: z.string(),
});

export type KeyDraft = z.output<typeof keyFormSchema>;
