import { setImmediate as settle } from 'node:timers/promises';
import { HOME_WIFI, MOBILE_DATA } from '../../test/fakes/FakeNetworkStatus';
import { fakePlatform } from '../../test/fakes/fakePlatform';
import { NetworkStore } from './NetworkStore';

async function onWifi() {
  const platform = fakePlatform({ engine: { setLocalNetwork: jest.fn() } });
  const network = new NetworkStore(platform);
  await network.refresh();
  return { ...platform, network };
}

test('the link goes when the phone leaves Wi-Fi', async () => {
  const { network, networkStatus } = await onWifi();

  networkStatus.changeTo([MOBILE_DATA]);
  await settle();

  expect(network.link).toBeUndefined();
});

test('the engine is told which network to bind its sockets to', async () => {
  const { engine, networkStatus } = await onWifi();

  networkStatus.changeTo([MOBILE_DATA, { ...HOME_WIFI, handle: '432902426637' }]);
  await settle();

  expect(engine.setLocalNetwork).toHaveBeenLastCalledWith({
    interfaceName: 'wlan0',
    address: '192.168.1.23',
    prefixLength: 24,
    handle: '432902426637',
  });
});

test('a permission withdrawn in the system settings is noticed on return', async () => {
  const { network, networkStatus, appState } = await onWifi();
  await network.requestPermission();

  networkStatus.permission = 'denied';
  appState.set('active');
  await settle();

  expect(network.permission).toBe('denied');
});

test('a return to the app raises no prompt before onboarding has asked', async () => {
  const { networkStatus, appState } = await onWifi();

  appState.set('active');
  await settle();

  expect(networkStatus.prompted).toBe(false);
});

test('the link stays when the system fails to list its interfaces', async () => {
  const { network, networkStatus } = await onWifi();
  networkStatus.interfaceInfo = () => Promise.reject(new Error('getifaddrs failed'));

  await network.refresh();

  expect(network.link.name).toBe('wlan0');
});
