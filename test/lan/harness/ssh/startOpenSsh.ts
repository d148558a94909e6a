import { writeFileSync } from 'node:fs';
import type { Host } from '../Host';
import { run, script } from '../run';
import { generateKey, type SshKey } from './generateKey';
import type { SshServer } from './SshServer';

export interface OpenSshSpec {
  port?: number;
  /** The default is one new Ed25519 key. */
  hostKeys?: [SshKey, ...SshKey[]];
  /** As in sshd_config, such as `{ UsePAM: 'yes', KbdInteractiveAuthentication: 'yes' }`. */
  options?: Record<string, string | number>;
  /** Shown before login. */
  banner?: string;
  /** The user whom PAM asks for `oneTimeCode()` before the password. */
  oneTimeCodeFor?: string;
}

export interface OpenSshServer extends SshServer {
  /** Stops this server, and returns one that differs only by the changes. */
  restart(changes?: OpenSshSpec): Promise<OpenSshServer>;
}

/** The options of a server that asks its questions through PAM, and takes no plain password. */
export const KEYBOARD_INTERACTIVE = {
  PasswordAuthentication: 'no',
  KbdInteractiveAuthentication: 'yes',
  UsePAM: 'yes',
};

const DEFAULT_OPTIONS = {
  KbdInteractiveAuthentication: 'no',
  LogLevel: 'VERBOSE',
  MaxStartups: 1000,
  PidFile: 'none',
};

const OATH_SECRET = '00112233445566778899aabbccddeeff00112233';

export async function startOpenSsh(host: Host, spec: OpenSshSpec = {}): Promise<OpenSshServer> {
  const port = spec.port ?? 22;
  const hostKeys = spec.hostKeys ?? [await generateKey()];
  const config = `${host.folder}/sshd-${port}.conf`;
  const options: OpenSshSpec['options'] = { ...DEFAULT_OPTIONS, Port: port, ...spec.options };
  if (spec.banner !== undefined) {
    options.Banner = `${config}.banner`;
    writeFileSync(options.Banner, spec.banner);
  }
  const lines = [
    ...hostKeys.map(key => `HostKey ${key.path}\n`),
    ...Object.entries(options).map(([name, value]) => `${name} ${value}\n`),
  ];
  writeFileSync(config, lines.join(''));

  const sshd = host.spawn(
    ...script(
      `mount --bind ${writePamRules(config, spec)} /etc/pam.d/sshd`,
      // sshd insists on being started by its full path.
      `"$(command -v sshd)" -D -e -f ${config}`,
    ),
  );
  await sshd.waitForLog('Server listening on');
  return {
    port,
    fingerprint: hostKeys[0].fingerprint,
    log: () => sshd.log(),
    stop: () => sshd.stop(),
    async restart(changes) {
      await sshd.stop();
      return startOpenSsh(host, { ...spec, hostKeys, ...changes });
    },
  };
}

/** The code that a server with `oneTimeCodeFor` accepts now, once. */
export async function oneTimeCode(): Promise<string> {
  return (await run('oathtool', '--totp', OATH_SECRET)).trim();
}

function writePamRules(config: string, { oneTimeCodeFor }: OpenSshSpec): string {
  const rules = ['auth', 'account', 'password', 'session'].map(
    step => `${step} required pam_unix.so nullok\n`,
  );
  if (oneTimeCodeFor !== undefined) {
    writeFileSync(`${config}.oath`, `HOTP/T30 ${oneTimeCodeFor} - ${OATH_SECRET}\n`);
    rules.unshift(`auth requisite pam_oath.so usersfile=${config}.oath window=5\n`);
  }
  writeFileSync(`${config}.pam`, rules.join(''));
  return `${config}.pam`;
}
