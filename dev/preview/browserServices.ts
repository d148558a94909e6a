import type { AppState } from '../../src/platform/AppState';
import type { Clipboard } from '../../src/platform/Clipboard';
import type { Dialogs } from '../../src/platform/Dialogs';
import type { Links } from '../../src/platform/Links';
import type { Sharing } from '../../src/platform/Sharing';

export const appState: AppState = {
  current: () => (document.hidden ? 'background' : 'active'),
  onChange(listener) {
    const report = () => listener(appState.current());
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};

export const clipboard: Clipboard = {
  read: () => navigator.clipboard.readText(),
  write: text => void navigator.clipboard.writeText(text),
};

export const dialogs: Dialogs = {
  confirm({ title, message, action }) {
    const dialog = element('dialog', { role: 'alertdialog', ariaLabel: title });
    const buttons = element('form', { method: 'dialog' });
    buttons.append(
      element('button', { textContent: 'Cancel' }),
      element('button', { textContent: action, value: 'agreed' }),
    );
    dialog.append(
      element('strong', { textContent: title }),
      element('p', { innerText: message }),
      buttons,
    );
    document.body.appendChild(dialog).showModal();
    return new Promise(resolve => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'agreed');
      };
    });
  },
};

export const links: Links = {
  open: async url => void window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert("A phone opens the system's settings here."),
};

export const sharing: Sharing = {
  async shareFile({ name, mimeType, text }) {
    element('a', { download: name, href: `data:${mimeType},${encodeURIComponent(text)}` }).click();
  },
};

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}
