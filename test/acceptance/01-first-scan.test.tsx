import { startDemoNetwork } from '../../dev/demo/startDemoNetwork';
import { FakeNetworkStatus } from '../fakes/FakeNetworkStatus';
import { launchApp } from '../launchApp';
import { onScreen, openTab, see, tap } from '../user';

let demo;

beforeAll(async () => {
  demo = await startDemoNetwork({ prefixLength: 27 });
});

afterAll(() => demo.stop());

test('the first scan shows progress, fills the list and leaves one completed scan', async () => {
  const networkStatus = new FakeNetworkStatus(demo.interfaces);
  const countWithPhone = Object.keys(demo.devices).length + 1;
  await launchApp({ firstLaunch: true, engine: demo.engine, networkStatus });
  await tap('Continue');
  await see('No scan yet — tap Scan.');

  await tap('Scan');

  expect(onScreen().getByRole('progressbar', { value: { max: 30 } })).toBeOnTheScreen();
  await see('Last scan just now');
  await see(`${countWithPhone} online`);
  await see(demo.devices.pi.ip);
  await openTab('History');
  await see('Demo Wi-Fi · Completed');
  expect(onScreen().getByText(/^\d+ devices$/)).toHaveTextContent(`${countWithPhone} devices`);
});
