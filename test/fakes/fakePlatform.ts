import { systemClock } from '../../src/phone/systemClock';
import { FakeAppState } from './FakeAppState';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakePurchases } from './FakePurchases';
import { FakeSecrets } from './FakeSecrets';
import { FakeStorage } from './FakeStorage';
import { FakeClipboard, FakeDialogs, FakeLinks, FakeSharing } from './smallFakes';

/** Enough of an engine for an app that sends nothing. */
const idleEngine = { reset: async () => undefined, setLocalNetwork: async () => undefined };

/** All of a platform that stores need. A test hands in the parts that it cares about. */
export function fakePlatform(parts = {}) {
  return {
    engine: idleEngine,
    networkStatus: new FakeNetworkStatus(),
    storage: new FakeStorage(),
    secrets: new FakeSecrets(),
    purchases: new FakePurchases(),
    sharing: new FakeSharing(),
    clipboard: new FakeClipboard(),
    dialogs: new FakeDialogs(),
    links: new FakeLinks(),
    appState: new FakeAppState(),
    clock: systemClock,
    ...parts,
  };
}
