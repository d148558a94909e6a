/** A scan's result, for a program and for a person. */
export interface Report {
  json: object;
  /** The first row holds the headings. */
  table: string[][];
  notes: string[];
}

export function reportText({ table, notes }: Report): string {
  const widthOf = (column: number) => Math.max(...table.map(row => row[column]?.length ?? 0));
  const widths = table[0]?.map((_, column) => widthOf(column)) ?? [];
  const padded = table.map(row => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)));
  return [...padded.map(row => row.join('  ').trimEnd()), '', ...notes].join('\n');
}
