import { addBox, addButton } from '../elements';
import type { Pane } from '../Pane';
import { KEYS_AFTER_MODIFIERS, KEYS_BEFORE_MODIFIERS, PASTE_KEY, type BarKey } from './barKeys';
import type { Modifiers } from './sequences';
import type { StickyModifiers } from './StickyModifiers';

const REPEAT_AFTER_MS = 350;
const REPEAT_EVERY_MS = 50;

interface Target {
  modifiers: StickyModifiers;
  livePane(): Pane | undefined;
  toggleKeyboard(): void;
}

/** The keys that a phone's keyboard lacks. */
export function addKeyBar(parent: HTMLElement, target: Target): HTMLElement {
  const { modifiers, livePane, toggleKeyboard } = target;
  const bar = addBox(parent, 'key-bar idle');
  bar.setAttribute('role', 'toolbar');
  bar.setAttribute('aria-label', 'Extra keys');
  const scrolling = addBox(bar, 'keys scrolling');
  const pinned = addBox(bar, 'keys pinned');

  function addKey(group: HTMLElement, key: BarKey): void {
    const button = addButton(group, key.face, key.label);
    button.classList.toggle('symbol', key.face.length === 1);
    const press = (): void => {
      const pane = livePane();
      if (pane) key.press(pane);
    };
    if (key.repeats) repeatWhileHeld(button, press);
    else button.addEventListener('click', press);
  }

  function addModifier(name: keyof Modifiers, face: string): void {
    const button = addButton(scrolling, face);
    button.addEventListener('click', () => modifiers.tap(name));
    modifiers.onChange(() => {
      button.setAttribute('aria-pressed', String(modifiers.holds[name] !== 'off'));
      button.classList.toggle('locked', modifiers.holds[name] === 'locked');
    });
  }

  KEYS_BEFORE_MODIFIERS.forEach(key => addKey(scrolling, key));
  addModifier('ctrl', 'Ctrl');
  addModifier('alt', 'Alt');
  KEYS_AFTER_MODIFIERS.forEach(key => addKey(scrolling, key));
  addKey(pinned, PASTE_KEY);
  addButton(pinned, 'ABC', 'Show or hide the keyboard').addEventListener('click', toggleKeyboard);
  return bar;
}

/** Nothing is sent as the finger lands, since it may be about to scroll the bar. */
function repeatWhileHeld(button: HTMLElement, press: () => void): void {
  let timer: number | undefined;
  let repeated = false;
  const repeat = (): void => {
    repeated = true;
    press();
    timer = window.setTimeout(repeat, REPEAT_EVERY_MS);
  };
  button.addEventListener('pointerdown', () => {
    repeated = false;
    clearTimeout(timer);
    timer = window.setTimeout(repeat, REPEAT_AFTER_MS);
  });
  for (const type of ['pointerup', 'pointercancel', 'pointerleave']) {
    button.addEventListener(type, () => clearTimeout(timer));
  }
  button.addEventListener('click', () => {
    if (!repeated) press();
  });
}
