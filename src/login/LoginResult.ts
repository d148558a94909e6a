import type { SshConnection } from 'lanterm-engine/client/Engine';

/** Whoever is given the connection must close it. */
export interface LoggedIn {
  kind: 'loggedIn';
  connection: SshConnection;
}

export interface LoginFailure {
  kind: 'failed';
  message: string;
  detail: string;
}

export type NoLogin = LoginFailure | { kind: 'cancelled' };
export type LoginResult = LoggedIn | NoLogin;
