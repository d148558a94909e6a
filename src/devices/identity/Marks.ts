/** What a known device and a sighting are compared by. */
export interface Marks {
  ip: string;
  isPhone: boolean;
  mdnsName?: string;
  stableIds: string[];
}

/** Whether it would be recognised at any address. */
export function isIdentified({ mdnsName, stableIds }: Marks): boolean {
  return mdnsName !== undefined || stableIds.length > 0;
}
