/** What a known device and a sighting are compared by. */
export interface Marks {
  ip: string;
  isPhone: boolean;
  mdnsName?: string;
  stableIds: string[];
}

/** Whole families of devices go by these, numbered in the order in which they join. */
const FACTORY_NAME = /^(android|espressif|linux|localhost|none)(-\d+)?\.local$/;

/** The mDNS host name, if it is one that can be followed from one address to another. */
export function distinctName({ mdnsName }: Marks): string | undefined {
  const name = mdnsName?.toLowerCase();
  return name && !FACTORY_NAME.test(name) ? name : undefined;
}

/** Whether it would be recognised at any address. */
export function isIdentified(marks: Marks): boolean {
  return marks.stableIds.length > 0 || distinctName(marks) !== undefined;
}
