import { autorun } from 'mobx';
import { createDevices } from '../../src/devices/createDevices';
import { nameOf, openPortsOf, type Device } from '../../src/devices/Device';
import { createHistory } from '../../src/history/createHistory';
import type { NetworkStore } from '../../src/net/NetworkStore';
import type { Platform } from '../../src/platform/Platform';
import { scanRange } from '../../src/scan/discovery/scanRange';
import { SettingsStore } from '../../src/settings/SettingsStore';
import { Records } from '../../src/storage/Records';
import { Now } from '../../src/time/Now';
import { memoryStorage } from './memoryStorage';
import type { Report } from './Report';

interface Dependencies extends Pick<Platform, 'appState' | 'clock' | 'engine'> {
  network: NetworkStore;
}

/** One scan by the app's own stores. This computer is left out of the list. */
export async function scanNetwork(deps: Dependencies): Promise<Report> {
  const { devices, dispose } = createStores(deps);
  const startedAtMs = deps.clock.uptimeMs();
  const elapsedMs = () => Math.round(deps.clock.uptimeMs() - startedAtMs);
  const listedAtMs: Record<string, number> = {};
  autorun(() => devices.list.all.forEach(({ ip }) => (listedAtMs[ip] ??= elapsedMs())));

  await devices.scanner.start().finally(dispose);
  const tookMs = elapsedMs();

  const { state } = devices.scanner;
  if (state.kind !== 'ended' || !deps.network.link) throw new Error('The scan did not start.');
  if (state.end.status === 'failed') throw new Error(state.end.problem);

  const found = devices.list.all.filter(device => !device.isPhone);
  const notes = [
    `${found.length} found on ${scanRange(deps.network.link).subnet.cidr} in ${tookMs} ms.`,
  ];
  if (state.end.status === 'completed' && state.end.middleboxAnswers.length > 0) {
    const answers = state.end.middleboxAnswers.join(', ');
    notes.push(`Nearly every address answers alike (${answers}), so that counts as no device.`);
  }
  return {
    json: {
      tookMs,
      devices: found.map(device => ({ ...fieldsOf(device), listedAtMs: listedAtMs[device.ip] })),
    },
    table: [['Address', 'Name', 'Likely type', 'Open ports', 'Services'], ...found.map(rowOf)],
    notes,
  };
}

function createStores(deps: Dependencies) {
  const records = new Records(memoryStorage);
  const shared = {
    ...deps,
    records,
    now: new Now(deps.clock, deps.appState),
    settings: new SettingsStore(records),
    entitlement: { isPro: false },
    sharing: { shareFile: () => Promise.reject(new Error('There is no share sheet here.')) },
  };
  const devices = createDevices({ ...shared, history: createHistory(shared) });
  return { devices, dispose: () => [devices, shared.now].forEach(store => store.dispose()) };
}

function fieldsOf(device: Device) {
  const { ip, hostname = null, likelyType, services } = device;
  return { ip, hostname, likelyType, openPorts: openPortsOf(device), services };
}

function rowOf(device: Device): string[] {
  const { ip, likelyType, services } = device;
  return [ip, nameOf(device) ?? '', likelyType, openPortsOf(device).join(' '), services.join(' ')];
}
