import { act, waitFor } from '@testing-library/react-native';
import { startEngine } from '../../../dev/engine/startEngine';
import { fixedNetworkStatus } from '../../../dev/fixedNetworkStatus';
import { hostNetwork } from '../../../dev/hostNetwork';
import { deviceRows } from '../../devices/launchHome';
import { launchApp } from '../../launchApp';
import { fill, onScreen, tap, tapBarButton } from '../../user';
import { startLan } from '../harness/startLan';

const PI = { ip: '192.168.1.20', tcp: [22], mdns: { hostname: 'pi-lab' } };

let lan;
let engineProcess;

beforeEach(async () => {
  lan = await startLan({ phone: '192.168.1.23/24' });
  engineProcess = startEngine();
});

afterEach(async () => {
  await engineProcess.stop();
  await lan.stop();
});

async function scan() {
  await tap('Scan');
  await waitFor(() => onScreen().getByLabelText('Scan'));
}

async function launchAndScan() {
  const networkStatus = fixedNetworkStatus([hostNetwork(lan.phone.interfaceName)]);
  const { app } = await launchApp({ pro: true, engine: engineProcess.engine, networkStatus });
  await scan();
  return app;
}

async function renamePi(name) {
  await tap(/^pi-lab/);
  await tap('Rename');
  await fill('Name', name);
  await tap('Save');
  await tapBarButton('Back');
}

function rowsBesidePhone() {
  return deviceRows()
    .filter(row => !row.startsWith('This phone'))
    .sort();
}

test('monitoring shows a host that is powered off as offline, and logs it', async () => {
  const pi = await lan.addHost(PI);
  await lan.addHost({ ip: '192.168.1.60', otherPorts: 'drop' });
  const app = await launchAndScan();
  await act(() => app.settings.update({ monitorIntervalSec: 30 }));
  await tap(/^Monitoring/);

  await pi.powerOff();

  await onScreen().findByText('Offline', {}, { timeout: 120_000, interval: 500 });
  expect(rowsBesidePhone()).toEqual([
    expect.stringMatching(/^192\.168\.1\.60, .*Online/),
    expect.stringMatching(/^pi-lab.*Offline/),
  ]);
  await tap('Activity');
  expect(await onScreen().findByLabelText(/^pi-lab.*Went offline/)).toBeOnTheScreen();
});

test('a name follows its device to a new address, not to the host that takes the old', async () => {
  const pi = await lan.addHost(PI);
  await launchAndScan();
  await renamePi('Lab Pi');

  await pi.moveTo('192.168.1.35');
  await lan.addHost({ ip: PI.ip, tcp: [62078], mdns: { hostname: 'tablet' } });
  await scan();

  expect(rowsBesidePhone()).toEqual([
    expect.stringMatching(/^Lab Pi, 192\.168\.1\.35, .*Online/),
    expect.stringMatching(/^tablet\.local, 192\.168\.1\.20, .*Online/),
  ]);
});

test('monitoring brings back a host that returns, but not one whose address was taken', async () => {
  const server = { ip: '192.168.1.21', tcp: [80], mdns: { hostname: 'server' } };
  const hosts = [await lan.addHost(PI), await lan.addHost(server)];
  await launchAndScan();
  for (const host of hosts) await host.powerOff();
  await scan();
  await hosts[1].powerOn();
  await lan.addHost({ ip: PI.ip, tcp: [62078], mdns: { hostname: 'tablet' } });

  await tap(/^Monitoring/);

  await onScreen().findByLabelText(/^server.*Online/, {}, { timeout: 120_000, interval: 500 });
  expect(rowsBesidePhone()).toContainEqual(expect.stringMatching(/^pi-lab.*Offline/));
});
