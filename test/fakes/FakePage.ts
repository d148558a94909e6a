import { setImmediate as nextTurn } from 'node:timers/promises';

/** A terminal page that notes what it is sent, tells its size, and says what a test makes it say. */
export class FakePage {
  /** Since it was last loaded. */
  messages = [];
  loads = 0;
  measures = true;
  private view;

  async load(view) {
    this.view = view;
    this.loads++;
    this.messages = [];
    await nextTurn();
    this.say({ kind: 'ready' });
  }

  post(text) {
    const message = JSON.parse(text);
    this.messages.push(message);
    if (message.kind === 'open' && this.measures) {
      queueMicrotask(() => this.say({ kind: 'resized', id: message.id, size: message.past.size }));
    }
  }

  focus() {}

  got(kind) {
    return this.messages.filter(message => message.kind === kind);
  }

  say(message) {
    this.view.onMessage(JSON.stringify(message));
  }

  /** The system ends the WebView's process. */
  kill() {
    this.view.onGone();
  }
}
