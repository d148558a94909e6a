import type { MdnsService, PortState } from 'lanterm-engine/client/Engine';

export interface PortFinding {
  port: number;
  state: PortState;
  banner?: string;
}

/** All that one scan has learnt so far of an address. Names are as the network gave them. */
export interface Finding {
  ip: string;
  isPhone: boolean;
  /** Nothing but its mDNS records shows that the device is there. */
  onlyByMdns: boolean;
  /** The device's own name, such as `garage.local`. */
  mdnsName?: string;
  /** The name that the network's DNS server has for the address. */
  dnsName?: string;
  services: MdnsService[];
  /** The ports whose state is settled, in numeric order. */
  ports: PortFinding[];
}
