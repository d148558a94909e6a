import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createEngine } from 'lanterm-engine/client/createEngine';
import type { Engine } from 'lanterm-engine/client/Engine';
import type { Call } from 'lanterm-engine/client/send';

const BINARY = path.join(__dirname, '../../engine/target/release/lanterm-engine');
const STOPPED = JSON.stringify({ error: { kind: 'closed', message: 'The engine has stopped.' } });

export interface RunningEngine {
  engine: Engine;
  call: Call;
  pid: number;
  /** Resolves when the process has gone. Calls that are left fail as `closed`. */
  stop(): Promise<void>;
}

export interface EngineOptions {
  /** A command to run the engine under, such as `['prlimit', '--nofile=256']`. */
  commandPrefix?: string[];
}

/** Runs the crate that the phones link as a child process. */
export function startEngine({ commandPrefix = [] }: EngineOptions = {}): RunningEngine {
  if (!existsSync(BINARY)) throw new Error('The engine is not built. Run `npm run build:engine`.');
  const [command = BINARY, ...args] = [...commandPrefix, BINARY];
  const child = spawn(command, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  if (child.pid === undefined) throw new Error(`Could not run ${command}.`);

  const waiting = new Map<number, (response: string) => void>();
  let lastTag = 0;

  createInterface({ input: child.stdout }).on('line', line => {
    const space = line.indexOf(' ');
    const tag = Number(line.slice(0, space));
    waiting.get(tag)?.(line.slice(space + 1));
    waiting.delete(tag);
  });

  function failWaiting(): void {
    waiting.forEach(answer => answer(STOPPED));
    waiting.clear();
  }
  child.on('close', failWaiting);
  child.stdin.on('error', failWaiting);
  const gone = new Promise<void>(resolve => child.on('close', () => resolve()));

  const call: Call = request =>
    new Promise(resolve => {
      if (!child.stdin.writable) return resolve(STOPPED);
      waiting.set(++lastTag, resolve);
      child.stdin.write(`${lastTag} ${request}\n`);
    });

  function stop(): Promise<void> {
    child.stdin.end();
    failWaiting();
    return gone;
  }

  return { engine: createEngine(call), call, pid: child.pid, stop };
}
