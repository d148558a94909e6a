import type { Terminal } from '@xterm/xterm';
import { addBox, addButton } from '../elements';
import type { PaneEvent } from '../messages';
import type { Point } from './gestures';
import type { Grid, Span } from './Grid';
import { wordAt, type Word } from './wordAt';

/** The menu's height with its margin. */
const MENU_ROOM_PX = 54;
const HANDLE_ROOM_PX = 44;
const HANDLE_RADIUS_PX = 9;

/** Selection by finger: two handles and a menu around xterm.js's own selection. */
export class TouchSelection {
  private readonly controls: HTMLElement;
  private readonly startHandle: HTMLElement;
  private readonly endHandle: HTMLElement;
  private readonly menu: HTMLElement;
  private readonly openButton: HTMLElement;
  /** What stays selected wherever the finger goes. It has a `url` until the finger has moved. */
  private anchor: Word = { start: 0, end: 0 };

  constructor(
    private readonly terminal: Terminal,
    private readonly box: HTMLElement,
    private readonly grid: Grid,
    tell: (event: PaneEvent) => void,
  ) {
    this.controls = addBox(box, 'selection');
    this.controls.hidden = true;
    // A touch on the controls is no gesture on the terminal below them.
    for (const type of ['touchstart', 'touchmove', 'touchend']) {
      this.controls.addEventListener(type, event => event.stopPropagation());
    }
    this.startHandle = this.addHandle('start');
    this.endHandle = this.addHandle('end');

    this.menu = addBox(this.controls, 'selection-menu');
    this.addAction('Copy', () => tell({ kind: 'copy', text: this.text }));
    this.openButton = this.addAction('Open', () => tell({ kind: 'linkTapped', url: this.text }));
    this.addAction('Paste', () => tell({ kind: 'pasteWanted' }));
    addButton(this.menu, 'Select all').addEventListener('click', () => this.selectAll());

    terminal.onSelectionChange(() => this.placeControls());
    terminal.onRender(() => this.placeControls());
  }

  get isShown(): boolean {
    return !this.controls.hidden;
  }

  selectWordAt(point: Point): void {
    this.anchor = wordAt(this.grid, this.grid.cellAt(point));
    this.select(this.anchor);
  }

  extendTo(point: Point): void {
    const cell = this.grid.cellAt(point);
    const { start, end } = this.anchor;
    this.anchor = { start, end };
    this.select({ start: Math.min(start, cell), end: Math.max(end, cell + 1) });
    const row = this.grid.rowOf(cell) - this.terminal.buffer.active.viewportY;
    if (row === 0) this.terminal.scrollLines(-1);
    if (row === this.terminal.rows - 1) this.terminal.scrollLines(1);
  }

  private get text(): string {
    // Blank rows at the end would run a command when pasted.
    return this.anchor.url ?? this.terminal.getSelection().trimEnd();
  }

  private get span(): Span | undefined {
    const range = this.terminal.getSelectionPosition();
    if (!range) return undefined;
    const { cols } = this.terminal;
    return { start: range.start.y * cols + range.start.x, end: range.end.y * cols + range.end.x };
  }

  private selectAll(): void {
    this.anchor = { start: 0, end: this.terminal.buffer.active.length * this.terminal.cols };
    this.select(this.anchor);
  }

  private select({ start, end }: Span): void {
    this.terminal.select(start % this.terminal.cols, this.grid.rowOf(start), end - start);
    this.controls.hidden = false;
    this.placeControls();
  }

  private addAction(face: string, act: () => void): HTMLElement {
    const button = addButton(this.menu, face);
    button.addEventListener('click', () => {
      act();
      this.terminal.clearSelection();
    });
    return button;
  }

  private addHandle(side: keyof Span): HTMLElement {
    const handle = addBox(this.controls, `handle ${side}`);
    // A handle hangs below its row, so the finger is that far from the text that it picks.
    let reach = 0;
    handle.addEventListener('pointerdown', event => {
      if (!this.span) return;
      const otherEnd = side === 'start' ? this.span.end - 1 : this.span.start;
      this.anchor = { start: otherEnd, end: otherEnd + 1 };
      const halfRow = this.grid.rectOf(otherEnd).height / 2;
      reach = event.clientY - handle.getBoundingClientRect().top + halfRow;
      handle.setPointerCapture(event.pointerId);
    });
    handle.addEventListener('pointermove', ({ clientX, clientY, pointerId }) => {
      if (handle.hasPointerCapture(pointerId)) this.extendTo({ clientX, clientY: clientY - reach });
    });
    // Chromium would take a quick drag for a fling, and the next tap for the end of it.
    handle.addEventListener('touchmove', event => event.preventDefault());
    return handle;
  }

  private placeControls(): void {
    if (!this.isShown) return;
    const { span } = this;
    this.controls.hidden = !span;
    if (!span) return;
    const first = this.grid.rectOf(span.start);
    const last = this.grid.rectOf(span.end - 1);
    placeHandle(this.startHandle, first.left, first.bottom);
    placeHandle(this.endHandle, last.right, last.bottom);
    this.menu.style.top = `${menuTop(first.top, last.bottom, this.box.clientHeight)}px`;
    this.openButton.hidden = this.anchor.url === undefined;
  }
}

function placeHandle(handle: HTMLElement, x: number, y: number): void {
  handle.style.left = `${Math.max(x, HANDLE_RADIUS_PX)}px`;
  handle.style.top = `${y}px`;
}

/** Above the selection, or else below its handles, or else in the middle of the pane. */
function menuTop(top: number, bottom: number, paneHeight: number): number {
  const lowest = paneHeight - MENU_ROOM_PX;
  const places = [top - MENU_ROOM_PX, bottom + HANDLE_ROOM_PX];
  return places.find(place => place >= 0 && place <= lowest) ?? lowest / 2;
}
