import type { Terminal } from '@xterm/xterm';
import type { PaneEvent } from '../messages';
import { listenForGestures, type Point } from './gestures';
import { Grid } from './Grid';
import { TouchSelection } from './TouchSelection';
import { wordAt } from './wordAt';

interface TouchedPane {
  readonly fontSize: number;
  askForFontSize(fontSize: number): void;
  tell(event: PaneEvent): void;
}

/** What each gesture does to a terminal. */
export function handleTouch(terminal: Terminal, box: HTMLElement, pane: TouchedPane): void {
  const grid = new Grid(terminal, box);
  const selection = new TouchSelection(terminal, box, grid, event => pane.tell(event));
  let fontSizeBeforePinch = 0;

  function tap(point: Point): void {
    if (selection.isShown) return terminal.clearSelection();
    const { url } = wordAt(grid, grid.cellAt(point));
    if (url) return pane.tell({ kind: 'linkTapped', url });
    terminal.focus();
    click(terminal, point);
  }

  listenForGestures(box, {
    tap,
    longPress: point => selection.selectWordAt(point),
    drag: point => selection.extendTo(point),
    pinchStart: () => (fontSizeBeforePinch = pane.fontSize),
    pinch: scale => pane.askForFontSize(fontSizeBeforePinch * scale),
  });
}

/** xterm.js ignores taps. As a click, one reaches programs that use the mouse, and their links. */
function click(terminal: Terminal, point: Point): void {
  for (const type of ['mousemove', 'mousedown', 'mouseup']) {
    terminal.screenElement?.dispatchEvent(new MouseEvent(type, { ...point, bubbles: true }));
  }
}
