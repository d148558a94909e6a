import type { ShellEnd } from 'lanterm-engine/client/Engine';
import { oneLine } from '../net/networkText';

export interface Explanation {
  message: string;
  detail: string;
}

export const NO_SHELL: Explanation = {
  message: 'The server gave no terminal.',
  detail: 'The login worked. Check that this account is allowed a shell.',
};

export function explainEnd(end: ShellEnd): Explanation {
  switch (end.kind) {
    case 'exited':
      return { message: 'Session ended.', detail: exitText(end) };
    case 'disconnected':
      return {
        message: 'The server closed the connection.',
        detail: oneLine(end.message) || 'It gave no reason.',
      };
    case 'connectionLost':
    case 'closed':
      return { message: 'Connection lost.', detail: 'The server stopped answering.' };
  }
}

function exitText({ status, signal }: { status?: number; signal?: string }): string {
  if (signal) return `The shell was stopped by signal ${oneLine(signal)}.`;
  return status ? `The shell exited with status ${status}.` : 'The shell has exited.';
}
