import type { Subnet } from '../../net/subnet';
import { withThousands } from '../../text/numberText';
import { factsText, knownFacts, lines, type FactLine } from '../facts';

export function subnetFacts(subnet: Subnet): FactLine[] {
  return knownFacts({
    Network: subnet.network,
    Broadcast: subnet.broadcast,
    'First host': subnet.firstHost,
    'Last host': subnet.lastHost,
    'Usable hosts': withThousands(subnet.usableCount),
    Mask: subnet.mask,
    'Wildcard mask': subnet.wildcard,
  });
}

export function subnetText(subnet: Subnet): string {
  return lines(subnet.cidr, factsText(subnetFacts(subnet)));
}
