import { HOUSEHOLD } from './hosts';
import { scannedHome } from './loadHome';

export const INTERVAL_SEC = 60;

/** Starts monitoring, and lets the first round pass. */
export async function monitor(home) {
  await home.devices.monitor.setOn(true);
  await home.wait(INTERVAL_SEC / 2);
  return home;
}

export async function monitoredHome(hosts = HOUSEHOLD) {
  return monitor(await scannedHome(hosts, { pro: true }));
}

export function waitRounds(home, count) {
  return home.wait(count * INTERVAL_SEC);
}
