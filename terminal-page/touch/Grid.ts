import type { Terminal } from '@xterm/xterm';
import type { Point } from './gestures';

/** The cells from `start` up to, but without, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** A terminal's cells, history included, numbered in reading order. */
export class Grid {
  constructor(
    private readonly terminal: Terminal,
    private readonly box: HTMLElement,
  ) {}

  get cols(): number {
    return this.terminal.cols;
  }

  /** A space for a blank or missing cell, and nothing for the second half of a wide character. */
  textAt(cell: number): string {
    if (cell < 0 || this.rowOf(cell) >= this.terminal.buffer.active.length) return ' ';
    const found = this.terminal.buffer.active.getLine(this.rowOf(cell))?.getCell(cell % this.cols);
    return found?.getWidth() === 0 ? '' : found?.getChars() || ' ';
  }

  /** Whether the cell's row is there only because the row above it ran out of room. */
  isOnWrappedRow(cell: number): boolean {
    return this.terminal.buffer.active.getLine(this.rowOf(cell))?.isWrapped ?? false;
  }

  /** The visible cell nearest to a point. */
  cellAt({ clientX, clientY }: Point): number {
    const { left, top } = this.box.getBoundingClientRect();
    const col = indexAt(clientX - left, this.cellSize.width, this.cols);
    const row = indexAt(clientY - top, this.cellSize.height, this.terminal.rows);
    return (this.terminal.buffer.active.viewportY + row) * this.cols + col;
  }

  /** Where a cell is in its pane. */
  rectOf(cell: number): DOMRect {
    const { width, height } = this.cellSize;
    const row = this.rowOf(cell) - this.terminal.buffer.active.viewportY;
    return new DOMRect((cell % this.cols) * width, row * height, width, height);
  }

  rowOf(cell: number): number {
    return Math.floor(cell / this.cols);
  }

  private get cellSize(): { width: number; height: number } {
    if (!this.terminal.dimensions) throw new Error('The terminal must be opened first.');
    return this.terminal.dimensions.css.cell;
  }
}

function indexAt(position: number, size: number, count: number): number {
  return Math.min(Math.max(Math.floor(position / size), 0), count - 1);
}
