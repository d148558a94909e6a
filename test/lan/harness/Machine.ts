import type { Program } from './Program';
import type { Command } from './run';

/** What a daemon needs of the host that it runs on. */
export interface Machine {
  readonly folder: string;
  spawn(...command: Command): Program;
}
