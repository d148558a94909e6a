import { SerializeAddon } from '@xterm/addon-serialize';
import type { Terminal } from '@xterm/xterm';
import type { Snapshot } from './messages';

const HISTORY_LINES = 1000;
const DELAY_MS = 2000;
const WORTH_A_SNAPSHOT_BYTES = 64 * 1024;
const FLOOD_BYTES = 1024 * 1024;
const SGR_MOUSE_MODE = 1006;

/**
 * The app keeps all output since the last snapshot, to rebuild the screen if this page is killed.
 * This takes snapshots often enough that it need not keep much.
 */
export class Snapshots {
  private readonly serializer = new SerializeAddon();
  private bytesSinceLast = 0;
  private sgrMouse = false;
  private timer: number | undefined;

  constructor(
    private readonly terminal: Terminal,
    private readonly onSnapshot: (snapshot: Snapshot) => void,
  ) {
    terminal.loadAddon(this.serializer);
    terminal.onResize(() => this.takeSoon());
    this.watchSgrMouse('h', true);
    this.watchSgrMouse('l', false);
  }

  countOutput(bytes: number): void {
    this.bytesSinceLast += bytes;
    if (this.bytesSinceLast >= WORTH_A_SNAPSHOT_BYTES) this.takeSoon();
    if (this.bytesSinceLast >= FLOOD_BYTES) this.takeInFlood();
  }

  dispose(): void {
    clearTimeout(this.timer);
  }

  /** History is slow to serialise and a flood is about to replace it, so it waits for the end. */
  private takeInFlood(): void {
    this.take(0);
    clearTimeout(this.timer);
    this.timer = undefined;
    this.takeSoon();
  }

  private takeSoon(): void {
    this.timer ??= window.setTimeout(() => {
      this.timer = undefined;
      this.take(HISTORY_LINES);
    }, DELAY_MS);
  }

  private take(scrollback: number): void {
    const { cols, rows, buffer } = this.terminal;
    // The serialiser omits the format of mouse reports, and loses the cursor to a scroll region.
    const mouse = this.sgrMouse ? `\x1b[?${SGR_MOUSE_MODE}h` : '';
    const cursor = `\x1b[${buffer.active.cursorY + 1};${buffer.active.cursorX + 1}H`;
    const screen = this.serializer.serialize({ scrollback }) + mouse + cursor;
    this.bytesSinceLast = 0;
    this.onSnapshot({ size: { cols, rows }, screen });
  }

  private watchSgrMouse(final: string, turnsOn: boolean): void {
    this.terminal.parser.registerCsiHandler({ prefix: '?', final }, modes => {
      if (modes.includes(SGR_MOUSE_MODE)) this.sgrMouse = turnsOn;
      return false;
    });
  }
}
