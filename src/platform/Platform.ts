import type { Engine } from 'lanterm-engine/client/Engine';
import type { AppState } from './AppState';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { Dialogs } from './Dialogs';
import type { Links } from './Links';
import type { Navigator } from './Navigator';
import type { NetworkStatus } from './NetworkStatus';
import type { PurchaseProvider } from './PurchaseProvider';
import type { Secrets } from './Secrets';
import type { Sharing } from './Sharing';
import type { Storage } from './Storage';
import type { TerminalView } from './TerminalView';

/** Everything that the app needs from outside. Each entry point hands in its own. */
export interface Platform {
  engine: Engine;
  networkStatus: NetworkStatus;
  storage: Storage;
  secrets: Secrets;
  purchases: PurchaseProvider;
  navigator: Navigator;
  TerminalView: TerminalView;
  sharing: Sharing;
  clipboard: Clipboard;
  dialogs: Dialogs;
  links: Links;
  appState: AppState;
  clock: Clock;
}
