import { when } from 'mobx';
import { oneLine } from '../net/networkText';
import type { Clock } from '../platform/Clock';
import type { ProStatus } from '../pro/ProStatus';
import type { PortFinding } from '../scan/discovery/Finding';
import { isoDate } from '../time/timeText';
import { described } from './described';
import { holdersByIp } from './Device';
import { showsNoKnownPort } from './identity/isAnotherDevice';
import type { Inventory } from './Inventory';
import type { KnownNetworks } from './networks/KnownNetworks';
import { mergePorts } from './PortResult';
import type { Scanner } from './scanning/Scanner';

export const MAX_NAME_LENGTH = 60;

export type RenameResult = 'renamed' | 'needsPro' | 'tooLong' | 'notSaved';

interface Dependencies {
  clock: Clock;
  entitlement: ProStatus;
  inventory: Inventory;
  networks: KnownNetworks;
  scanner: Scanner;
}

/** The changes that the user makes to a device. */
export class DeviceEditor {
  constructor(private readonly deps: Dependencies) {}

  /** A device that a running scan has only just found may yet turn out to be a known one. */
  canEdit(id: string): boolean {
    return this.deps.inventory.get(id) !== undefined;
  }

  /** An empty name gives the device its own name back. */
  async rename(id: string, typed: string): Promise<RenameResult> {
    const { entitlement, inventory } = this.deps;
    const name = oneLine(typed);
    if (!entitlement.isPro) return 'needsPro';
    if (name.length > MAX_NAME_LENGTH) return 'tooLong';
    const device = inventory.get(id);
    if (!device) return 'notSaved';
    const wasSaved = await inventory.save([{ ...device, customName: name || undefined }]);
    return wasSaved ? 'renamed' : 'notSaved';
  }

  remove(id: string): Promise<void> {
    return this.deps.inventory.remove([id]);
  }

  /** Saves the results to the device at that address, if the current network has one. */
  async savePortScan(ip: string, results: readonly PortFinding[]): Promise<void> {
    const { clock, inventory, networks, scanner } = this.deps;
    // Who has the address is settled only when a running scan has been merged.
    const { draft } = scanner;
    if (draft) await when(() => !scanner.draft);
    if (draft?.scan.phoneHasLeft) return;
    const device = networks.current && holdersByIp(inventory.on(networks.current.id)).get(ip);
    // A device that is switched off times out on every port, which says nothing about them.
    if (!device || results.every(({ state }) => state === 'filtered')) return;
    const mayBeStranger = !device.online && showsNoKnownPort(device, results);
    if (mayBeStranger) return;
    const lastSeen = isoDate(clock.now());
    const ports = mergePorts(device.ports, results, lastSeen);
    await inventory.save([described({ ...device, ports, online: true, lastSeen })]);
  }
}
