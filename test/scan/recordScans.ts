import { checkPresence } from '../../src/scan/checkPresence';
import { discover } from '../../src/scan/discovery/discover';
import { scanPorts } from '../../src/scan/ports/scanPorts';
import { sortedByIp } from '../../src/net/ipv4';

// Each of these runs a scan, on a fake or a real engine, and gives all that it reported.

export const neverStopped = () => new AbortController().signal;

export async function recordDiscovery(deps, options) {
  const startedAtMs = deps.clock.uptimeMs();
  const elapsedMs = () => deps.clock.uptimeMs() - startedAtMs;
  const found = {};
  const listedAtMs = {};
  const progress = [];
  const result = await discover(deps, {
    serviceTypes: ['_http._tcp', '_airplay._tcp'],
    extraPorts: [631],
    signal: neverStopped(),
    onFinding: finding => {
      found[finding.ip] = finding;
      listedAtMs[finding.ip] ??= elapsedMs();
    },
    onProgress: step => progress.push(step),
    ...options,
  });
  const devices = sortedByIp(Object.values(found)).filter(finding => !finding.isPhone);
  const listed = devices.map(finding => finding.ip);
  return { result, found, listed, listedAtMs, progress, tookMs: elapsedMs() };
}

export async function recordPortScan(deps, options) {
  const startedAtMs = deps.clock.uptimeMs();
  const ports = { open: [], closed: [], filtered: [] };
  const outcome = await scanPorts(deps, {
    signal: neverStopped(),
    onPort: ({ port, state }) => ports[state].push(port),
    ...options,
  });
  const tookMs = deps.clock.uptimeMs() - startedAtMs;
  Object.values(ports).forEach(list => list.sort((a, b) => a - b));
  return { outcome, ...ports, tookMs };
}

export async function recordPresence(deps, { devices, ...options }) {
  const startedAtMs = deps.clock.uptimeMs();
  const answered = {};
  const outcome = await checkPresence(deps, {
    devices: devices.map(each => ({ openPorts: [], serviceTypes: [], onlyByMdns: false, ...each })),
    middleboxAnswers: [],
    signal: neverStopped(),
    onResult: (device, didAnswer) => (answered[device.ip] = didAnswer),
    ...options,
  });
  return { outcome, answered, tookMs: deps.clock.uptimeMs() - startedAtMs };
}

export function openPortsOf(finding) {
  return finding.ports.filter(({ state }) => state === 'open').map(({ port }) => port);
}
