import type { DeviceSummary } from '../DeviceSummary';

export const SCAN_STATUSES = ['running', 'completed', 'cancelled', 'failed'] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

export interface ScanReport {
  networkId: string;
  networkName: string;
  /** The subnet that the scan covers, in CIDR form. */
  range: string;
  startedAt: string;
  finishedAt?: string;
  status: ScanStatus;
  /** Why it failed, in words for the user. */
  problem?: string;
  devices: DeviceSummary[];
}

/** Saves one scan's record. Each report replaces the one before. */
export type ScanRecorder = (report: ScanReport) => Promise<void>;

/** What scanning needs from the history. */
export interface ScanHistory {
  newRecorder(): ScanRecorder;
}
