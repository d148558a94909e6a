import './likeHermes';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { ApplicationMock, mockNativeComponents } from 'react-native-navigation/Mock';
import { FakeStorage } from '../fakes/FakeStorage';
import { FakeNativeBonjour } from './FakeNativeBonjour';

const mockStorage = new FakeStorage();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: name => mockStorage.open(name),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, exists: async () => false } }));
jest.mock('react-native-keychain', () => ({
  getAllGenericPasswordServices: async () => [],
  getGenericPassword: async () => false,
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

// The entry point keeps the app to itself, so nothing could stop its real timers.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

// The whole app is compiled inside the test, once the native modules are in place.
jest.setTimeout(180_000);

test('on an iPhone, the release entry point gets as far as the network that the system reports', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Object.assign(NativeModules, {
    LantermBonjourIOS: new FakeNativeBonjour(),
    LantermEngine: { call: async () => '{"ok":null}' },
    LantermLocationIOS: {},
    LantermNetwork: {
      addresses: async () => [{ interfaceName: 'en0', address: '192.168.7.23', prefixLength: 24 }],
      joinedNetworks: async () => [],
      ssid: async () => null,
      startWatching: () => undefined,
      onChange: () => ({ remove: () => undefined }),
    },
  });
  mockNativeComponents();

  render(<ApplicationMock entryPoint={() => jest.requireActual('../../index')} />);
  fireEvent.press(await screen.findByText('Continue'));

  expect(await screen.findByText(/192\.168\.7\.0\/24/)).toBeOnTheScreen();
});
