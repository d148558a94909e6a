import { startDemoNetwork } from '../../dev/demo/startDemoNetwork';
import { deviceRows } from '../devices/launchHome';
import { FakeNetworkStatus } from '../fakes/FakeNetworkStatus';
import { launchApp } from '../launchApp';
import { see, tap } from '../user';

let demo;

beforeAll(async () => {
  demo = await startDemoNetwork({ prefixLength: 27 });
});

afterAll(() => demo.stop());

test('the SSH chip lists only the hosts with port 22, as SSH hosts', async () => {
  await launchApp({ engine: demo.engine, networkStatus: new FakeNetworkStatus(demo.interfaces) });
  await tap('Scan');
  await see('Last scan just now');

  await tap('SSH');

  expect(deviceRows()).toHaveLength(2);
  expect(deviceRows()).toContainEqual(expect.stringContaining(`${demo.devices.pi.ip}, SSH host`));
  expect(deviceRows()).toContainEqual(
    expect.stringContaining(`${demo.devices.homelab.ip}, SSH host`),
  );
});
