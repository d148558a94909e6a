import type { MdnsService } from 'lanterm-engine/client/Engine';
import type { Finding, PortFinding } from './Finding';

/** The findings of one scan. Each is reported whole whenever it changes. */
export class Findings {
  private readonly byIp = new Map<string, Finding>();

  constructor(private readonly report: (finding: Finding) => void) {}

  has(ip: string): boolean {
    return this.byIp.has(ip);
  }

  note(ip: string, facts: Partial<Finding>): void {
    const finding = { ...this.of(ip), ...facts };
    this.byIp.set(ip, finding);
    this.report({ ...finding, mdnsName: finding.mdnsName ?? usualHostname(finding.services) });
  }

  notePorts(ip: string, found: PortFinding[]): void {
    const others = this.of(ip).ports.filter(({ port }) => !found.some(each => each.port === port));
    this.note(ip, { ports: [...others, ...found].sort((a, b) => a.port - b.port) });
  }

  noteService(ip: string, service: MdnsService): void {
    const isOther = ({ type, name }: MdnsService) => type !== service.type || name !== service.name;
    this.note(ip, { services: [...this.of(ip).services.filter(isOther), service] });
  }

  private of(ip: string): Finding {
    return this.byIp.get(ip) ?? { ip, isPhone: false, onlyByMdns: true, services: [], ports: [] };
  }
}

/** Some programs announce a host name of their own, and the choice must not vary between scans. */
function usualHostname(services: MdnsService[]): string | undefined {
  const uses = new Map<string, number>();
  const names = services.flatMap(service => service.hostname ?? []).sort();
  names.forEach(name => uses.set(name, (uses.get(name) ?? 0) + 1));
  const most = Math.max(...uses.values());
  return names.find(name => uses.get(name) === most);
}
