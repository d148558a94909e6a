import { addBox } from './elements';
import { addKeyBar } from './keys/addKeyBar';
import { StickyModifiers } from './keys/StickyModifiers';
import type { FromPage, PageView, Past, ToPage } from './messages';
import { OutputQueue } from './OutputQueue';
import { Pane } from './Pane';

// Bars and keyboards move in steps, and the server should hear only of where they end.
const SETTLE_MS = 120;

/** One pane for each session, with one of them in front, above the bar of extra keys. */
export class Page {
  private readonly panes = new Map<string, Pane>();
  private readonly modifiers = new StickyModifiers();
  private readonly output = new OutputQueue();
  private readonly stage: HTMLElement;
  private readonly keyBar: HTMLElement;
  private front: Pane | undefined;
  private live = false;
  private keyboardWanted = true;
  private fitTimer: number | undefined;

  constructor(
    parent: HTMLElement,
    private readonly send: (message: FromPage) => void,
  ) {
    this.stage = addBox(parent, 'stage');
    this.keyBar = addKeyBar(parent, {
      modifiers: this.modifiers,
      livePane: () => this.livePane,
      toggleKeyboard: () => this.toggleKeyboard(),
    });
    this.stage.addEventListener('focusin', () => (this.keyboardWanted = true));
    new ResizeObserver(() => this.fitSoon()).observe(this.stage);
  }

  receive(message: ToPage): void {
    switch (message.kind) {
      case 'open':
        return this.open(message.id, message.past);
      case 'output':
        return this.write(message.id, message.batches);
      case 'paste':
        return this.panes.get(message.id)?.keyboard.paste(message.text);
      case 'close':
        return this.close(message.id);
      case 'view':
        return this.show(message.view);
    }
  }

  private get livePane(): Pane | undefined {
    return this.live ? this.front : undefined;
  }

  private open(id: string, past: Past): void {
    const pane = new Pane(this.stage, past, this.modifiers, event => this.send({ ...event, id }));
    this.panes.set(id, pane);
  }

  private write(id: string, batches: string[]): void {
    const pane = this.panes.get(id);
    if (pane) this.output.add(pane, batches);
  }

  private close(id: string): void {
    const pane = this.panes.get(id);
    if (!pane) return;
    if (pane === this.front) this.leaveFront();
    this.panes.delete(id);
    this.output.drop(pane);
    pane.dispose();
  }

  private show(view: PageView): void {
    const next = view.id === undefined ? undefined : this.panes.get(view.id);
    // After hiding or a dropped session, the app's bars or its banner have yet to go.
    const sizeIsSettled = this.live && this.front !== next;
    this.leaveFront();
    this.front = next;
    this.output.putInFront(next);
    this.live = view.live;
    this.keyBar.classList.toggle('idle', !view.live);
    if (next) {
      next.show(view);
      if (sizeIsSettled || !next.fitted) next.fit();
      else this.fitSoon();
    }
    this.placeKeyboard();
  }

  private toggleKeyboard(): void {
    this.keyboardWanted = !this.livePane?.keyboard.isShown;
    this.placeKeyboard();
  }

  private placeKeyboard(): void {
    if (this.livePane && this.keyboardWanted) this.livePane.keyboard.show();
    else this.panes.forEach(pane => pane.keyboard.hide());
  }

  private leaveFront(): void {
    this.modifiers.clear();
    this.front?.hide();
    this.front = undefined;
  }

  private fitSoon(): void {
    clearTimeout(this.fitTimer);
    this.fitTimer = window.setTimeout(() => this.front?.fit(), SETTLE_MS);
  }
}
