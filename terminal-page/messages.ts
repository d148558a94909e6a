// What the app and the page say to each other, as JSON.
// An `id` is a session's. Input, and each batch of output, is base64.

export interface Size {
  cols: number;
  rows: number;
}

/** Text that draws a terminal of this size as it was, modes and all. */
export interface Snapshot {
  size: Size;
  screen: string;
}

/** All that a terminal has shown: a snapshot, and the batches of output that followed it. */
export interface Past extends Snapshot {
  output: string[];
}

export interface PageView {
  /** The session in front. There is none while the terminal is hidden. */
  id: string | undefined;
  /** Whether that session takes input. */
  live: boolean;
  fontSize: number;
  screenReader: boolean;
}

export type ToPage =
  | { kind: 'open'; id: string; past: Past }
  | { kind: 'output'; id: string; batches: string[] }
  | { kind: 'paste'; id: string; text: string }
  | { kind: 'close'; id: string }
  | { kind: 'view'; view: PageView };

export type PaneEvent =
  /** The oldest message of output has been taken in. */
  | { kind: 'drawn' }
  | { kind: 'snapshot'; snapshot: Snapshot }
  | { kind: 'input'; data: string }
  | { kind: 'resized'; size: Size }
  | { kind: 'copy'; text: string }
  | { kind: 'copyOffered'; text: string }
  | { kind: 'pasteWanted' }
  | { kind: 'linkTapped'; url: string }
  | { kind: 'fontSizeWanted'; fontSize: number };

export type FromPage = { kind: 'ready' } | (PaneEvent & { id: string });
