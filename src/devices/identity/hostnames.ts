/** Whole families of devices go by these, numbered in the order in which they join. */
const FACTORY_NAME = /^(android|iphone|ipad|espressif|linux|localhost|none)(-\d+)?\.local$/i;

/** A phone makes one of these up so that it cannot be followed, and changes it now and then. */
const PRIVATE_NAME = /^([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|android_\w{8})\.local$/i;

/** mDNS adds a number to a name that seems to be taken, often by the device's own echo. */
const CLASH_NUMBER = /-\d+(?=\.local$)/i;

export function isFactoryName(mdnsName: string): boolean {
  return FACTORY_NAME.test(mdnsName);
}

export function isPrivateName(mdnsName: string): boolean {
  return PRIVATE_NAME.test(mdnsName);
}

/** The part of an mDNS name that changes only when someone renames the device. */
export function lastingName(mdnsName: string | undefined): string | undefined {
  return mdnsName && !isPrivateName(mdnsName) ? mdnsName.replace(CLASH_NUMBER, '') : undefined;
}

/** Whether both are known and are not the same. The domain is the router's, and does not count. */
export function namesDiffer(one: string | undefined, other: string | undefined): boolean {
  return one !== undefined && other !== undefined && ownLabel(one) !== ownLabel(other);
}

function ownLabel(hostname: string): string {
  return hostname.toLowerCase().replace(/\..*/, '');
}
