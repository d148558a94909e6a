import { mergeAnnouncements } from '../announcements';
import { described } from '../described';
import type { Device } from '../Device';
import type { Sighting } from '../identity/Sighting';
import { mergeIds } from '../identity/stableIds';
import type { Network } from '../networks/Network';
import { mergePorts } from '../PortResult';

export interface ScanFacts {
  network: Pick<Network, 'id' | 'gateway'>;
  startedAt: string;
  /** The subnet that the scan covers, in CIDR form. */
  range: string;
  completed: boolean;
}

/** The device as it stands after this sighting of it. Without a known one, it is a new device. */
export function sighted(known: Device | undefined, sighting: Sighting, scan: ScanFacts): Device {
  const heardInFull = scan.completed && sighting.announcements.length > 0;
  // Every port of a sleeping device times out, which says nothing about them.
  const triedPorts = sighting.ports.filter(
    ({ state }) => state !== 'filtered' || !sighting.onlyByMdns,
  );
  return described({
    id: known?.id ?? sighting.idIfNew,
    networkId: scan.network.id,
    ip: sighting.ip,
    customName: known?.customName,
    firstSeen: known?.firstSeen ?? scan.startedAt,
    lastSeen: scan.startedAt,
    online: true,
    isPhone: sighting.isPhone,
    isGateway: sighting.ip === scan.network.gateway,
    onlyByMdns: sighting.onlyByMdns,
    hostname: hostnameOf(known, sighting),
    mdnsName: sighting.mdnsName ?? known?.mdnsName,
    dnsName: sighting.dnsName ?? known?.dnsName,
    stableIds: mergeIds(known?.stableIds ?? [], sighting.stableIds),
    announcements: heardInFull
      ? sighting.announcements
      : mergeAnnouncements(known?.announcements ?? [], sighting.announcements),
    ports: mergePorts(known?.ports ?? [], triedPorts, scan.startedAt),
  });
}

/** The device's own answer wins, and outlasts a silence until the DNS server has a new name. */
function hostnameOf(known: Device | undefined, sighting: Sighting): string | undefined {
  const { mdnsName, dnsName } = sighting;
  if (mdnsName) return mdnsName;
  const dnsNameIsNew = dnsName && known?.dnsName && dnsName !== known.dnsName;
  return dnsNameIsNew ? dnsName : (known?.hostname ?? dnsName);
}
