import { readdirSync } from 'node:fs';
import { startEngine } from '../../../dev/engine/startEngine';
import { hostNetwork } from '../../../dev/hostNetwork';
import { NetworkStore } from '../../../src/net/NetworkStore';
import { grabBanner } from '../../../src/scan/banners/grabBanner';
import { FakeNetworkStatus } from '../../fakes/FakeNetworkStatus';
import { fakePlatform } from '../../fakes/fakePlatform';
import {
  neverStopped,
  recordDiscovery,
  recordPortScan,
  recordPresence,
} from '../../scan/recordScans';
import { startLan, type LanSpec } from '../harness/startLan';

const started: { stop(): Promise<void> }[] = [];

/** Stops the LANs and scanners of a test. */
export async function stopAll() {
  for (const each of started.splice(0).reverse()) await each.stop();
}

export async function lanWith(hostSpecs, spec: LanSpec = {}) {
  const lan = await startLan(spec);
  started.push(lan);
  return { lan, hosts: await lan.addHosts(hostSpecs) };
}

/** The real engine on a phone that has these interfaces. */
export async function startScanner({
  kinds = { lab0: 'wifi' },
  dnsServers = [],
  descriptors = 0,
} = {}) {
  const commandPrefix = descriptors ? ['prlimit', `--nofile=${descriptors}`] : [];
  const { engine, pid, stop } = startEngine({ commandPrefix });
  started.push({ stop });

  const interfaces = Object.entries(kinds).map(([name, kind]) => ({
    ...hostNetwork(name),
    kind,
    dnsServers,
  }));
  const deps = fakePlatform({ engine, networkStatus: new FakeNetworkStatus(interfaces) });
  const network = new NetworkStore(deps);
  await network.refresh();
  const { link } = network;

  return {
    engine,
    discover: options => recordDiscovery(deps, { link, ...options }),
    checkPresence: options => recordPresence(deps, { link, ...options }),
    scanPorts: options => recordPortScan(deps, options),
    grabBanner: target => grabBanner(deps, { signal: neverStopped(), ...target }),
    descriptorsInUse: () => readdirSync(`/proc/${pid}/fd`).length,
  };
}
