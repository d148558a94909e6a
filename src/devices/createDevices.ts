import type { NetworkStore } from '../net/NetworkStore';
import type { Platform } from '../platform/Platform';
import type { ProStatus } from '../pro/ProStatus';
import type { PortFinding } from '../scan/discovery/Finding';
import type { Records } from '../storage/Records';
import type { Now } from '../time/Now';
import { ActivityFeed } from './activity/ActivityFeed';
import { EventLog } from './activity/EventLog';
import { DeviceEditor } from './DeviceEditor';
import { Inventory } from './Inventory';
import { DeviceList, type Suggestion } from './list/DeviceList';
import { Monitor, type MonitorSettings } from './monitoring/Monitor';
import { KnownNetworks } from './networks/KnownNetworks';
import type { ScanHistory } from './scanning/ScanHistory';
import { ScanJournal } from './scanning/ScanJournal';
import { Scanner } from './scanning/Scanner';

export interface Devices {
  scanner: Scanner;
  list: DeviceList;
  editor: DeviceEditor;
  monitor: Monitor;
  events: EventLog;
  activity: ActivityFeed;
  /** The current network's online devices. It is observable. */
  readonly suggestions: Suggestion[];
  /** Saves the results to the device at that address, if there is one. */
  savePortScan(ip: string, results: readonly PortFinding[]): Promise<void>;
  load(): Promise<void>;
  clear(): Promise<void>;
  dispose(): void;
}

interface Dependencies extends Pick<Platform, 'appState' | 'clock' | 'engine' | 'sharing'> {
  entitlement: ProStatus;
  history: ScanHistory;
  network: NetworkStore;
  now: Now;
  records: Records;
  settings: MonitorSettings;
}

export function createDevices(deps: Dependencies): Devices {
  const events = new EventLog(deps.records, deps.clock);
  const inventory = new Inventory(deps.records, events);
  const networks = new KnownNetworks(deps.records, deps.network);
  const journal = new ScanJournal(deps.records, inventory, networks);
  const scanner = new Scanner({ ...deps, inventory, journal, networks });
  const shared = { ...deps, inventory, networks, scanner };
  const list = new DeviceList(shared);
  const editor = new DeviceEditor(shared);
  const monitor = new Monitor(shared);

  return {
    scanner,
    list,
    editor,
    monitor,
    events,
    activity: new ActivityFeed(list, events),
    get suggestions() {
      return list.suggestions;
    },
    savePortScan: (ip, results) => editor.savePortScan(ip, results),
    async load() {
      // Monitoring starts as soon as its network is known, so the devices come first.
      await inventory.load();
      await networks.load();
      await journal.recover();
    },
    async clear() {
      await scanner.clear();
      await Promise.all([journal.clear(), networks.clear(), inventory.clear()]);
      list.showAll();
    },
    dispose() {
      monitor.dispose();
      scanner.stop();
    },
  };
}
