import type { MdnsService } from 'lanterm-engine/client/Engine';
import type { Run } from '../Run';
import type { Finding, PortFinding } from './Finding';

// A device's thirty ports answer within moments, and its row should be drawn once for them.
const REPORT_INTERVAL_MS = 50;

/** The findings of one scan. A new one is reported at once, and changes in batches. */
export class Findings {
  private readonly byIp = new Map<string, Finding>();
  private readonly unreported = new Map<string, Finding>();

  constructor(
    private readonly run: Run,
    private readonly onFinding: (finding: Finding) => void,
  ) {
    run.onEnd(() => this.reportChanges());
  }

  has(ip: string): boolean {
    return this.byIp.has(ip);
  }

  note(ip: string, facts: Partial<Finding>): void {
    const isNew = !this.has(ip);
    const finding = { ...this.of(ip), ...facts };
    this.byIp.set(ip, finding);
    if (isNew) this.report(finding);
    else this.reportSoon(finding);
  }

  notePort(ip: string, found: PortFinding): void {
    const others = this.of(ip).ports.filter(({ port }) => port !== found.port);
    this.note(ip, { ports: [...others, found].sort((a, b) => a.port - b.port) });
  }

  noteService(ip: string, service: MdnsService): void {
    const { services } = this.of(ip);
    const others = services.filter(
      each => each.type !== service.type || each.name !== service.name,
    );
    this.note(ip, { services: [...others, service] });
  }

  private of(ip: string): Finding {
    return this.byIp.get(ip) ?? { ip, isPhone: false, onlyByMdns: true, services: [], ports: [] };
  }

  private reportSoon(finding: Finding): void {
    if (this.unreported.size === 0) {
      this.run.inBackground(this.run.sleep(REPORT_INTERVAL_MS).then(() => this.reportChanges()));
    }
    this.unreported.set(finding.ip, finding);
  }

  private reportChanges(): void {
    const changed = [...this.unreported.values()];
    this.unreported.clear();
    changed.forEach(finding => this.report(finding));
  }

  private report(finding: Finding): void {
    this.onFinding({ ...finding, mdnsName: finding.mdnsName ?? usualHostname(finding.services) });
  }
}

/** Some programs announce a host name of their own, and the choice must not vary between scans. */
function usualHostname(services: MdnsService[]): string | undefined {
  const names = services.flatMap(service => service.hostname ?? []);
  const uses = (name: string) => names.filter(each => each === name).length;
  return [...names].sort((a, b) => uses(b) - uses(a) || (a < b ? -1 : 1))[0];
}
