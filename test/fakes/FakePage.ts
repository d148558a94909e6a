import { setImmediate as nextTurn } from 'node:timers/promises';

/** A terminal page that notes what it is sent, and says only what a test makes it say. */
export class FakePage {
  /** Since it was last loaded. */
  messages = [];
  loads = 0;
  private view;

  async load(view) {
    this.view = view;
    this.loads++;
    this.messages = [];
    await nextTurn();
    this.say({ kind: 'ready' });
  }

  post(text) {
    this.messages.push(JSON.parse(text));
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
