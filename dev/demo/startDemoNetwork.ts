import { setMaxListeners } from 'node:events';
import { createEngine } from 'lanterm-engine/client/createEngine';
import type { Engine } from 'lanterm-engine/client/Engine';
import type { Call } from 'lanterm-engine/client/send';
import type { NetworkInterface } from '../../src/platform/NetworkStatus';
import { startEngine } from '../engine/startEngine';
import { Confinement } from './Confinement';
import { DEMO_DEVICES, PHONE_IP } from './demoDevices';
import { RunningDevice } from './RunningDevice';
import { startDnsServer } from './startDnsServer';

export interface DemoOptions {
  /** 27 is the smallest subnet that holds every device, and the quickest to scan. */
  prefixLength?: number;
}

export interface DemoNetwork {
  /** The real engine, confined to this network. */
  engine: Engine;
  /** Those of a phone on this network. */
  interfaces: NetworkInterface[];
  devices: Record<keyof typeof DEMO_DEVICES, RunningDevice>;
  /** Confines one more engine to this network. */
  confine(call: Call): Call;
  /** Stopping twice does nothing. */
  stop(): Promise<void>;
}

/** A home network at 192.168.1.0 whose devices are servers on 127.0.0.1. */
export async function startDemoNetwork(options: DemoOptions = {}): Promise<DemoNetwork> {
  const running = startEngine();
  const devices = await startDevices();
  const dns = await startDnsServer();

  const stopping = new AbortController();
  // Every probe that meets silence listens to it.
  setMaxListeners(Infinity, stopping.signal);
  const world = { devices: Object.values(devices), dnsPort: dns.port, stopped: stopping.signal };
  const confine = (call: Call): Call => new Confinement(call, world).call;

  return {
    engine: createEngine(confine(running.call)),
    interfaces: [demoWifi(options)],
    devices,
    confine,
    async stop() {
      if (stopping.signal.aborted) return;
      stopping.abort();
      await running.stop();
      await Promise.all([dns, ...world.devices].map(each => each.stop()));
    },
  };
}

async function startDevices(): Promise<DemoNetwork['devices']> {
  const entries = Object.entries(DEMO_DEVICES).map(async ([key, spec]) => [
    key,
    await RunningDevice.start(spec),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function demoWifi({ prefixLength = 24 }: DemoOptions): NetworkInterface {
  return {
    name: 'demo0',
    kind: 'wifi',
    ssid: 'Demo Wi-Fi',
    ipv4: { address: PHONE_IP, prefixLength },
    ipv6: ['fe80::1c4f:9aff:fe27:5b10', 'fd12:3456:789a:1:1c4f:9aff:fe27:5b10'],
    gateway: DEMO_DEVICES.router.ip,
    dnsServers: [DEMO_DEVICES.router.ip],
  };
}
