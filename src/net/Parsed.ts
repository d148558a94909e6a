/** What a person typed, understood; or a sentence to show beside the field. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; problem: string };

export function accept<T>(value: T): Parsed<T> {
  return { ok: true, value };
}

export function refuse(problem: string): Parsed<never> {
  return { ok: false, problem };
}
