import { FakeClock } from '../fakes/FakeClock';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { HOME_WIFI } from '../fakes/FakeNetworkStatus';
import { recordDiscovery, recordPortScan, recordPresence } from './recordScans';

/** Hosts in memory, and scans of them that take as much fake time as they need. */
export function fakeLan(hosts = {}) {
  const clock = new FakeClock();
  const network = new FakeNetwork(clock, hosts);
  const deps = { engine: network, clock };
  return {
    clock,
    network,
    deps,
    discover: options => clock.finish(recordDiscovery(deps, { link: HOME_WIFI, ...options })),
    checkPresence: options => clock.finish(recordPresence(deps, { link: HOME_WIFI, ...options })),
    scanPorts: options => clock.finish(recordPortScan(deps, options)),
    /** The packets that have all of these fields. */
    sent: fields =>
      network.sent.filter(packet => Object.keys(fields).every(key => packet[key] === fields[key])),
    stopAfter: delayMs => {
      const controller = new AbortController();
      clock.after(delayMs, () => controller.abort());
      return controller.signal;
    },
  };
}

export function linkAt(address, prefixLength) {
  return { ...HOME_WIFI, ipv4: { address, prefixLength }, gateway: undefined };
}

/** That many like hosts in a row, from 192.168.1.`first` on. */
export function hostsInARow(first, count, host = {}) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`192.168.1.${first + index}`, host]),
  );
}
