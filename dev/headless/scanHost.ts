import { serviceName } from '../../src/net/ports/serviceName';
import { resolveHost } from '../../src/net/resolveHost';
import { FAILURE_TEXTS } from '../../src/scan/outcome';
import { scanPorts } from '../../src/scan/ports/scanPorts';
import type { ScanDependencies } from '../../src/scan/Run';
import type { Report } from './Report';

export interface HostScan {
  host: string;
  ports: readonly number[];
}

/** One port scan, without banners. */
export async function scanHost(deps: ScanDependencies, { host, ports }: HostScan): Promise<Report> {
  const [ip] = await resolveHost(deps.engine, host);
  if (!ip) throw new Error(`No address was found for ${host}.`);

  const byState = { open: [] as number[], closed: [] as number[], filtered: [] as number[] };
  const startedAtMs = deps.clock.uptimeMs();
  const outcome = await scanPorts(deps, {
    ip,
    ports,
    signal: new AbortController().signal,
    onPort: ({ port, state }) => byState[state].push(port),
  });
  const tookMs = Math.round(deps.clock.uptimeMs() - startedAtMs);
  if (outcome.status === 'failed') throw new Error(FAILURE_TEXTS[outcome.cause]);

  const openPorts = byState.open.sort((a, b) => a - b);
  const counts = Object.entries(byState).map(([state, each]) => `${each.length} ${state}`);
  return {
    json: { tookMs, openPorts },
    table: [['Port', 'Service'], ...openPorts.map(port => [`${port}`, serviceName(port) ?? ''])],
    notes: [`${counts.join(', ')} on ${ip} in ${tookMs} ms.`],
  };
}
