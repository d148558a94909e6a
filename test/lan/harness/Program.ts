import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { makeFolder } from './isolation';
import type { Command } from './run';
import { waitUntil } from './waitUntil';

/** A program in the background. It has its own process namespace, so its children end with it. */
export class Program {
  private readonly unshare: ChildProcess;
  private readonly logFile: string;

  constructor(...command: Command) {
    this.logFile = `${makeFolder('program')}/log`;
    const log = openSync(this.logFile, 'a');
    const args = ['--pid', '--fork', '--kill-child', ...command];
    // Standard input stays open, since wirefilter quits at its end.
    this.unshare = spawn('unshare', args, { stdio: ['pipe', log, log] });
    this.unshare.unref();
    closeSync(log);
  }

  /** The id of its first process, while that runs. */
  get pid(): number | undefined {
    if (this.hasEnded) return undefined;
    const { pid } = this.unshare;
    const child = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8');
    return child === '' ? undefined : Number(child);
  }

  /** All that it has printed so far, errors included. */
  log(): string {
    return readFileSync(this.logFile, 'utf8');
  }

  async waitForLog(text: string, times = 1): Promise<void> {
    try {
      await waitUntil(`"${text}" is printed`, () => {
        if (this.log().split(text).length > times) return true;
        if (this.hasEnded) throw new Error('The program ended early.');
        return false;
      });
    } catch (cause) {
      const command = this.unshare.spawnargs.join(' ');
      throw new Error(`${command}\nnever printed "${text}". Its log:\n${this.log()}`, { cause });
    }
  }

  async stop(): Promise<void> {
    await waitUntil('a killed program has ended', () => {
      this.kill();
      return this.hasEnded;
    });
  }

  private kill(): void {
    const { pid } = this;
    try {
      if (pid !== undefined) process.kill(pid, 'SIGKILL');
    } catch (error) {
      const endedMeanwhile = (error as NodeJS.ErrnoException).code === 'ESRCH';
      if (!endedMeanwhile) throw error;
    }
  }

  private get hasEnded(): boolean {
    return this.unshare.exitCode !== null || this.unshare.signalCode !== null;
  }
}
