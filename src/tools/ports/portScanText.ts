import { serviceName } from '../../net/ports/serviceName';
import { counted, withThousands } from '../../text/numberText';
import { lines } from '../facts';
import { placeText } from '../locate';
import { MAX_BANNERS, type PortScanReport } from './scanHost';

/** "20 ports probed: 3 open, 17 closed", or how far an unfinished scan has come. */
export function scanSummary({ portCount, progress, open, others }: PortScanReport): string {
  const ports = counted(portCount, 'port');
  if (!others) return `${Math.round(100 * progress)}% of ${ports}`;
  const closed = others.filter(({ state }) => state === 'closed').length;
  const counts = Object.entries({ open: open.length, closed, filtered: others.length - closed })
    .filter(([, count]) => count > 0)
    .map(([state, count]) => `${withThousands(count)} ${state}`);
  return `${ports} probed: ${counts.join(', ')}`;
}

export function scanNote({ open, others }: PortScanReport): string | undefined {
  if (open.length > MAX_BANNERS) {
    return `Banners are read from the first ${MAX_BANNERS} open ports. Tap another to read its own.`;
  }
  if (open.length === 0 && others?.every(({ state }) => state === 'filtered')) {
    return 'No port answered. The host is off, or a firewall blocks them all.';
  }
  return undefined;
}

export function portScanText(report: PortScanReport): string {
  return lines(
    `Port scan of ${placeText(report)}`,
    scanSummary(report),
    ...report.open.map(({ port, banner }) =>
      [`${port}/tcp`, 'open', serviceName(port), banner].join('\t').trimEnd(),
    ),
  );
}
