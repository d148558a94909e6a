import type { PortFinding } from '../../scan/discovery/Finding';
import { mergeAnnouncements } from '../announcements';
import { described } from '../described';
import type { Device } from '../Device';
import { isPrivateName, namesDiffer } from '../identity/hostnames';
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
  // Until the scan ends, a new name may yet turn out to be another device's.
  if (known && !scan.completed && hasNewName(known, sighting)) {
    return { ...known, ip: sighting.ip, lastSeen: scan.startedAt, online: true };
  }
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
    announcements: mergeAnnouncements(known?.announcements ?? [], sighting.announcements, scan),
    ports: mergePorts(known?.ports ?? [], tellingPorts(known, sighting), scan.startedAt),
  });
}

function hasNewName(known: Device, { mdnsName, dnsName }: Sighting): boolean {
  return namesDiffer(known.mdnsName, mdnsName) || namesDiffer(known.dnsName, dnsName);
}

/** The ports of a sleeping device or a dozing phone time out, which says nothing about them. */
function tellingPorts(known: Device | undefined, { onlyByMdns, ports }: Sighting): PortFinding[] {
  const mayBeAsleep = onlyByMdns || known?.likelyType === 'phone';
  return mayBeAsleep ? ports.filter(({ state }) => state !== 'filtered') : ports;
}

/** The device's own answer wins, and outlasts a silence until the DNS server has a new name. */
function hostnameOf(known: Device | undefined, sighting: Sighting): string | undefined {
  const { mdnsName, dnsName } = sighting;
  if (mdnsName && isPrivateName(mdnsName)) return dnsName ?? known?.dnsName ?? mdnsName;
  if (mdnsName) return mdnsName;
  const dnsNameIsNew = dnsName && known?.dnsName && dnsName !== known.dnsName;
  return dnsNameIsNew ? dnsName : (known?.hostname ?? dnsName);
}
