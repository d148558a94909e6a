import dayjs from 'dayjs';
import type { Platform } from '../platform/Platform';
import type { ProStatus } from '../pro/ProStatus';
import { devicesCsv } from './csv';
import type { DeviceSummary } from './DeviceSummary';

export type ExportDependencies = Pick<Platform, 'sharing'> & { entitlement: ProStatus };
export type ExportResult = 'shared' | 'needsPro' | 'failed';

/** Offers the devices in the share sheet, in a file named after the time that they date from. */
export async function exportCsv(
  { entitlement, sharing }: ExportDependencies,
  devices: readonly DeviceSummary[],
  at: string,
): Promise<ExportResult> {
  if (!entitlement.isPro) return 'needsPro';
  const name = `lanterm-devices-${dayjs(at).format('YYYY-MM-DD-HHmm')}.csv`;
  try {
    await sharing.shareFile({ name, mimeType: 'text/csv', text: devicesCsv(devices) });
    return 'shared';
  } catch {
    return 'failed';
  }
}
