import type { Devices } from '../../devices/createDevices';
import type { NetworkStore } from '../../net/NetworkStore';
import type { ToolParams } from '../../platform/routes';
import type { ProStatus } from '../../pro/ProStatus';
import type { Tools } from '../createTools';

export interface ToolStores {
  tools: Tools;
  devices: Pick<Devices, 'suggestions'>;
  network: NetworkStore;
  pro: { entitlement: ProStatus };
}

export type ToolScreenProps = ToolParams & { stores: ToolStores };
