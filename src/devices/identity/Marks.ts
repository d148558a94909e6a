import { isFactoryName } from './hostnames';

/** What a known device and a sighting are compared by. */
export interface Marks {
  ip: string;
  isPhone: boolean;
  mdnsName?: string;
  stableIds: string[];
}

/** The mDNS host name, if it is one that can be followed from one address to another. */
export function distinctName({ mdnsName }: Marks): string | undefined {
  return mdnsName && !isFactoryName(mdnsName) ? mdnsName.toLowerCase() : undefined;
}

/** Whether it would be recognised at any address. */
export function isIdentified(marks: Marks): boolean {
  return marks.stableIds.length > 0 || distinctName(marks) !== undefined;
}
