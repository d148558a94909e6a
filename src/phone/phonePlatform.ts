import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { createEngine } from 'lanterm-engine/client/createEngine';
import NativeEngine from 'lanterm-engine/specs/NativeEngine';
import { Linking, Platform as Phone } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { Platform } from '../platform/Platform';
import { inBatches } from './inBatches';
import { keychainSecrets } from './keychainSecrets';
import { createNavigator } from './navigation/createNavigator';
import { androidNetworking } from './network/androidNetworking';
import { iosNetworking } from './network/iosNetworking';
import { systemAppState } from './systemAppState';
import { systemClock } from './systemClock';
import { systemDialogs } from './systemDialogs';
import { removeSharedFiles, systemSharing } from './systemSharing';
import { TerminalWebView } from './TerminalWebView';

/** The platform on a real phone. The entry point adds the purchases. */
export function phonePlatform(): Omit<Platform, 'purchases'> {
  const engine = createEngine(request => NativeEngine.call(request));
  const time = { appState: systemAppState, clock: systemClock };
  void removeSharedFiles();

  return {
    ...time,
    ...(Phone.OS === 'ios' ? iosNetworking({ ...time, engine }) : androidNetworking(engine)),
    storage: { open: name => inBatches(createAsyncStorage(name)) },
    secrets: keychainSecrets(Keychain),
    navigator: createNavigator(),
    TerminalView: TerminalWebView,
    sharing: systemSharing,
    clipboard: { read: () => Clipboard.getString(), write: text => Clipboard.setString(text) },
    dialogs: systemDialogs,
    links: { open: url => Linking.openURL(url), openSettings: () => Linking.openSettings() },
  };
}
