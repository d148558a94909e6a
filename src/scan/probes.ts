import type { Echo, MdnsService, Probe } from 'lanterm-engine/client/Engine';
import { errorKind } from './outcome';
import type { Run } from './Run';

/** "Host unreachable" is how an empty address looks, so it is only silence. */
export async function probePort(
  run: Run,
  ip: string,
  port: number,
  timeoutMs: number,
): Promise<Probe> {
  try {
    return await run.call(engine => engine.tcpProbe(ip, port, timeoutMs));
  } catch (error) {
    if (errorKind(error) === 'hostUnreachable') return { state: 'filtered', rttMs: timeoutMs };
    throw error;
  }
}

/** A system may forbid ping alone. If it forbids the whole network, the port probes say so. */
export async function sendEcho(run: Run, ip: string, timeoutMs: number): Promise<Echo> {
  try {
    return await run.call(engine => engine.icmpPing(ip, timeoutMs));
  } catch (error) {
    if (['hostUnreachable', 'notPermitted'].includes(errorKind(error))) return {};
    throw error;
  }
}

/** Resolves once the browse is listening. It goes on until the run ends. */
export async function browseServices(
  run: Run,
  types: readonly string[],
  onService: (service: MdnsService) => void,
): Promise<void> {
  await run.call(engine => {
    const starting = engine.mdnsBrowse([...types], service => {
      if (!run.isOver) onService(service);
    });
    run.onEnd(async () => (await starting).stop());
    return starting;
  });
}
