import type { SshConnection } from 'lanterm-engine/client/Engine';

export interface LoginFailure {
  kind: 'failed';
  message: string;
  detail: string;
}

/** Whoever is given a connection must close it. */
export type LoginResult =
  { kind: 'loggedIn'; connection: SshConnection } | LoginFailure | { kind: 'cancelled' };
