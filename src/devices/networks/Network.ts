import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { INTERFACE_KIND_NAMES, type Link } from '../../net/link';
import { subnetOf } from '../../net/subnet';

const ID_LENGTH = 16;

export const networkSchema = z.object({
  id: z.string(),
  subnet: z.string(),
  /** Empty where there is none, as on the phone's own hotspot. */
  gateway: z.string(),
  /** Such as "Wi-Fi" or "Ethernet". */
  kindName: z.string(),
  ssid: z.string().optional(),
  /** Every SSID that it has gone by. A router often has one for each band. */
  ssids: z.array(z.string()),
  lastScanAt: z.string().optional(),
  /** What nearly every address answered in the last completed scan. */
  middleboxAnswers: z.array(z.string()),
});

export type Network = Readonly<z.infer<typeof networkSchema>>;

/** The network that a link leads to, before anything is known of it. */
export function networkOf(link: Link): Network {
  const subnet = subnetOf(link.ipv4.address, link.ipv4.prefixLength).cidr;
  const gateway = link.gateway ?? '';
  const id = bytesToHex(sha256(utf8ToBytes(`${subnet} ${gateway}`))).slice(0, ID_LENGTH);
  const kindName = INTERFACE_KIND_NAMES[link.kind];
  return { id, subnet, gateway, kindName, ssids: [], middleboxAnswers: [] };
}

/** The network with the name that this link gives it. A hidden SSID erases no known one. */
export function namedAfter(network: Network, { kind, ssid }: Link): Network {
  const named = { ...network, kindName: INTERFACE_KIND_NAMES[kind] };
  return ssid ? { ...named, ssid, ssids: [...new Set([...network.ssids, ssid])] } : named;
}

export function networkName({ ssid, kindName }: Network): string {
  return ssid ?? kindName;
}
