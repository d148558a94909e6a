import type { Terminal } from '@xterm/xterm';
import { keySequence, textSequence, type KeyName } from './sequences';
import type { StickyModifiers } from './StickyModifiers';
import { TextField } from './TextField';

/** The code of every key that an input method handles. */
const COMPOSING_KEY_CODE = 229;

/** All typing into one terminal: from the screen's keyboard, a real one or the bar. */
export class Keyboard {
  private readonly field: TextField;

  constructor(
    private readonly terminal: Terminal,
    box: HTMLElement,
    private readonly modifiers: StickyModifiers,
  ) {
    if (!terminal.textarea) throw new Error('The terminal must be opened first.');
    this.field = new TextField(terminal.textarea, box, keys => this.typeFromField(keys));
    terminal.attachCustomKeyEventHandler(event => event.type === 'keyup' || !this.takeKey(event));
    terminal.onKey(({ domEvent }) => {
      domEvent.preventDefault();
      this.field.forgetWord();
    });
  }

  get isShown(): boolean {
    return document.activeElement === this.terminal.textarea;
  }

  show(): void {
    // Android's back button puts the keyboard away and leaves the focus. That choice stands.
    if (!this.isShown) this.terminal.focus();
  }

  hide(): void {
    this.terminal.blur();
  }

  type(text: string): void {
    this.send(textSequence(text, this.modifiers.take()));
  }

  press(name: KeyName): void {
    const { applicationCursorKeysMode } = this.terminal.modes;
    this.send(keySequence(name, this.modifiers.take(), applicationCursorKeysMode));
  }

  paste(text: string): void {
    this.terminal.paste(text);
    this.field.forgetWord();
  }

  private send(sequence: string): void {
    this.terminal.input(sequence);
    this.field.forgetWord();
  }

  private typeFromField(keys: string): void {
    const sequence = textSequence(keys, this.modifiers.take());
    this.terminal.input(sequence);
    if (sequence !== keys) this.field.forgetWord();
  }

  /** Takes the keys that write text, so that sticky modifiers apply. xterm.js gets the others. */
  private takeKey(event: KeyboardEvent): boolean {
    if (event.type === 'keypress' || event.isComposing) return true;
    if (event.keyCode === COMPOSING_KEY_CODE) return true;
    if (event.ctrlKey || event.altKey || event.metaKey) return false;
    const text = asciiOf(event);
    if (text === undefined) {
      // Other letters go through the field, where a keyboard may join them into syllables.
      this.field.prepareForKey();
      return event.key === 'Backspace' || event.key.length === 1;
    }
    event.preventDefault();
    this.type(text);
    return true;
  }
}

function asciiOf({ key, shiftKey }: KeyboardEvent): string | undefined {
  // Coding agents take a line feed as a new line, and a return as the end of the message.
  if (key === 'Enter') return shiftKey ? '\n' : '\r';
  return /^[ -~]$/.test(key) ? key : undefined;
}
