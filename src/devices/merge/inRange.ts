import { subnetOf } from '../../net/subnet';

/** Whether a scan of `range`, a subnet in CIDR form, asks this address. */
export function inRange(range: string, ip: string): boolean {
  const [, prefixLength] = range.split('/');
  return subnetOf(ip, Number(prefixLength)).cidr === range;
}
