import { z } from 'zod';
import { oneLine } from '../net/networkText';
import type { PortFinding } from '../scan/discovery/Finding';

// A host may accept every port and talk on each. These keep its record small enough to read back.
const MAX_PORTS = 1000;
const MAX_PORTS_WITH_BANNER = 100;
const MAX_BANNER_LENGTH = 512;

export const portResultSchema = z.object({
  port: z.number(),
  protocol: z.literal('tcp'),
  state: z.literal('open'),
  banner: z.string().optional(),
  checkedAt: z.string(),
});

/** It is kept inside its device's record, and only while the port is open. */
export type PortResult = z.infer<typeof portResultSchema>;

/** The open ports after a scan, in numeric order. Ports that it did not try stay as they were. */
export function mergePorts(
  known: readonly PortResult[],
  tried: readonly PortFinding[],
  checkedAt: string,
): PortResult[] {
  const open = new Map(known.map(result => [result.port, result]));
  for (const { port, state, banner: said = '' } of tried) {
    if (state === 'open') {
      const banner = oneLine(said, MAX_BANNER_LENGTH) || open.get(port)?.banner;
      open.set(port, { port, protocol: 'tcp', state, banner, checkedAt });
    } else {
      open.delete(port);
    }
  }
  return [...open.values()]
    .sort((a, b) => a.port - b.port)
    .slice(0, MAX_PORTS)
    .map((result, index) =>
      index < MAX_PORTS_WITH_BANNER ? result : { ...result, banner: undefined },
    );
}
