import { parseArgs } from 'node:util';
import { NetworkStore } from '../src/net/NetworkStore';
import type { Parsed } from '../src/net/Parsed';
import { TOP_20_PORTS } from '../src/net/ports/commonPorts';
import { parsePortList } from '../src/net/ports/parsePortList';
import { parseTarget } from '../src/net/typedTarget';
import { systemClock } from '../src/phone/systemClock';
import type { AppState } from '../src/platform/AppState';
import { startEngine } from './engine/startEngine';
import { fixedNetworkStatus } from './fixedNetworkStatus';
import { reportText } from './headless/Report';
import { scanHost, type HostScan } from './headless/scanHost';
import { scanNetwork } from './headless/scanNetwork';
import { hostNetwork } from './hostNetwork';

const USAGE =
  'Usage: npm run -s scan -- --interface NAME [--host ADDRESS [--ports 1-10000]] [--json]';

const alwaysActive: AppState = { current: () => 'active', onChange: () => () => {} };

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      interface: { type: 'string' },
      host: { type: 'string' },
      ports: { type: 'string' },
      json: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (values.interface === undefined) throw new Error(`Name the interface to scan. ${USAGE}`);
  const hostScan = hostScanOf(values);
  const networkStatus = fixedNetworkStatus([hostNetwork(values.interface)]);

  const { engine, stop } = startEngine();
  try {
    const platform = { engine, networkStatus, appState: alwaysActive, clock: systemClock };
    const deps = { ...platform, network: new NetworkStore(platform) };
    await deps.network.refresh();
    const report = await (hostScan ? scanHost(deps, hostScan) : scanNetwork(deps));
    console.log(values.json ? JSON.stringify(report.json) : reportText(report));
  } finally {
    await stop();
  }
}

function hostScanOf({ host, ports }: { host?: string; ports?: string }): HostScan | undefined {
  if (host === undefined && ports === undefined) return undefined;
  if (host === undefined) throw new Error(`Name the host whose ports to scan. ${USAGE}`);
  return {
    host: valueOf(parseTarget(host)).host,
    ports: ports === undefined ? TOP_20_PORTS : valueOf(parsePortList(ports)),
  };
}

function valueOf<Value>(parsed: Parsed<Value>): Value {
  if (!parsed.ok) throw new Error(parsed.problem);
  return parsed.value;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
