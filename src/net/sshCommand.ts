import { parse as parseShellWords } from 'shell-quote';
import { accept, refuse, type Parsed } from './Parsed';

/** The parts of an `ssh` command line that say where to connect, still as they were typed. */
export interface SshCommand {
  destination: string;
  port?: string;
  username?: string;
}

const COMMAND = /^(?:[$#%>]\s*)?ssh\s+/i;
/** Any switches, then one of OpenSSH's options that take a value, then that value if it is joined. */
const OPTION_WITH_VALUE = /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const SETTING_OF_OPTION: Record<string, string> = { p: 'port', l: 'user', J: 'proxyjump' };

export function isSshCommand(text: string): boolean {
  return COMMAND.test(text);
}

export function parseSshCommand(text: string): Parsed<SshCommand> {
  const line = text.replace(COMMAND, '');
  if (line.includes('$')) return refuse('Replace the shell variable with its value.');
  const words = parseShellWords(line).filter(word => typeof word === 'string');

  const settings = new Map<string | undefined, string>();
  let destination: string | undefined;
  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    const [, option, joinedValue] = OPTION_WITH_VALUE.exec(word) ?? [];
    if (option) settings.set(...settingOf(option, joinedValue || (words.shift() ?? '')));
    else if (word.startsWith('-')) continue;
    else if (destination === undefined) destination = word;
    else break; // The rest is a command for the server.
  }

  if (settings.has('proxyjump') || settings.has('proxycommand')) {
    return refuse('Lanterm cannot connect through a jump host.');
  }
  if (destination === undefined) return refuse('That ssh command names no host.');
  return accept({ destination, port: settings.get('port'), username: settings.get('user') });
}

function settingOf(option: string, value: string): [name: string | undefined, value: string] {
  if (option !== 'o') return [SETTING_OF_OPTION[option], value];
  const [name, setTo = ''] = value.split(/[\s=]+/);
  return [name?.toLowerCase(), setTo];
}
