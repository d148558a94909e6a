import { startDemoNetwork } from '../../dev/demo/startDemoNetwork';
import { FakeNetworkStatus } from '../fakes/FakeNetworkStatus';
import { launchApp } from '../launchApp';
import { onScreen, openTab, see, tap } from '../user';

let demo;

beforeAll(async () => {
  demo = await startDemoNetwork({ prefixLength: 27 });
});

afterAll(() => demo.stop());

/** On a busy machine, a scan that is not held back can end before the test has looked at it. */
function withProbesHeld(engine) {
  let releaseProbes;
  const released = new Promise(resolve => (releaseProbes = resolve));
  const tcpProbe = (...args) => released.then(() => engine.tcpProbe(...args));
  return { engine: { ...engine, tcpProbe }, releaseProbes };
}

test('the first scan shows progress, fills the list and leaves one completed scan', async () => {
  const networkStatus = new FakeNetworkStatus(demo.interfaces);
  const countWithPhone = Object.keys(demo.devices).length + 1;
  const { engine, releaseProbes } = withProbesHeld(demo.engine);
  await launchApp({ firstLaunch: true, engine, networkStatus });
  await tap('Continue');
  await see('No scan yet — tap Scan.');

  await tap('Scan');

  expect(onScreen().getByRole('progressbar', { value: { max: 30 } })).toBeOnTheScreen();
  releaseProbes();
  await see('Last scan just now');
  await see(`${countWithPhone} online`);
  await see(demo.devices.pi.ip);
  await openTab('History');
  await see('Demo Wi-Fi · Completed');
  expect(onScreen().getByText(/^\d+ devices$/)).toHaveTextContent(`${countWithPhone} devices`);
});
