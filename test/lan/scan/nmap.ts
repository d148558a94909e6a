import { run } from '../harness/run';

export const NMAP_PORT_SCAN = ['nmap', '--unprivileged', '-sT', '-Pn', '-T5', '-n'] as const;

/** The state that nmap gives each port, as lists of port numbers. */
export async function nmapPorts(ip: string, ports: readonly number[]) {
  const report = await run(...NMAP_PORT_SCAN, '-oX', '-', '-p', String(ports), ip);
  const withState = state =>
    [...report.matchAll(new RegExp(`portid="(\\d+)"><state state="${state}"`, 'g'))].map(match =>
      Number(match[1]),
    );
  // Where more than 25 ports are closed or filtered, nmap only counts them.
  return { open: withState('open'), closed: withState('closed'), filtered: withState('filtered') };
}
