import { z } from 'zod';
import type { Parsed } from './Parsed';

/** A form's text field whose value and error come from `parse`. */
export function parsedBy<T>(parse: (typed: string) => Parsed<T>): z.ZodType<T, string> {
  return z.string().transform((typed, context) => {
    const parsed = parse(typed);
    if (parsed.ok) return parsed.value;
    context.addIssue(parsed.problem);
    return z.NEVER;
  });
}
