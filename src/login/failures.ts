import { EngineError } from 'lanterm-engine/client/EngineError';
import type { Host } from '../hosts/Host';
import { explainRefusal, type Refusal } from '../hosts/Outcome';
import { oneLine } from '../net/networkText';
import type { LoginFailure, NoLogin } from './LoginResult';

export const AUTHENTICATION_FAILED = 'Authentication failed.';

const MAX_DETAIL_LENGTH = 400;
const ALLOW_ACCESS = "Local network access is off. Allow it in your phone's settings.";

/** Thrown by any step of a login to end it with this result. */
export class LoginEnded extends Error {
  constructor(readonly result: NoLogin) {
    super(result.kind);
  }
}

export function cancelled(): LoginEnded {
  return new LoginEnded({ kind: 'cancelled' });
}

export function failed(message: string, detail: string): LoginEnded {
  return new LoginEnded(failure(message, detail));
}

export function refused(refusal: Refusal): LoginEnded {
  if (refusal.kind === 'cancelled') return cancelled();
  const { message, detail } = explainRefusal(refusal);
  return failed(message, detail);
}

export function resultOfError(error: unknown, host: Host, accessDenied: boolean): NoLogin {
  if (error instanceof LoginEnded) return error.result;
  if (error instanceof EngineError) return explain(error, host, accessDenied);
  // Nothing vouches that the text of any other error is free of secrets.
  return failure('Lanterm could not log in.', 'Try again, or restart the app.');
}

function explain(error: EngineError, saved: Host, accessDenied: boolean): LoginFailure {
  const { host, port } = saved;
  switch (error.kind) {
    case 'timedOut':
    case 'hostUnreachable':
      return failure(
        'Host unreachable (10 s).',
        accessDenied ? ALLOW_ACCESS : `Check that ${host} is on, and that you are on its network.`,
      );
    case 'refused':
      return failure(
        'Connection refused.',
        `Nothing listens on port ${port} of ${host}. Check the port, and that SSH is turned on.`,
      );
    case 'noSuchName':
      return failure('Host not found.', `No address is known for ${host}. Check the name.`);
    case 'notSsh':
      return failure('Not an SSH server.', `Something else answers on port ${port} of ${host}.`);
    case 'noCommonAlgorithm': {
      const hint = saved.allowOldAlgorithms ? '' : 'Old algorithms are off for this host.';
      const offers = `The server offers ${error.offered.join(', ')}.`;
      return failure('No encryption in common.', `${hint} ${offers}`);
    }
    case 'disconnected':
      return /authentication/i.test(error.message)
        ? failure(AUTHENTICATION_FAILED, error.message)
        : failure('The server closed the connection.', error.message);
    case 'connectionLost':
    case 'closed':
      return failure('Connection lost.', 'It ended before the login was over. Try again.');
    case 'networkDown':
    case 'noLocalNetwork':
      return failure(
        'No network.',
        `This phone has no way to reach ${host}. Check its connection.`,
      );
    case 'notPermitted':
      return failure('This phone blocked the connection.', ALLOW_ACCESS);
    default:
      return failure('Lanterm could not log in.', error.message);
  }
}

function failure(message: string, detail: string): LoginFailure {
  return { kind: 'failed', message, detail: oneLine(detail, MAX_DETAIL_LENGTH) };
}
