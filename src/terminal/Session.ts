import { encode } from 'js-base64';
import type { SshConnection } from 'lanterm-engine/client/Engine';
import { action, compareShallow, makeObservable, observable, observableRef } from 'mobx';
import type { Size } from '../../terminal-page/messages';
import type { Logins } from '../login/createLogins';
import type { Login } from '../login/Login';
import type { Clock } from '../platform/Clock';
import { newId } from '../storage/newId';
import { isoDate } from '../time/timeText';
import { explainEnd, NO_SHELL, type Explanation } from './explainEnd';
import { Output } from './Output';
import type { PageChannel } from './PageChannel';
import { Shell } from './Shell';
import { withStartCommand } from './withStartCommand';

export type Ended = { kind: 'disconnected' | 'failed' } & Explanation;
export type SessionState = { kind: 'connecting'; login: Login } | { kind: 'connected' } | Ended;

export interface SessionDependencies {
  clock: Clock;
  logins: Pick<Logins, 'start'>;
  page: PageChannel;
  /** The user has given up the first login, so the session has nothing to show. */
  onAbandoned(session: Session): void;
}

const MEASURE_LIMIT_MS = 3000;

/** Keeps the last shell's lines, and undoes the modes that a program there left on. */
const FRESH_START = encode(
  [
    '\x18', // Ends a sequence that was cut short.
    '\x1b[?1049h\x1b[?1049l', // Leaves the full-screen buffer, and does nothing outside it.
    '\x1b[!p\x1b[?1000l\x1b[?1006l', // Resets modes, and the mouse.
    '\r\n\x1b[J',
  ].join(''),
);

/** One tab of the terminal. It starts to log in at once, and outlives each connection. */
export class Session {
  readonly id = newId();
  readonly startedAt: string;
  readonly output: Output;
  state: SessionState;
  /** The usual size, until the page has measured. */
  size: Size = { cols: 80, rows: 24 };
  /** What a program on the server would like to put on the clipboard. */
  offeredCopy: string | undefined = undefined;
  private shell: Shell | undefined = undefined;
  private closed = false;
  private markMeasured: (() => void) | undefined = undefined;
  private readonly measured = new Promise<void>(resolve => (this.markMeasured = resolve));

  constructor(
    readonly hostId: string,
    readonly title: string,
    private readonly deps: SessionDependencies,
  ) {
    this.startedAt = isoDate(deps.clock.now());
    this.output = new Output(this.id, deps.page, deps.clock);
    this.output.openInPage(this.size);
    this.state = this.logIn(() => deps.onAbandoned(this));
    makeObservable<Session, 'become'>(this, {
      state: observableRef,
      offeredCopy: observable,
      become: action,
      setOfferedCopy: action,
    });
  }

  get isLive(): boolean {
    return this.state.kind === 'connected';
  }

  get ended(): Ended | undefined {
    return 'message' in this.state ? this.state : undefined;
  }

  reconnect(): void {
    const ended = this.ended ?? this.login?.interruption;
    if (ended) this.become(this.logIn(() => this.become(ended)));
  }

  write(data: string): void {
    if (this.isLive) this.shell?.write(data);
  }

  resize(size: Size): void {
    this.markMeasured?.();
    if (compareShallow(size, this.size)) return;
    this.size = size;
    if (this.isLive) this.shell?.resize(size);
  }

  async endIfDead(): Promise<void> {
    if (this.isLive) await this.shell?.endIfDead();
  }

  abandonCheck(): void {
    this.shell?.abandonCheck();
  }

  setOfferedCopy(text: string | undefined): void {
    this.offeredCopy = text;
  }

  close(): void {
    this.closed = true;
    if (this.state.kind === 'connecting') this.state.login.cancel();
    this.shell?.close();
    this.output.closeInPage();
  }

  private get login(): Login | undefined {
    return this.state.kind === 'connecting' ? this.state.login : undefined;
  }

  private logIn(onCancelled: () => void): SessionState {
    const login = this.deps.logins.start(this.hostId);
    void login.result.then(result => {
      const isWanted = !this.closed && this.login === login;
      if (!isWanted) return result.kind === 'loggedIn' ? result.connection.close() : undefined;
      if (result.kind === 'cancelled') return onCancelled();
      this.showBanner(login.banner);
      if (result.kind === 'failed') return this.become(result);
      const { connection } = result;
      const command = login.host?.startCommand;
      return this.runShell(command ? withStartCommand(connection, command) : connection);
    });
    return { kind: 'connecting', login };
  }

  /** What the server said during the login stays readable, below the last shell's lines. */
  private showBanner(banner: string): void {
    if (this.shell) this.output.send(FRESH_START);
    this.shell = undefined;
    if (banner) this.output.send(encode(`${banner}\n`.replaceAll('\n', '\r\n')));
  }

  private async runShell(connection: SshConnection): Promise<void> {
    const shell = new Shell(connection, end =>
      this.become({ kind: 'disconnected', ...explainEnd(end) }),
    );
    this.shell = shell;
    if (this.deps.page.isAttached) await this.awaitSize();
    const { size } = this;
    const opened = await shell.open(size, this.deps.clock);
    if (!opened) return this.become(this.ended ?? { kind: 'failed', ...NO_SHELL });
    if (this.size !== size) shell.resize(this.size);
    this.become({ kind: 'connected' });
    await shell.pipeTo(this.output);
  }

  /** A login can be quicker than a new page, and a program that starts at 80 × 24 draws wrongly. */
  private async awaitSize(): Promise<void> {
    const cancelLimit = this.deps.clock.after(MEASURE_LIMIT_MS, () => this.markMeasured?.());
    await this.measured;
    cancelLimit();
  }

  private become(state: SessionState): void {
    this.state = state;
  }
}
