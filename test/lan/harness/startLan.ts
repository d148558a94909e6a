import { firstAddress } from './addresses';
import { assertIsolated } from './isolation';
import { Lan } from './Lan';
import { Phone } from './Phone';
import { Switch } from './Switch';

export const DEFAULT_PHONE = '192.168.1.23/24';

export interface LanSpec {
  /** The phone's address and prefix length. */
  phone?: string;
  /** The default is the subnet's first address. Nothing answers there until a host is added. */
  gateway?: string;
  /** The phone's DNS servers. The default is its own loopback, which refuses at once. */
  dns?: string | string[];
}

/** Joins the phone to an empty LAN. There is one phone, so stop each LAN before the next. */
export async function startLan(spec: LanSpec = {}): Promise<Lan> {
  assertIsolated();
  const address = spec.phone ?? DEFAULT_PHONE;
  const { gateway = firstAddress(address), dns = '127.0.0.1' } = spec;

  const lanSwitch = new Switch();
  await lanSwitch.start();
  const phone = new Phone(address, gateway, lanSwitch, await lanSwitch.addSocket());
  await phone.start();
  phone.useDnsServers([dns].flat());
  return new Lan(phone, lanSwitch);
}
