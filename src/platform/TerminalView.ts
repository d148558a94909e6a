import type { ComponentType, Ref } from 'react';

export interface TerminalViewHandle {
  post(message: string): void;
}

export interface TerminalViewProps {
  ref: Ref<TerminalViewHandle>;
  html: string;
  onMessage(message: string): void;
}

/** Shows the terminal page and carries strings to and from it. */
export type TerminalView = ComponentType<TerminalViewProps>;
