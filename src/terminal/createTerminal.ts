import { reaction } from 'mobx';
import type { NetworkStore } from '../net/NetworkStore';
import type { AppState } from '../platform/AppState';
import { Bridge, type BridgeDependencies } from './Bridge';
import { PageChannel } from './PageChannel';
import { Sessions, type SessionsDependencies } from './Sessions';

export interface Terminal {
  sessions: Sessions;
  page: PageChannel;
  bridge: Bridge;
  connect(hostId: string): void;
  clear(): void;
  dispose(): void;
}

interface Dependencies extends Omit<
  SessionsDependencies & BridgeDependencies,
  'page' | 'sessions'
> {
  appState: AppState;
  network: Pick<NetworkStore, 'interfaces'>;
}

export function createTerminal(deps: Dependencies): Terminal {
  const page = new PageChannel();
  const sessions = new Sessions({ ...deps, page });
  const bridge = new Bridge({ ...deps, page, sessions });
  const endDeadSessions = (): void => sessions.all.forEach(session => void session.endIfDead());

  const subscriptions = [
    bridge.dispose,
    reaction(() => deps.network.interfaces, endDeadSessions),
    deps.appState.onChange(visibility => {
      if (visibility === 'active') endDeadSessions();
      // A suspended app cannot hear an answer, so its silence would prove nothing.
      if (visibility === 'background') sessions.all.forEach(session => session.abandonCheck());
    }),
    reaction(
      () => deps.entitlement.isPro,
      isPro => {
        if (!isPro) sessions.closeAll();
      },
    ),
  ];

  return {
    sessions,
    page,
    bridge,
    connect: hostId => sessions.connect(hostId),
    clear: () => sessions.closeAll(),
    dispose() {
      subscriptions.forEach(cancel => cancel());
      sessions.closeAll();
    },
  };
}
