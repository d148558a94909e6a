import { editSequence } from './sequences';

// In an empty field, some keyboards send nothing for Backspace and others do not repeat it.
const PADDING = ' ';

/**
 * The hidden field that on-screen keyboards write in. They name no keys: they compose a word and
 * may rewrite it. xterm.js would hold the word back and miss the rewriting, so its own handling is
 * cut off, and each change goes out at once as the keys that would make it.
 */
export class TextField {
  private before = '';

  constructor(
    private readonly field: HTMLTextAreaElement,
    ancestor: HTMLElement,
    private readonly onKeys: (keys: string) => void,
  ) {
    for (const type of ['compositionstart', 'compositionupdate', 'compositionend', 'input']) {
      ancestor.addEventListener(type, event => event.stopPropagation(), { capture: true });
    }
    ancestor.addEventListener('input', event => this.sendChange(event as InputEvent), {
      capture: true,
    });
    field.addEventListener('beforeinput', event => {
      if (event.inputType === 'insertReplacementText') event.preventDefault();
      this.before = field.value;
    });
    // xterm.js has sent the pasted text already.
    field.addEventListener('paste', event => event.preventDefault());
    field.addEventListener('focus', () => this.forgetWord());
  }

  /** Keeps the keyboard from rewriting a word that the cursor is no longer at the end of. */
  forgetWord(): void {
    if (this.field.value !== PADDING) this.field.value = PADDING;
  }

  /** xterm.js empties the field at times, and parks selected text in it for the system to copy. */
  prepareForKey(): void {
    const { value, selectionStart } = this.field;
    if (value === '' || selectionStart < value.length) this.forgetWord();
  }

  private sendChange(event: InputEvent): void {
    const keys = editSequence(this.before, this.field.value);
    if (keys) this.onKeys(keys);
    // With a word before them, two spaces would be turned into a full stop.
    if (!event.isComposing && !/\S$/.test(this.field.value)) this.forgetWord();
    this.before = this.field.value;
  }
}
