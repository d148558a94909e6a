/** One line of a result, the same on the screen and on the clipboard. */
export interface FactLine {
  label: string;
  value: string;
}

/** The facts that have a value, in the order given. */
export function knownFacts(values: Record<string, string | undefined>): FactLine[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function factsText(facts: FactLine[]): string {
  return facts.map(({ label, value }) => `${label}: ${value.replaceAll('\n', ', ')}`).join('\n');
}

/** Joins the lines that there are. */
export function lines(...texts: (string | undefined)[]): string {
  return texts.filter(Boolean).join('\n');
}
