import type { MdnsSpec } from './avahi';
import type { DnsSpec } from './dnsmasq';
import type { FirewallSpec } from './firewall';
import type { Delay } from './Switch';
import type { TcpServer } from './tcpServers';

export interface HostSpec extends FirewallSpec {
  ip: string;
  /** Further addresses, which answer alike from the same MAC address. */
  aliases?: string[];
  /** Open ports. A bare number accepts connections and says nothing. */
  tcp?: (number | TcpServer)[];
  delay?: Delay;
  mdns?: MdnsSpec;
  dns?: DnsSpec;
}
