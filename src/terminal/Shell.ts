import type { ShellEnd, ShellOptions, SshConnection } from 'lanterm-engine/client/Engine';
import { isEngineError } from 'lanterm-engine/client/EngineError';
import type { Size } from '../../terminal-page/messages';
import type { Clock } from '../platform/Clock';
import type { Output } from './Output';

const OPEN_TIMEOUT_MS = 10_000;
/** Outlasts a Wi-Fi blip, and still shows a dead link within ten seconds. */
const ALIVE_TIMEOUT_MS = 8000;

/** The shell on a connection that is logged in. It owns that connection. */
export class Shell {
  private closed = false;
  private currentCheck: Promise<boolean> | undefined = undefined;

  /** `onEnd` is not called after `close`. */
  constructor(
    private readonly connection: SshConnection,
    private readonly onEnd: (end: ShellEnd) => void,
  ) {}

  /** Answers whether the server gave a shell in time. A lost connection also calls `onEnd`. */
  async open(options: ShellOptions, clock: Clock): Promise<boolean> {
    const cancelTimeout = clock.after(OPEN_TIMEOUT_MS, () => this.close());
    await this.connection.openShell(options).catch(error => {
      if (isEngineError(error, 'connectionLost')) this.end({ kind: 'connectionLost' });
      else this.close();
    });
    cancelTimeout();
    return !this.closed;
  }

  /** Reads only as fast as the page draws, which makes the server wait too. */
  async pipeTo(output: Output): Promise<void> {
    try {
      while (!this.closed) {
        await output.room();
        const read = await this.connection.read();
        if (read.kind === 'end') return this.end(read.reason);
        // On a slow link, the answer to a check may be queued behind a lot of output.
        this.abandonCheck();
        output.send(read.data);
      }
    } catch {
      this.end({ kind: 'connectionLost' });
    }
  }

  write(data: string): void {
    this.connection.write(data).catch(leaveToReader);
  }

  resize({ cols, rows }: Size): void {
    this.connection.resize(cols, rows).catch(leaveToReader);
  }

  async endIfDead(): Promise<void> {
    const check = this.connection.checkAlive(ALIVE_TIMEOUT_MS);
    this.currentCheck = check;
    const alive = await check.catch(() => false);
    if (!alive && this.currentCheck === check) this.end({ kind: 'connectionLost' });
  }

  abandonCheck(): void {
    this.currentCheck = undefined;
  }

  close(): void {
    this.closed = true;
    void this.connection.close();
  }

  private end(end: ShellEnd): void {
    if (this.closed) return;
    this.close();
    this.onEnd(end);
  }
}

/** These calls fail only once the shell has ended. The reader gets its last lines, and the cause. */
function leaveToReader(): void {}
