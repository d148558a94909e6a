import { startDemoNetwork } from '../../dev/demo/startDemoNetwork';
import { FakeNetworkStatus } from '../fakes/FakeNetworkStatus';
import { launchApp } from '../launchApp';
import { onScreen, see, tap, tapBarButton } from '../user';

let demo;

beforeAll(async () => {
  demo = await startDemoNetwork({ prefixLength: 27 });
});

afterAll(() => demo.stop());

async function openPortScanOfNas() {
  const engine = { ...demo.engine, tcpProbe: jest.fn(demo.engine.tcpProbe) };
  await launchApp({ engine, networkStatus: new FakeNetworkStatus(demo.interfaces) });
  await tap('Scan');
  await see('Last scan just now');
  await tap(/^DiskStation,/);
  await tap('Port scan');
  engine.tcpProbe.mockClear();
  return engine;
}

test("a free user's port scan of a device probes 20 ports", async () => {
  const engine = await openPortScanOfNas();

  await tap('Scan ports');

  await see('20 ports probed: 4 open, 16 closed');
  expect(new Set(engine.tcpProbe.mock.calls.map(([, port]) => port)).size).toBe(20);
});

test('the custom range opens the paywall, and stays locked after it', async () => {
  await openPortScanOfNas();

  await tap('Custom (Pro)');

  await see('Lifetime');
  await tapBarButton('Close');
  await see('Scan ports');
  expect(onScreen().queryByLabelText('Ports')).toBeNull();
});
