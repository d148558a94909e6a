import { FitAddon } from '@xterm/addon-fit';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';
import { encode } from 'js-base64';
import { addBox } from './elements';
import { joinBatches } from './joinBatches';
import { Keyboard } from './keys/Keyboard';
import type { StickyModifiers } from './keys/StickyModifiers';
import { FONT_FAMILY, SCROLLBACK_LINES, THEME } from './look';
import type { PageView, PaneEvent, Past, Size } from './messages';
import { CLIPBOARD_OSC, offeredText } from './remoteClipboard';
import { Snapshots } from './Snapshots';
import { handleTouch } from './touch/handleTouch';

const MIN_FONT_SIZE = 7;
const MAX_FONT_SIZE = 32;

/** The terminal of one session. */
export class Pane {
  readonly keyboard: Keyboard;
  fontSize = 0;
  private toldSize: Size | undefined;
  private readonly box: HTMLElement;
  private readonly terminal: Terminal;
  private readonly fitter = new FitAddon();
  private readonly snapshots: Snapshots;

  constructor(
    parent: HTMLElement,
    past: Past,
    modifiers: StickyModifiers,
    readonly tell: (event: PaneEvent) => void,
  ) {
    this.box = addBox(parent, 'pane');
    this.terminal = new Terminal({
      ...past.size,
      allowProposedApi: true,
      fontFamily: FONT_FAMILY,
      linkHandler: { activate: (_event, url) => tell({ kind: 'linkTapped', url }) },
      scrollback: SCROLLBACK_LINES,
      showCursorImmediately: true,
      theme: THEME,
    });
    this.terminal.loadAddon(this.fitter);
    this.terminal.loadAddon(new Unicode11Addon());
    this.terminal.unicode.activeVersion = '11';
    this.terminal.open(this.box);
    this.keyboard = new Keyboard(this.terminal, this.box, modifiers);
    this.snapshots = new Snapshots(this.terminal, snapshot => tell({ kind: 'snapshot', snapshot }));
    handleTouch(this.terminal, this.box, this);
    this.replay(past);
  }

  get fitted(): boolean {
    return this.toldSize !== undefined;
  }

  /** Writes the batches as one piece, since xterm.js may stop to paint between two. */
  write(batches: string[], onDrawn: () => void): void {
    const bytes = joinBatches(batches);
    this.terminal.write(bytes, () => {
      this.tell({ kind: 'drawn' });
      this.snapshots.countOutput(bytes.length);
      onDrawn();
    });
  }

  show({ fontSize, screenReader }: PageView): void {
    this.fontSize = fontSize;
    this.terminal.options = { fontSize, screenReaderMode: screenReader };
    this.box.classList.add('front');
  }

  hide(): void {
    this.box.classList.remove('front');
  }

  fit(): void {
    this.fitter.fit();
    const { cols, rows } = this.terminal;
    if (cols === this.toldSize?.cols && rows === this.toldSize.rows) return;
    this.toldSize = { cols, rows };
    this.tell({ kind: 'resized', size: this.toldSize });
  }

  /** The size is a setting of the app, which answers with a new view. */
  askForFontSize(wanted: number): void {
    const fontSize = Math.min(Math.max(Math.round(wanted), MIN_FONT_SIZE), MAX_FONT_SIZE);
    if (fontSize !== this.fontSize) this.tell({ kind: 'fontSizeWanted', fontSize });
  }

  dispose(): void {
    this.snapshots.dispose();
    this.terminal.dispose();
    this.box.remove();
  }

  private replay({ screen, output }: Past): void {
    this.terminal.write(screen);
    this.terminal.write(joinBatches(output));
    // The past may hold questions, and the server has had its answers to those.
    this.terminal.write('', () => this.startAnswering());
  }

  private startAnswering(): void {
    this.terminal.onData(text => this.tell({ kind: 'input', data: encode(text) }));
    this.terminal.onBinary(bytes => this.tell({ kind: 'input', data: btoa(bytes) }));
    this.terminal.parser.registerOscHandler(CLIPBOARD_OSC, request => {
      const text = offeredText(request);
      if (text) this.tell({ kind: 'copyOffered', text });
      return true;
    });
  }
}
