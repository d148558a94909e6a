import type { Devices } from '../devices/createDevices';
import type { NetworkStore } from '../net/NetworkStore';
import type { ProStatus } from '../pro/ProStatus';
import type { Run, ScanDependencies } from '../scan/Run';

export interface ToolDependencies extends ScanDependencies {
  devices: Pick<Devices, 'savePortScan'>;
  entitlement: ProStatus;
  network: NetworkStore;
}

/** What one run of a tool works with. */
export interface Job<Report> extends ToolDependencies {
  run: Run;
  signal: AbortSignal;
  /** Replaces what the user sees. It does nothing once the run has ended. */
  show(report: Report): void;
}
