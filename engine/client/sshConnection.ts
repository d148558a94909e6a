import pLimit from 'p-limit';
import type { AuthResult, SshConnection } from './Engine';
import type { AuthStep, SshAction } from './generated/messages';
import { ignoreClosed, type Send } from './send';

export function sshConnection(send: Send, id: number): SshConnection {
  const act = <Answer = void>(action: SshAction) => send<Answer>({ op: 'ssh', id, action });
  const auth = (step: AuthStep) => act<AuthResult>({ kind: 'auth', step });
  // The engine runs requests in any order, so two in flight could swap.
  const inWriteOrder = pLimit(1);
  const inResizeOrder = pLimit(1);

  return {
    authNone: user => auth({ kind: 'none', user }),
    authPassword: (user, password) => auth({ kind: 'password', user, password }),
    authKey: (user, privateKey) => auth({ kind: 'key', user, privateKey }),
    authInteractive: user => auth({ kind: 'interactive', user }),
    authAnswer: answers => auth({ kind: 'answer', answers }),
    nextBanner: () => act({ kind: 'nextBanner' }),
    openShell: options => act({ kind: 'openShell', ...options }),
    exec: (command, options) => act({ kind: 'exec', command, ...options }),
    read: () => act({ kind: 'read' }),
    write: data => inWriteOrder(() => act({ kind: 'write', data })),
    resize: (cols, rows) => inResizeOrder(() => act({ kind: 'resize', cols, rows })),
    checkAlive: timeoutMs => act({ kind: 'checkAlive', timeoutMs }),
    close: () => send({ op: 'sshClose', id }).catch(ignoreClosed),
  };
}
