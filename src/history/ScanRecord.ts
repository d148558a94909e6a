import { z } from 'zod';
import { SCAN_STATUSES } from '../devices/scanning/ScanHistory';
import { CHANGE_KINDS } from './changes';

export const scanRecordSchema = z.object({
  /** A serial number, so that scans keep their order whatever the phone's clock says. */
  id: z.string(),
  networkId: z.string(),
  networkName: z.string(),
  range: z.string(),
  startedAt: z.string(),
  finishedAt: z.string().optional(),
  status: z.enum(SCAN_STATUSES),
  problem: z.string().optional(),
  deviceIds: z.array(z.string()),
  /** How wide the port scans behind its snapshot could be. */
  portRange: z.enum(['free', 'pro']),
  /** The last completed scan of this network before it, and what has changed since. */
  previousId: z.string().optional(),
  changeCounts: z.partialRecord(z.enum(CHANGE_KINDS), z.number()).optional(),
});

export type ScanRecord = Readonly<z.infer<typeof scanRecordSchema>>;
