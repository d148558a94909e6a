import { spawn } from 'node:child_process';
import { spawn as spawnInTerminal, type IPty } from 'node-pty';
import type { ServerChannel, Session } from 'ssh2';
import type { Account } from './Account';

/** Little, so that Ctrl-C during a flood shows soon. ssh2 alone would queue 2 MB. */
const MAX_UNSENT_BYTES = 32 * 1024;

interface Size {
  cols: number;
  rows: number;
}

/** Gives a logged-in client a shell, or runs its one command. */
export function serveSession(session: Session, account: Account): void {
  let size: Size = { cols: 80, rows: 24 };
  let shell: IPty | undefined;

  // ssh2 passes no `accept` when the client wants no reply.
  function resize(accept: (() => void) | undefined, _reject: unknown, { cols, rows }: Size) {
    // A client with no terminal of its own sends zeros.
    size = { cols: cols || size.cols, rows: rows || size.rows };
    shell?.resize(size.cols, size.rows);
    accept?.();
  }

  session.on('pty', resize);
  session.on('window-change', resize);
  session.on('shell', accept => {
    shell = startShell(accept(), account, size);
    shell.onExit(() => (shell = undefined));
  });
  session.on('exec', (accept, _reject, { command }) => runCommand(accept(), account, command));
}

function startShell(channel: ServerChannel, account: Account, size: Size): IPty {
  const shell = spawnInTerminal('bash', ['--norc'], {
    ...size,
    name: 'xterm-256color',
    cwd: account.home,
    env: environmentOf(account),
    encoding: null,
  });
  const output = shell.onData(bytes => {
    channel.write(bytes, () => channel.writableLength === 0 && shell.resume());
    if (channel.writableLength > MAX_UNSENT_BYTES) shell.pause();
  });
  shell.onExit(({ exitCode }) => finish(channel, exitCode));
  channel.on('data', (bytes: Buffer) => shell.write(bytes));
  channel.on('close', () => {
    output.dispose();
    shell.kill();
  });
  return shell;
}

function runCommand(channel: ServerChannel, account: Account, command: string): void {
  const child = spawn('sh', ['-c', command], { cwd: account.home, env: environmentOf(account) });
  // A command may end without reading its input.
  channel.pipe(child.stdin).on('error', () => channel.resume());
  child.stdout.pipe(channel, { end: false });
  child.stderr.pipe(channel.stderr, { end: false });
  child.on('close', status => finish(channel, status ?? 1));
  channel.on('close', () => child.kill());
}

function finish(channel: ServerChannel, status: number): void {
  channel.exit(status);
  channel.end();
}

function environmentOf({ home, username, hostname }: Account): NodeJS.ProcessEnv {
  return {
    PATH: process.env.PATH,
    HOME: home,
    // On macOS the temporary folder is behind a link, which would spoil the `~` in the prompt.
    PWD: home,
    USER: username,
    LANG: process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8',
    PS1: `\\[\\e[1;32m\\]${username}@${hostname}\\[\\e[0m\\]:\\[\\e[1;34m\\]\\w\\[\\e[0m\\]$ `,
    HISTFILE: '',
    BASH_SILENCE_DEPRECATION_WARNING: '1',
  };
}
