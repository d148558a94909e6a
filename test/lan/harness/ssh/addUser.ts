import { mkdirSync, writeFileSync } from 'node:fs';
import type { Host } from '../Host';
import { script } from '../run';

export interface UserSpec {
  name?: string;
  /** An empty one lets the user in without any, where the server allows that. */
  password?: string;
  /** The user has to choose a new password at the next login. */
  passwordExpired?: boolean;
  /** Without any, the user has no ~/.ssh. */
  authorizedKeys?: string[];
}

export interface User {
  name: string;
  password: string;
  /** The test can read and write it under this same path. */
  home: string;
}

/** Adds an account that exists on this host only. Its shell is bash, and its prompt ends in `$ `. */
export async function addUser(host: Host, spec: UserSpec = {}): Promise<User> {
  const { name = 'demo', password = 'lantern-harbour-7', authorizedKeys = [] } = spec;
  const home = `${host.folder}/home/${name}`;
  mkdirSync(home, { recursive: true });
  if (authorizedKeys.length > 0) {
    mkdirSync(`${home}/.ssh`, { mode: 0o700 });
    writeFileSync(`${home}/.ssh/authorized_keys`, `${authorizedKeys.join('\n')}\n`, {
      mode: 0o600,
    });
  }
  // The machine's own start-up files may be slow, or print things.
  host.writeEtc('profile', "export LANG=C.UTF-8\nPS1='\\u@\\h:\\w\\$ '\n");
  host.writeEtc('bash.bashrc', '');
  host.writeEtc('motd', '');

  const passwordFile = `${host.folder}/${name}.password`;
  writeFileSync(passwordFile, `${name}:${password}\n`);
  await host.run(
    ...script(
      `useradd --no-log-init --no-user-group --home-dir ${home} --shell /bin/bash ${name}`,
      `chown -R ${name}: ${home}`,
      password === '' ? `passwd --delete ${name}` : `chpasswd <${passwordFile}`,
    ),
  );
  if (spec.passwordExpired) await host.run('chage', '--lastday', '0', name);
  return { name, password, home };
}
