import { startEngine } from '../../../dev/engine/startEngine';
import { fixedNetworkStatus } from '../../../dev/fixedNetworkStatus';
import { hostNetwork } from '../../../dev/hostNetwork';
import { loadApp } from '../../loadApp';
import { startLan } from '../harness/startLan';

const running = [];

afterEach(() => Promise.all(running.splice(0).map(each => each.stop())));

/** A Pro user's tools with the real engine, on a LAN with one host. */
export async function toolsOnLan(hostSpec = {}) {
  const ip = '192.168.1.10';
  const lan = await startLan({ dns: hostSpec.dns && ip });
  const engine = startEngine();
  running.push(engine, lan);
  const host = await lan.addHost({ ip, ...hostSpec });
  const wifi = { ...hostNetwork(lan.phone.interfaceName), dnsServers: hostSpec.dns ? [ip] : [] };
  const networkStatus = fixedNetworkStatus([wifi]);
  const { app } = await loadApp({ pro: true, engine: engine.engine, networkStatus });
  return { lan, host, tools: app.tools, enginePid: engine.pid };
}

export async function reportOf(tool, request) {
  await tool.start(request);
  expect(tool.state).toEqual({ status: 'completed' });
  return tool.report;
}
