import { action, makeObservable, observable } from 'mobx';
import type { ToPage } from '../../terminal-page/messages';
import type { Cancel } from '../platform/Cancel';
import type { TerminalViewHandle } from '../platform/TerminalView';

/** The way to the page. Until a page is ready nothing is sent, since it then gets everything. */
export class PageChannel {
  /** Goes up whenever the view has to be mounted anew. */
  generation = 0;
  /** The session that last sent output. */
  lastOutputId: string | undefined = undefined;
  private view: TerminalViewHandle | undefined = undefined;
  private ready = false;

  constructor() {
    makeObservable(this, { generation: observable, markGone: action });
  }

  get isAttached(): boolean {
    return this.view !== undefined;
  }

  attach(view: TerminalViewHandle): Cancel {
    this.view = view;
    this.ready = false;
    return () => {
      if (this.view === view) this.view = undefined;
    };
  }

  markReady(): void {
    this.ready = true;
  }

  markGone(): void {
    this.ready = false;
    this.generation++;
  }

  post(message: ToPage): void {
    if (message.kind === 'output') this.lastOutputId = message.id;
    if (this.ready) this.view?.post(JSON.stringify(message));
  }

  focus(): void {
    if (this.ready) this.view?.focus();
  }
}
