import { TOP_1000_PORTS, TOP_20_PORTS } from '../../net/ports/commonPorts';
import { isIpAddress } from '../../net/typedTarget';
import type { ProStatus } from '../../pro/ProStatus';
import { grabBanners } from '../../scan/banners/grabBanner';
import type { PortFinding } from '../../scan/discovery/Finding';
import type { Outcome } from '../../scan/outcome';
import { scanPorts } from '../../scan/ports/scanPorts';
import type { Job } from '../Job';
import { locate, type Place } from '../locate';
import { ToolError } from '../ToolError';

// A firewall may accept every port and say nothing, and each such port costs 1.5 s.
export const MAX_BANNERS = 100;
// Drawing shares its thread with the scan.
const REDRAW_INTERVAL_MS = 250;

const COMMON_PORTS = { top20: TOP_20_PORTS, top1000: TOP_1000_PORTS };

export type PortScanRequest =
  | { host: string; range: keyof typeof COMMON_PORTS }
  | { host: string; range: 'custom'; ports: number[] };

export type PortRange = PortScanRequest['range'];

export interface PortScanReport extends Place {
  portCount: number;
  /** From 0 to 1. */
  progress: number;
  open: PortFinding[];
  /** The closed and the filtered ports, once the state of every port is known. */
  others?: PortFinding[];
}

export function isLocked(range: PortRange, { isPro }: ProStatus): boolean {
  return range !== 'top20' && !isPro;
}

export async function scanHost(job: Job<PortScanReport>, request: PortScanRequest): Promise<void> {
  if (isLocked(request.range, job.entitlement)) throw new ToolError('needsPro');
  const ports = request.range === 'custom' ? request.ports : COMMON_PORTS[request.range];
  const place = await locate(job, request.host);

  const report = await findStates(job, place, ports);
  if (!report) return;
  // Saved before the banners too, since the user may leave while they are read.
  // Neither save is awaited: each waits its turn behind a running scan for devices.
  void job.devices.savePortScan(place.ip, [...report.open, ...report.others]);
  const described = await addBanners(job, report);
  if (described) void job.devices.savePortScan(place.ip, described);
}

/** Gives nothing when stopped. */
async function findStates(
  job: Job<PortScanReport>,
  place: Place,
  ports: readonly number[],
): Promise<Required<PortScanReport> | undefined> {
  const open: PortFinding[] = [];
  const others: PortFinding[] = [];
  const reportAt = (progress: number): PortScanReport => ({
    ...place,
    portCount: ports.length,
    progress,
    open: sortedByPort(open),
  });

  let shown = { atMs: -Infinity, openCount: 0 };

  function showProgress(progress: number): void {
    const atMs = job.clock.uptimeMs();
    if (open.length === shown.openCount && atMs - shown.atMs < REDRAW_INTERVAL_MS) return;
    shown = { atMs, openCount: open.length };
    job.show(reportAt(progress));
  }

  showProgress(0);
  const outcome = await scanPorts(job, {
    ip: place.ip,
    ports,
    signal: job.signal,
    onPort: finding => (finding.state === 'open' ? open : others).push(finding),
    onProgress: showProgress,
  });
  if (wasStopped(outcome)) return undefined;
  const report = { ...reportAt(1), others: sortedByPort(others) };
  job.show(report);
  return report;
}

/** Gives the open ports with their banners, or nothing when stopped. */
async function addBanners(
  job: Job<PortScanReport>,
  report: PortScanReport,
): Promise<PortFinding[] | undefined> {
  let { open } = report;
  const outcome = await grabBanners(job, {
    ip: report.ip,
    hostname: isIpAddress(report.host) ? undefined : report.host,
    ports: open.slice(0, MAX_BANNERS).map(({ port }) => port),
    signal: job.signal,
    onBanner(port, { text }) {
      open = open.map(finding => (finding.port === port ? { ...finding, banner: text } : finding));
      job.show({ ...report, open });
    },
  });
  return wasStopped(outcome) ? undefined : open;
}

/** Throws if it failed. */
function wasStopped(outcome: Outcome): boolean {
  if (outcome.status === 'failed') throw new ToolError(outcome.cause);
  return outcome.status === 'stopped';
}

function sortedByPort(findings: PortFinding[]): PortFinding[] {
  return [...findings].sort((a, b) => a.port - b.port);
}
