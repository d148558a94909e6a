import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { assertIsolated } from './isolation';

export type Command = readonly [program: string, ...args: string[]];
export type Outcome = { status: number | null; stdout: string; stderr: string };

/** Runs a program on the phone, and tells how it ended. */
export async function attempt(...[program, ...args]: Command): Promise<Outcome> {
  assertIsolated();
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { status: child.exitCode, stdout, stderr };
}

/** Runs a program on the phone, and returns what it printed. Rejects if it fails. */
export async function run(...command: Command): Promise<string> {
  const { status, stdout, stderr } = await attempt(...command);
  if (status !== 0) throw new Error(`${command.join(' ')} failed (${status}):\n${stderr}${stdout}`);
  return stdout;
}

/** The command that runs these shell lines, and stops at the first that fails. */
export function script(...lines: string[]): Command {
  return ['sh', '-ec', lines.join('\n')];
}
