import { createDevices, type Devices } from '../devices/createDevices';
import { createHistory, type History } from '../history/createHistory';
import { createHosts, type Hosts } from '../hosts/createHosts';
import { createLogins, type Logins } from '../login/createLogins';
import { NetworkStore } from '../net/NetworkStore';
import type { Platform } from '../platform/Platform';
import { createPro, type Pro } from '../pro/createPro';
import { SettingsStore } from '../settings/SettingsStore';
import { Records } from '../storage/Records';
import { createTerminal, type Terminal } from '../terminal/createTerminal';
import { Now } from '../time/Now';
import { createTools, type Tools } from '../tools/createTools';

export interface App {
  records: Records;
  now: Now;
  network: NetworkStore;
  settings: SettingsStore;
  pro: Pro;
  history: History;
  devices: Devices;
  tools: Tools;
  hosts: Hosts;
  logins: Logins;
  terminal: Terminal;
  /** Reads what was stored. No screen shows before it has finished. */
  load(): Promise<void>;
  /** Forgets everything but the purchase, and answers whether all of it is gone. */
  clearAllData(): Promise<boolean>;
  /** Ends every timer, subscription and connection. */
  dispose(): void;
}

const EXPORT_LEFT = 'An exported file could not be removed.';

interface Part {
  load?(): Promise<unknown>;
  clear?(): unknown;
  dispose?(): void;
}

/** Builds every store and hands each what it needs. */
export function createApp(platform: Platform): App {
  const records = new Records(platform.storage);
  const now = new Now(platform.clock, platform.appState);
  const network = new NetworkStore(platform);
  const settings = new SettingsStore(records);
  const base = { ...platform, records, now, network, settings };

  const pro = createPro(base);
  const shared = { ...base, entitlement: pro.entitlement };
  const history = createHistory(shared);
  const devices = createDevices({ ...shared, history });
  const tools = createTools({ ...shared, devices });
  const hosts = createHosts(shared);
  const logins = createLogins({ ...shared, hosts });
  const terminal = createTerminal({ ...shared, hosts, logins });

  const stores = { now, network, settings, pro, history, devices, tools, hosts, logins, terminal };
  // Each part stands on those before it, so they start in this order and end in the reverse.
  const parts: Part[] = Object.values(stores);
  const lastFirst = [...parts].reverse();

  return {
    ...stores,
    records,
    async load() {
      // The engine outlives a reload of the JavaScript, with whatever it had open.
      await platform.engine.reset();
      await network.refresh();
      for (const part of parts) await part.load?.();
      // Not awaited: iOS can take a second to answer.
      if (settings.onboarded) void network.checkPermission();
    },
    async clearAllData() {
      records.problems.dismiss();
      for (const part of lastFirst) await part.clear?.();
      await platform.sharing
        .removeSharedFiles?.()
        .catch(() => records.problems.report(EXPORT_LEFT));
      return records.problems.messages.length === 0;
    },
    dispose() {
      for (const part of lastFirst) part.dispose?.();
    },
  };
}
