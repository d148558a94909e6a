import { decode, encode } from 'js-base64';
import type { SshConnection } from 'lanterm-engine/client/Engine';
import { plainLines } from '../login/serverText';

/** `Current password:`, `Update now? [Y/n]`. */
const QUESTION = /[:?]( [[(][\w/]+[\])])?$/;
/** The terminal's own answers to a program's queries start with this. */
const ESC = '\x1b';

/**
 * The same connection, on which the command is typed at the shell's first prompt. Typed, it has
 * the profile's PATH and aliases, leaves the shell open, and works on a switch or on Windows too.
 * It is dropped if the user types first, since it could then land in any line or program.
 */
export function withStartCommand(connection: SshConnection, command: string): SshConnection {
  let isDue = true;
  return {
    ...connection,
    async read() {
      const read = await connection.read();
      if (isDue && read.kind === 'data' && endsInPrompt(decode(read.data))) {
        isDue = false;
        // A write fails only once the shell has ended, which the next read reports.
        connection.write(encode(`${command}\r`)).catch(() => undefined);
      }
      return read;
    },
    write(data) {
      isDue &&= decode(data).startsWith(ESC);
      return connection.write(data);
    },
  };
}

function endsInPrompt(output: string): boolean {
  const unfinishedLine = plainLines(output.slice(output.lastIndexOf('\n') + 1));
  return unfinishedLine !== '' && !QUESTION.test(unfinishedLine);
}
