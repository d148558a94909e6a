import type { ComponentType, Ref } from 'react';

export interface TerminalViewHandle {
  post(message: string): void;
  /** Makes the system send key presses to the page. */
  focus(): void;
}

export interface TerminalViewProps {
  ref: Ref<TerminalViewHandle>;
  html: string;
  onMessage(message: string): void;
  /** The system has ended the page's process. The view stays blank until it is mounted anew. */
  onGone(): void;
  /** A page cannot tell by itself whether a screen reader is on. */
  onScreenReader(on: boolean): void;
}

/** Shows the terminal page and carries strings to and from it. */
export type TerminalView = ComponentType<TerminalViewProps>;
